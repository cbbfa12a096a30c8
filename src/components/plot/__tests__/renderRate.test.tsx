import { feedMicrophone } from '@/testing/feedMicrophone';
import { renderApp } from '@/testing/renderApp';
import { generateHarmonicTone } from '@/testing/signals';

import { ListeningScreen } from '../../microphone/ListeningScreen';
import { AppText } from '../../ui/AppText';
import { AxisLabel } from '../AxisLabel';

jest.mock('../../microphone/ListeningScreen', () => ({
  ListeningScreen: jest.fn(jest.requireActual('../../microphone/ListeningScreen').ListeningScreen),
}));
jest.mock('../../ui/AppText', () => ({
  AppText: jest.fn(jest.requireActual('../../ui/AppText').AppText),
}));
jest.mock('../AxisLabel', () => ({
  AxisLabel: jest.fn(jest.requireActual('../AxisLabel').AxisLabel),
}));

const DURATION_SECONDS = 2;
/** Its reading changes on every frame. */
const vibrato = generateHarmonicTone({
  sampleRate: 48000,
  durationSeconds: DURATION_SECONDS,
  frequencyHz: 220,
  getOffsetCents: (seconds) => 50 * Math.sin(2 * Math.PI * seconds),
});

/** Plays `vibrato` to a screen that already shows it, and returns the times at which text rendered. */
async function recordTextRenderTimes(route) {
  const { services } = await renderApp(route);
  await feedMicrophone(services.microphone, vibrato);
  const renderTimes = new Set();
  jest.mocked(ListeningScreen).mockClear();
  jest.mocked(AxisLabel).mockClear();
  jest.mocked(AppText).mockImplementation((props) => {
    renderTimes.add(Date.now());
    return jest.requireActual('../../ui/AppText').AppText(props);
  });
  await feedMicrophone(services.microphone, vibrato);
  return renderTimes;
}

describe.each(['/analyzer', '/spectrum', '/waterfall'])('%s while listening', (route) => {
  it('renders its readouts at most 10 times a second', async () => {
    const renderTimes = await recordTextRenderTimes(route);
    expect(renderTimes.size).toBeGreaterThan(5 * DURATION_SECONDS);
    expect(renderTimes.size).toBeLessThanOrEqual(10 * DURATION_SECONDS + 1);
  });

  it('renders neither the screen nor the plot', async () => {
    await recordTextRenderTimes(route);
    expect(ListeningScreen).not.toHaveBeenCalled();
    expect(AxisLabel).not.toHaveBeenCalled();
  });
});
