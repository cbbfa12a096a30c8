import { Skia } from '@shopify/react-native-skia';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { convertHzToPosition } from '@/src/dsp/spectrum/logAxis';
import { feedMicrophone } from '@/testing/feedMicrophone';
import { advanceTime, renderApp } from '@/testing/renderApp';
import { generatePartials, generateSilence } from '@/testing/signals';

const PLOT_WIDTH = 390;
const options = { sampleRate: 48000, durationSeconds: 1 };
const toneAndHum = generatePartials({
  ...options,
  partials: [{ frequencyHz: 440 }, { frequencyHz: 50, levelDb: -20 }],
});

async function openWaterfall() {
  const { services } = await renderApp('/waterfall');
  await feedMicrophone(services.microphone, toneAndHum);
  return services.microphone;
}

async function touchHeatmap(frequencyHz) {
  const x = PLOT_WIDTH * convertHzToPosition(frequencyHz);
  act(() => fireGestureHandler(getByGestureTestId('waterfall-cursor'), [{ x, y: 0 }]));
  await advanceTime(200);
}

describe('WaterfallScreen', () => {
  it('shows the loudest line without a cursor', async () => {
    await openWaterfall();
    expect(screen.getByLabelText('Peak Hz: 440.0')).toBeOnTheScreen();
  });

  it('shows the frequency, note and level of a touched line', async () => {
    await openWaterfall();
    await touchHeatmap(52);
    expect(screen.getByLabelText('Cursor Hz: 50.0')).toBeOnTheScreen();
    expect(screen.getByLabelText('Note: G1')).toBeOnTheScreen();
    expect(screen.getByLabelText('dBFS: −37')).toBeOnTheScreen();
  });

  it('returns to the loudest line when the cursor is hidden', async () => {
    await openWaterfall();
    await touchHeatmap(52);
    fireEvent.press(screen.getByRole('button', { name: 'Hide cursor' }));
    await advanceTime(200);
    expect(screen.getByLabelText('Peak Hz: 440.0')).toBeOnTheScreen();
  });

  it('keeps its rows for the cursor while paused', async () => {
    const microphone = await openWaterfall();

    fireEvent.press(screen.getByRole('button', { name: 'Pause' }));
    await feedMicrophone(microphone, generateSilence(options));
    await touchHeatmap(52);

    expect(screen.getByText('Paused')).toBeOnTheScreen();
    expect(screen.getByLabelText('Cursor Hz: 50.0')).toBeOnTheScreen();
  });

  it('makes one image per frame and disposes of all but the last two', async () => {
    const makeImage = jest.spyOn(Skia.Image, 'MakeImage');
    await openWaterfall();
    const isDisposed = makeImage.mock.results.map(({ value }) => value.ref.isDeleted());
    expect(isDisposed).toEqual([...Array(21).fill(true), false, false]);
  });
});
