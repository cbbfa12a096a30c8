import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { convertHzToPosition } from '@/src/dsp/spectrum/logAxis';
import { saveSoundSettings } from '@/src/store/playback/soundSettingsSlice';
import { selectCustomTones } from '@/src/store/tones/customTonesSlice';
import { selectFavoriteTones } from '@/src/store/tones/toneSelectors';
import { pressControl } from '@/testing/pressControl';
import { advanceTime, dispatchAction, renderApp } from '@/testing/renderApp';

import { TRACK_INSET } from '../FrequencySlider';

const { width: WINDOW_WIDTH } = Dimensions.get('window');

function getReadout() {
  return screen.getByTestId('generator-frequency');
}

/** Touches the slider at the first x, moves through the others and releases. */
async function dragSlider(startX, ...pathXs) {
  act(() =>
    fireGestureHandler(getByGestureTestId('frequency-slider'), [
      { state: State.BEGAN, x: startX },
      { state: State.ACTIVE, x: startX, translationX: 0 },
      ...pathXs.map((x) => ({ x, translationX: x - startX })),
      { state: State.END },
    ]),
  );
  await advanceTime(100);
}

async function typeFrequency(text) {
  await pressControl('button', /Type a frequency/);
  fireEvent.changeText(screen.getByLabelText('Frequency in Hz'), text);
  await pressControl('button', 'Done');
}

async function saveAsFavorite(name) {
  await pressControl('button', 'Save as favorite');
  fireEvent.changeText(screen.getByLabelText('Name'), name);
  await pressControl('button', 'Save');
}

describe('the slider', () => {
  it('starts the tone on touch and leaves it playing after release', async () => {
    const { services } = await renderApp('/generator');
    await dragSlider(WINDOW_WIDTH / 2);
    expect(services.audioEngine.getSoundingFrequencies()).toEqual([632]);
  });

  it.each([
    [0, '20 Hz'],
    [WINDOW_WIDTH, '20,000 Hz'],
  ])('reads its limit when dragged to x = %d', async (endX, expectedText) => {
    await renderApp('/generator');
    await dragSlider(WINDOW_WIDTH / 2, endX);
    expect(getReadout()).toHaveTextContent(expectedText);
  });

  it('keeps a typed frequency when its thumb is touched and not moved', async () => {
    const { services } = await renderApp('/generator');
    await typeFrequency('136.15');
    await advanceTime(100);
    const thumbX = TRACK_INSET + convertHzToPosition(136.15) * (WINDOW_WIDTH - 2 * TRACK_INSET);
    await dragSlider(thumbX + 5, thumbX + 6);
    expect(services.audioEngine.getSoundingFrequencies()).toEqual([136.15]);
  });

  it('writes to storage once for a drag', async () => {
    const { services } = await renderApp('/generator');
    const multiSet = jest.spyOn(services.storage, 'multiSet');
    await dragSlider(100, 120, 140, 160, 180);
    expect(multiSet).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['increment', '466\u00a0Hz'],
    ['decrement', '415\u00a0Hz'],
  ])(
    'moves by a semitone on the %s action of a screen reader',
    async (actionName, expectedText) => {
      await renderApp('/generator');
      const slider = screen.getByRole('adjustable', { name: 'Frequency' });
      fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName } });
      expect(slider).toHaveAccessibilityValue({ text: expectedText });
    },
  );
});

it('silences the tone on Stop', async () => {
  const { services } = await renderApp('/generator');
  await dragSlider(WINDOW_WIDTH / 2);
  await pressControl('button', 'Stop');
  services.audioEngine.advanceClock(1);
  expect(services.audioEngine.getSoundingFrequencies()).toEqual([]);
});

it.each([
  ['Lower by 1 Hz', '439.0 Hz'],
  ['Lower by 0.1 Hz', '439.9 Hz'],
  ['Raise by 0.1 Hz', '440.1 Hz'],
  ['Raise by 1 Hz', '441.0 Hz'],
])('applies "%s"', async (buttonName, expectedText) => {
  await renderApp('/generator');
  await pressControl('button', buttonName);
  expect(getReadout()).toHaveTextContent(expectedText);
});

it('repeats a held fine button until its release', async () => {
  await renderApp('/generator');
  const button = screen.getByRole('button', { name: 'Raise by 0.1 Hz' });
  fireEvent(button, 'longPress');
  await advanceTime(800);
  fireEvent(button, 'pressOut');
  await advanceTime(800);
  expect(getReadout()).toHaveTextContent('441.1 Hz');
});

it('shows the nearest note of a typed frequency', async () => {
  await renderApp('/generator');
  await typeFrequency(' 432,0 hz');
  expect(screen.getByText('A4 · −32 cents')).toBeOnTheScreen();
});

it.each([
  ['', 'The field is empty. Type a frequency.'],
  ['loud', 'That isn’t a number. Type one like 136.1.'],
  ['19', 'Too low. The lowest is 20 Hz.'],
  ['25,000', 'Too high. The highest is 20,000 Hz.'],
  ['20.000', /That could mean 20 Hz or 20,000 Hz/],
])('keeps the typed text %j and names its problem', async (text, expectedMessage) => {
  await renderApp('/generator');
  await typeFrequency(text);
  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  expect(screen.getByLabelText('Frequency in Hz')).toHaveDisplayValue(text);
});

it('shows the high-pitch notice from 15,000 Hz', async () => {
  const { store } = await renderApp('/generator');
  expect(screen.queryByText(/Don’t turn it up/)).toBeNull();
  await dispatchAction(store, saveSoundSettings({ generatorHz: 15_000 }));
  expect(screen.getByText(/Don’t turn it up/)).toBeOnTheScreen();
});

describe('saving as a favorite', () => {
  it('keeps the name, frequency and waveform, and confirms', async () => {
    const { store } = await renderApp('/generator');
    await typeFrequency('136,1');
    fireEvent.press(screen.getByRole('radio', { name: 'Triangle' }));
    await saveAsFavorite(' Big bowl ');
    expect(selectCustomTones(store.getState())).toMatchObject([
      { name: 'Big bowl', hz: 136.1, waveform: 'triangle' },
    ]);
    expect(selectFavoriteTones(store.getState())).toHaveLength(1);
    expect(screen.getByText('“Big bowl” is in your favorites')).toBeOnTheScreen();
  });

  it.each([
    ['  ', 'Give the tone a name.'],
    ['a'.repeat(41), 'That name is too long. Use up to 40 characters.'],
  ])('rejects the name %j', async (name, expectedMessage) => {
    const { store } = await renderApp('/generator');
    await saveAsFavorite(name);
    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
    expect(selectCustomTones(store.getState())).toEqual([]);
  });

  it('keeps the tone and does not confirm when storage is full', async () => {
    const { store, services } = await renderApp('/generator');
    jest.spyOn(services.storage, 'multiSet').mockRejectedValue(new Error('Storage is full'));
    await saveAsFavorite('Big bowl');
    expect(selectCustomTones(store.getState())).toHaveLength(1);
    expect(screen.queryByText(/is in your favorites/)).toBeNull();
    expect(screen.getByText(/aren’t saved yet/)).toBeOnTheScreen();
  });

  it.each(['', '?hz=5', '?hz=abc', '?hz=440&waveform=saw'])(
    'offers the Generator for the link /save-tone%s',
    async (query) => {
      await renderApp(`/save-tone${query}`);
      expect(screen.getByRole('button', { name: 'Open the Generator' })).toBeOnTheScreen();
    },
  );
});
