import {
  addFrequencyStep,
  convertSliderPositionToHz,
  countFractionDigits,
} from '../frequencySteps';

it('accumulates no error over 10,000 steps of 0.1 Hz', () => {
  let frequencyHz = 136.15;
  for (let stepIndex = 0; stepIndex < 10_000; stepIndex++)
    frequencyHz = addFrequencyStep(frequencyHz, 0.1);
  expect(frequencyHz).toBe(1136.15);
});

it.each([
  [20.5, -1, 20],
  [19_999.95, 0.1, 20_000],
])('clamps %d Hz plus %d Hz to %d Hz', (frequencyHz, stepHz, expectedHz) => {
  expect(addFrequencyStep(frequencyHz, stepHz)).toBe(expectedHz);
});

it.each([
  [0, 20],
  [0.1, 39.9],
  [1 / 3, 200],
  [0.5, 632],
  [2 / 3, 2000],
  [1, 20_000],
])('converts the slider position %d to %d Hz', (position, expectedHz) => {
  expect(convertSliderPositionToHz(position)).toBe(expectedHz);
});

it.each([
  [20, 0],
  [20_000, 0],
  [440, 1],
  [136.1, 1],
  [126.22, 2],
])('shows %d Hz with %d fraction digits', (frequencyHz, expectedCount) => {
  expect(countFractionDigits(frequencyHz)).toBe(expectedCount);
});
