import { fireEvent, screen, within } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { updateSettings } from '@/src/store/settings/settingsSlice';
import { feedMicrophone } from '@/testing/feedMicrophone';
import { pressControl } from '@/testing/pressControl';
import { dispatchAction, renderApp } from '@/testing/renderApp';
import { generateHarmonicTone, generateSilence } from '@/testing/signals';

const sampleRate = 44_100;

async function renderTuner(settings = {}) {
  const { store, services } = await renderApp('/tuner');
  await dispatchAction(store, updateSettings(settings));
  const playSignal = (signal) => feedMicrophone(services.microphone, signal);
  const playTone = (frequencyHz, options = {}) =>
    playSignal(generateHarmonicTone({ sampleRate, frequencyHz, durationSeconds: 1, ...options }));
  return { store, services, playSignal, playTone };
}

function getDisplayedNote() {
  return screen.getByTestId('tuner-note').props['aria-label'];
}

function getStringLabels() {
  const strings = within(screen.getByLabelText('Strings')).getAllByRole('radio');
  return strings.map((button) => button.props.accessibilityLabel);
}

it('shows 110 Hz as A2, in tune', async () => {
  const { playTone } = await renderTuner();
  await playTone(110);
  expect(getDisplayedNote()).toBe('A 2, In tune');
});

it('measures against the A4 setting', async () => {
  const { playTone } = await renderTuner({ a4Hz: 432 });
  await playTone(110);
  expect(getDisplayedNote()).toBe('A 2, Tune down');
});

it('names notes in solfege when that is the setting', async () => {
  const { playTone } = await renderTuner({ noteNaming: 'solfege' });
  await playTone(110);
  expect(getDisplayedNote()).toBe('La 2, In tune');
});

it('shows a dash below -60 dBFS', async () => {
  const { playTone } = await renderTuner();
  await playTone(110);
  await playTone(110, { levelDbfs: -62 });
  expect(within(screen.getByTestId('tuner-note')).getByText('—')).toBeOnTheScreen();
});

it('asks to tune up a guitar string that is a semitone flat', async () => {
  const { playTone } = await renderTuner({ tunerMode: 'guitar' });
  await playTone(103.83);
  expect(getDisplayedNote()).toBe('A 2, Tune up');
});

it('measures from a string that was locked by a tap', async () => {
  const { playTone } = await renderTuner({ tunerMode: 'guitar' });
  fireEvent.press(screen.getByRole('radio', { name: 'E 2' }));
  await playTone(110);
  expect(getDisplayedNote()).toBe('E 2, Tune down');
});

it('keeps the tick of a tuned string after its note ends', async () => {
  const { playTone, playSignal } = await renderTuner({ tunerMode: 'bass' });
  await playTone(55);
  await playSignal(generateSilence({ sampleRate, durationSeconds: 1 }));
  expect(getStringLabels()).toEqual(['E 1', 'A 1, tuned', 'D 2', 'G 2']);
});

it('removes the tick of a string that goes out of tune', async () => {
  const { playTone } = await renderTuner({ tunerMode: 'bass' });
  await playTone(55);
  await playTone(54);
  expect(getStringLabels()).toEqual(['E 1', 'A 1', 'D 2', 'G 2']);
});

it('removes the ticks when A4 changes', async () => {
  const { store, playTone } = await renderTuner({ tunerMode: 'bass' });
  await playTone(55);
  await dispatchAction(store, updateSettings({ a4Hz: 442 }));
  expect(getStringLabels()).toEqual(['E 1', 'A 1', 'D 2', 'G 2']);
});

it('spells the half-step-down tuning with flats', async () => {
  await renderTuner({ tunerMode: 'bass', bassTuningId: 'halfStepDown' });
  expect(getStringLabels()).toEqual(['E flat 1', 'A flat 1', 'D flat 2', 'G flat 2']);
});

it('applies the tuning that is chosen in the sheet', async () => {
  await renderTuner({ tunerMode: 'guitar' });
  fireEvent.press(screen.getByRole('button', { name: 'Tuning: Standard' }));
  await pressControl('radio', /DADGAD/);
  expect(getStringLabels()).toEqual(['D 2', 'A 2', 'D 3', 'G 3', 'A 3', 'D 4']);
});

it('announces a held note to screen readers once', async () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();
  const { playTone } = await renderTuner();
  await playTone(110, { durationSeconds: 3 });
  expect(announce.mock.calls).toEqual([['A 2, In tune']]);
});

it('plays one light haptic on reaching the in-tune zone', async () => {
  const { services, playTone } = await renderTuner();
  await playTone(110, { durationSeconds: 2 });
  expect(services.haptics.playPattern.mock.calls).toEqual([['light']]);
});

describe('the reference tone', () => {
  it('sounds the selected string', async () => {
    const { services } = await renderTuner({ tunerMode: 'guitar' });
    fireEvent.press(screen.getByRole('radio', { name: 'A 2' }));
    await pressControl('button', 'Play reference tone A 2');
    expect(Math.min(...services.audioEngine.getSoundingFrequencies())).toBeCloseTo(110);
  });

  it('makes the tuner ignore the microphone', async () => {
    const { playTone } = await renderTuner();
    fireEvent.press(screen.getByRole('button', { name: 'Play reference tone A 4' }));
    await playTone(440);
    expect(getDisplayedNote()).toBe('Playing the reference');
  });
});
