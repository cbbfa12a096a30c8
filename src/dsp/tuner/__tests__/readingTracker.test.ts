import { createReadingTracker } from '../readingTracker';

const IN_TUNE = { targetHz: 110, direction: 'inTune' };
const FLAT = { targetHz: 110, direction: 'tuneUp' };

function trackReadings(...readings) {
  const { trackReading } = createReadingTracker();
  return readings.flat().map(trackReading);
}

function getSettledReadings(results) {
  return results.filter(({ hasJustSettled }) => hasJustSettled).map(({ reading }) => reading);
}

it('holds the last reading through three missed frames and no longer', () => {
  const results = trackReadings(IN_TUNE, null, null, null, null);
  expect(results.map(({ reading }) => reading)).toEqual([IN_TUNE, IN_TUNE, IN_TUNE, IN_TUNE, null]);
});

it('settles once on a steady reading', () => {
  expect(getSettledReadings(trackReadings(Array(50).fill(IN_TUNE)))).toEqual([IN_TUNE]);
});

it('does not settle on a pitch that passes through the in-tune zone', () => {
  const results = trackReadings(Array(20).fill(FLAT), Array(5).fill(IN_TUNE), FLAT);
  expect(getSettledReadings(results)).toEqual([FLAT]);
});
