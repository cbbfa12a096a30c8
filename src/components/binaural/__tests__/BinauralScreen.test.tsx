import { act, fireEvent, screen } from '@testing-library/react-native';

import { selectCurrentSession } from '@/src/store/sessions/currentSessionSlice';
import { startSession } from '@/src/store/sessions/sessionThunks';
import { pressControl } from '@/testing/pressControl';
import { renderApp } from '@/testing/renderApp';

const PROMPT = 'Connect headphones';

async function renderWithHeadphones() {
  const app = await renderApp('/binaural');
  act(() => app.services.headphones.setConnected(true));
  return app;
}

it('shows the prompt and plays nothing without headphones', async () => {
  const { services } = await renderApp('/binaural');

  await pressControl('button', 'Play');

  expect(screen.getByText(PROMPT)).toBeOnTheScreen();
  expect(services.audioOutput.open).not.toHaveBeenCalled();
});

it('changes the beat with the band during playback', async () => {
  const { services } = await renderWithHeadphones();
  await pressControl('button', 'Play');

  await pressControl('radio', /Gamma/);

  expect(services.audioEngine.getSoundingFrequencies()).toEqual([200, 240]);
});

it('moves both ears with the carrier', async () => {
  const { services } = await renderWithHeadphones();
  await pressControl('button', 'Play');

  await pressControl('button', /^Carrier/);
  fireEvent.changeText(screen.getByLabelText('Frequency in Hz'), '136,5');
  await pressControl('button', 'Done');

  expect(services.audioEngine.getSoundingFrequencies()).toEqual([136.5, 146.5]);
});

it('runs a session of the chosen length', async () => {
  const { store } = await renderWithHeadphones();
  await pressControl('button', /^Length/);
  await pressControl('radio', '30');
  await pressControl('button', 'Close');

  await pressControl('button', 'Play');

  expect(selectCurrentSession(store.getState())).toMatchObject({
    kind: 'binaural',
    durationSec: 1800,
  });
});

it('joins a running timer and leaves its clock', async () => {
  const { store, services } = await renderWithHeadphones();
  act(() => store.dispatch(startSession({ kind: 'timer', durationSec: 600 })));
  const { deadlineMs } = selectCurrentSession(store.getState());

  await pressControl('button', 'Play');

  expect(services.audioEngine.getSoundingFrequencies()).toEqual([200, 210]);
  expect(selectCurrentSession(store.getState())).toMatchObject({ kind: 'timer', deadlineMs });
});

it('explains the pause when the headphones are unplugged', async () => {
  const { services } = await renderWithHeadphones();
  await pressControl('button', 'Play');

  act(() => services.headphones.setConnected(false));

  expect(screen.getByText(PROMPT)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Resume' })).toBeOnTheScreen();
});
