import { fireEvent, screen, within } from '@testing-library/react-native';

import { selectDraft } from '@/src/store/community/draftSlice';
import { saveCustomTone, selectCustomTones } from '@/src/store/tones/customTonesSlice';
import { createCustomTone } from '@/testing/createCustomTone';
import { pressControl, pressControlTwice } from '@/testing/pressControl';
import { dispatchAction, renderApp } from '@/testing/renderApp';

function getListedFrequencies() {
  return within(screen.getByTestId('tone-list'))
    .getAllByText(/ Hz$/)
    .map((text) => text.props.children.replace(/\sHz/g, ''));
}

async function renderCustomTone() {
  const app = await renderApp('/tones');
  await dispatchAction(app.store, saveCustomTone(createCustomTone()));
  await pressControl('radio', 'My tones');
  return app;
}

it.each([
  ['Solfeggio', ['396', '417', '528', '639', '741', '852']],
  ['Chakra', ['256', '288', '320', '341.3', '384', '426.7', '480']],
  ['DNA elemental', ['1,420', '710', '1,420 + 710']],
  ['Parasite-clearing', ['465', '728', '784', '880', '1,552', '2,128']],
  ['Mood', ['174', '285', '432', '963']],
  ['Mosquito repellent', ['15,000', '18,000']],
  ['Dog and cat repellent', ['16,000', '19,000']],
])('lists the %s group', async (groupName, expectedFrequencies) => {
  await renderApp('/tones');
  await pressControl('radio', groupName);
  expect(getListedFrequencies()).toEqual(expectedFrequencies);
});

it.each([
  ['Mosquito repellent', /does not stop mosquito bites. Use a bed net and repellent/],
  ['Mosquito repellent', /Can’t hear it\? Don’t turn it up. Children and pets may hear it/],
  ['Dog and cat repellent', /Can’t hear it\? Don’t turn it up. Children and pets may hear it/],
  ['Parasite-clearing', /not a treatment.*see a health worker/],
])('shows in the %s group the notice %s', async (groupName, expectedNotice) => {
  await renderApp('/tones');
  await pressControl('radio', groupName);
  expect(screen.getByText(expectedNotice)).toBeOnTheScreen();
});

it('plays a tone on the first tap and stops it on the second', async () => {
  const { services } = await renderApp('/tones');
  await pressControl('button', /^Play Solfeggio Mi/);
  expect(services.audioEngine.getSoundingFrequencies()).toEqual([528]);

  await pressControl('button', /^Stop Solfeggio Mi/);
  services.audioEngine.advanceClock(1);
  expect(services.audioEngine.getSoundingFrequencies()).toEqual([]);
});

it('attaches a shared tone to the post draft', async () => {
  const { store } = await renderApp('/tones');
  await pressControl('button', /^Share Solfeggio Mi/);
  expect(selectDraft(store.getState()).tone).toMatchObject({ toneId: 'solfeggio-528' });
});

describe('the favorites filter', () => {
  it('lists only starred tones', async () => {
    await renderApp('/tones');
    await pressControl('button', /^Add Solfeggio Mi/);
    await pressControl('switch', 'Favorites only');
    expect(getListedFrequencies()).toEqual(['528']);
  });

  it('keeps the notice of a starred mosquito tone', async () => {
    await renderApp('/tones');
    await pressControl('radio', 'Mosquito repellent');
    await pressControl('button', /^Add Mosquito I,/);
    await pressControl('switch', 'Favorites only');
    expect(screen.getByText(/Use a bed net/)).toBeOnTheScreen();
  });

  it('leads back to all tones from its empty state', async () => {
    await renderApp('/tones');
    await pressControl('switch', 'Favorites only');
    await pressControl('button', 'Show all tones');
    expect(getListedFrequencies()).toContain('396');
  });
});

describe('a custom tone', () => {
  it('shows its new name after a rename', async () => {
    await renderCustomTone();
    await pressControl('button', /^Rename or delete Big bowl/);
    fireEvent.changeText(screen.getByLabelText('Name'), 'Om bowl');
    await pressControl('button', 'Save');
    expect(screen.getByRole('button', { name: /^Play Om bowl, 136.1 Hz/ })).toBeOnTheScreen();
  });

  it('is removed and silenced by a confirmed deletion', async () => {
    const { services } = await renderCustomTone();
    await pressControl('button', /^Play Big bowl/);
    await pressControl('button', /^Rename or delete Big bowl/);
    await pressControl('button', 'Delete tone');
    services.audioEngine.advanceClock(1);
    expect(screen.getByText('Make your own tone')).toBeOnTheScreen();
    expect(services.audioEngine.getSoundingFrequencies()).toEqual([]);
  });

  it('is kept when its deletion is cancelled', async () => {
    const { services } = await renderCustomTone();
    services.dialogs.requestConfirmation.mockResolvedValue(false);
    await pressControl('button', /^Rename or delete Big bowl/);
    await pressControl('button', 'Delete tone');
    await pressControl('button', 'Close');
    expect(getListedFrequencies()).toEqual(['136.1']);
  });

  it('is reported as missing when a link names an unknown id', async () => {
    await renderApp('/edit-tone?id=unknown');
    expect(screen.getByText('This tone is no longer in your library.')).toBeOnTheScreen();
  });
});

it('saves one tone on a double tap of Save', async () => {
  const { store } = await renderApp('/save-tone?hz=136.1');
  fireEvent.changeText(screen.getByLabelText('Name'), 'Big bowl');
  await pressControlTwice('button', 'Save');
  expect(selectCustomTones(store.getState())).toHaveLength(1);
});
