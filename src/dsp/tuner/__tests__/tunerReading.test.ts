import { GUITAR_TUNINGS } from '../../../data/tunings';
import { computeTunerReading } from '../tunerReading';

const CHROMATIC = { a4Hz: 440, stringNoteNumbers: [], lockedNoteNumber: null };
const GUITAR = { ...CHROMATIC, stringNoteNumbers: GUITAR_TUNINGS.standard };

function detune(frequencyHz, cents) {
  return frequencyHz * 2 ** (cents / 1200);
}

it.each([
  [-5.1, 'tuneUp'],
  [-4.9, 'inTune'],
  [4.9, 'inTune'],
  [5.1, 'tuneDown'],
])('gives a note that is %d cents off the direction %s', (cents, direction) => {
  expect(computeTunerReading(detune(110, cents), CHROMATIC).direction).toBe(direction);
});

it('measures a string that is a semitone flat from the string', () => {
  expect(computeTunerReading(detune(110, -100), GUITAR)).toMatchObject({
    targetNoteNumber: 45,
    cents: expect.closeTo(-100),
  });
});

it('measures from the locked string when another is nearer', () => {
  expect(computeTunerReading(110, { ...GUITAR, lockedNoteNumber: 40 }).cents).toBeCloseTo(500);
});
