import { fireEvent, screen } from '@testing-library/react-native';

import { soundSettingsSlice } from '@/src/store/playback/soundSettingsSlice';
import { pressControl } from '@/testing/pressControl';
import { advanceTime, renderApp } from '@/testing/renderApp';

import { createStrandPath } from '../helixPaths';

async function playWithPersonalFrequency(text) {
  const app = await renderApp('/resequencer');
  await pressControl('button', 'Play');
  await pressControl('button', 'Your Hz: Add');
  fireEvent.changeText(screen.getByDisplayValue(''), text);
  await pressControl('button', 'Done');
  return app;
}

it('plays hydrogen and oxygen alone until a personal frequency is set', async () => {
  const { services } = await renderApp('/resequencer');

  await pressControl('button', 'Play');

  expect(services.audioEngine.getSoundingFrequencies()).toEqual([1420, 710]);
});

it('adds a typed personal frequency as a third layer', async () => {
  const { services } = await playWithPersonalFrequency('136,1');

  expect(services.audioEngine.getSoundingFrequencies()).toEqual([1420, 710, 136.1]);
});

it('removes the personal layer', async () => {
  const { services } = await playWithPersonalFrequency('136.1');

  await pressControl('button', 'Your Hz: 136.1');
  await pressControl('button', 'Remove this layer');

  expect(services.audioEngine.getSoundingFrequencies()).toEqual([1420, 710]);
});

it('saves a mix level in one write once the slider rests', async () => {
  const { store, services } = await renderApp('/resequencer');
  const multiSet = jest.spyOn(services.storage, 'multiSet');

  for (const percent of [70, 80, 90]) {
    fireEvent(screen.getByLabelText('Oxygen'), 'valueChange', percent);
    await advanceTime(50);
  }
  await advanceTime(300);

  expect(multiSet).toHaveBeenCalledTimes(1);
  expect(soundSettingsSlice.selectValue(store.getState()).oxygenLevel).toBe(0.9);
});

it('measures the output level only while playing', async () => {
  const { services } = await renderApp('/resequencer');
  const measureTonePeak = jest.spyOn(services.player, 'measureTonePeak');
  await advanceTime(500);
  expect(measureTonePeak).not.toHaveBeenCalled();

  await pressControl('button', 'Play');
  await advanceTime(500);

  expect(measureTonePeak).toHaveLastReturnedWith(0.25);
});

it('draws a taller helix for a higher output level', () => {
  const strand = { phaseOffset: 0, turnRatio: 1, amplitudeRatio: 1, dotRadius: 4 };
  const [silentHeight, quietHeight, loudHeight] = [0, 0.1, 0.8].map(
    (level) =>
      createStrandPath({ width: 390, height: 300, phase: 0, level }, strand, 'near').getBounds()
        .height,
  );

  expect(quietHeight).toBeGreaterThan(silentHeight);
  expect(loudHeight).toBeGreaterThan(quietHeight);
});
