import { fireEvent, screen } from '@testing-library/react-native';

import { playSound } from '@/src/store/playback/playbackThunks';
import { selectSettings, updateSettings } from '@/src/store/settings/settingsSlice';
import { pressControl, pressControlTwice } from '@/testing/pressControl';
import { dispatchAction, renderApp } from '@/testing/renderApp';

async function renderWithA4(a4Hz) {
  const { store, services } = await renderApp('/settings');
  await dispatchAction(store, updateSettings({ a4Hz }));
  return { store, services, getA4Hz: () => selectSettings(store.getState()).a4Hz };
}

it('translates the screen when a language is chosen', async () => {
  await renderApp('/settings');
  await pressControl('button', 'Language: English');
  await pressControl('radio', 'Kiswahili');
  expect(screen.getByRole('button', { name: 'Lugha: Kiswahili' })).toBeOnTheScreen();
});

it('opens one sheet on a double tap', async () => {
  await renderApp('/settings');
  await pressControlTwice('button', 'Language: English');
  await pressControl('button', 'Close');
  expect(screen.queryByRole('radio', { name: 'Kiswahili' })).toBeNull();
});

it.each([
  [440, 'Increase', 441],
  [450, 'Increase', 450],
  [430, 'Decrease', 430],
])('takes A4 from %d by %s to %d', async (a4Hz, direction, expected) => {
  const { getA4Hz } = await renderWithA4(a4Hz);
  await pressControl('button', /^A4 reference/);
  await pressControl('button', `${direction} Reference pitch`);
  expect(getA4Hz()).toBe(expected);
});

it('stores the maximum volume', async () => {
  const { store } = await renderApp('/settings');
  fireEvent(screen.getByLabelText('Maximum volume'), 'valueChange', 35);
  expect(selectSettings(store.getState()).maxVolume).toBe(0.35);
});

describe('Delete local data', () => {
  it('resets the settings', async () => {
    const { getA4Hz } = await renderWithA4(432);
    await pressControl('button', 'Delete local data');
    expect(getA4Hz()).toBe(440);
  });

  it('stops playback', async () => {
    const { store, services } = await renderApp('/settings');
    await dispatchAction(store, playSound({ kind: 'tone', toneId: 'solfeggio-528' }));
    await pressControl('button', 'Delete local data');
    expect(services.audioEngine.getSoundingFrequencies()).toEqual([]);
  });

  it('changes nothing when the confirmation is declined', async () => {
    const { services, getA4Hz } = await renderWithA4(432);
    services.dialogs.requestConfirmation.mockResolvedValue(false);
    await pressControl('button', 'Delete local data');
    expect(getA4Hz()).toBe(432);
  });

  it('reports a storage failure', async () => {
    const { services } = await renderWithA4(432);
    jest.spyOn(services.storage, 'multiRemove').mockRejectedValue(new Error('Database is locked'));
    await pressControl('button', 'Delete local data');
    expect(screen.getByText(/Couldn’t delete the data/)).toBeOnTheScreen();
  });
});
