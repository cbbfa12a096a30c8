import { computeNoteFrequency, findNearestNote, spellNote } from '../notes';

it.each([
  [110, 440, 45, 0],
  [432, 440, 69, -31.77],
  [432, 432, 69, 0],
  [30.868, 440, 23, 0],
  [453, 440, 70, -49.59],
])(
  'places %d Hz with A4 at %d Hz on note %d, %d cents off',
  (frequencyHz, a4Hz, noteNumber, cents) => {
    expect(findNearestNote(frequencyHz, a4Hz)).toEqual({
      noteNumber,
      cents: expect.closeTo(cents, 1),
    });
  },
);

it('computes the frequency of middle C', () => {
  expect(computeNoteFrequency(60, 440)).toBeCloseTo(261.626, 3);
});

it.each([
  [23, 'sharp', { natural: 'B', accidental: null, octave: 0 }],
  [60, 'flat', { natural: 'C', accidental: null, octave: 4 }],
  [39, 'sharp', { natural: 'D', accidental: 'sharp', octave: 2 }],
  [39, 'flat', { natural: 'E', accidental: 'flat', octave: 2 }],
])('spells note %d with a preference for %s', (noteNumber, accidental, expected) => {
  expect(spellNote(noteNumber, accidental)).toEqual(expected);
});
