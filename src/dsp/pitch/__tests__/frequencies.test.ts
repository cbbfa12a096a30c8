import { isOvertone, isSameNote } from '../frequencies';

describe('isSameNote', () => {
  it.each([
    [450, 440, true],
    [466, 440, false],
    [440, 0, false],
  ])('for %d Hz against %d Hz is %s', (frequencyHz, referenceHz, expected) => {
    expect(isSameNote(frequencyHz, referenceHz)).toBe(expected);
  });
});

describe('isOvertone', () => {
  it.each([
    [332, true],
    [110, false],
    [165, false],
    [55, false],
  ])('for %d Hz over 110 Hz is %s', (frequencyHz, expected) => {
    expect(isOvertone(frequencyHz, 110)).toBe(expected);
  });
});
