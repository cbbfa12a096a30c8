import moment from 'moment';

import { createFormatters } from '../createFormatters';

it.each([
  ['en', '12,345.6'],
  ['es', '12.345,6'],
  ['fr', '12\u202f345,6'],
  ['pt', '12.345,6'],
  ['ht', '12\u202f345,6'],
  ['sw', '12,345.6'],
])('formats a number in %s as %s', (language, expected) => {
  expect(createFormatters(language).formatNumber(12345.6, 1)).toBe(expected);
});

it.each([
  [2.04, '+2.0'],
  [-32, '−32.0'],
  [0.04, '0.0'],
  [-0.04, '0.0'],
])('formats %d with a sign as %s', (value, expected) => {
  expect(createFormatters('en').formatSignedNumber(value, 1)).toBe(expected);
});

it('omits trailing zeros from a frequency', () => {
  expect([528, 341.3].map(createFormatters('en').formatFrequency)).toEqual([
    '528\u00a0Hz',
    '341.3\u00a0Hz',
  ]);
});

it.each([
  ['en', 'August'],
  ['es', 'agosto'],
  ['fr', 'août'],
  ['pt', 'agosto'],
  ['ht', 'out'],
  ['sw', 'Agosti'],
])('names the month in %s', (language, expected) => {
  expect(createFormatters(language).localizeDate('2027-08-15').format('MMMM')).toBe(expected);
});

it('leaves the global moment locale in English', () => {
  expect(moment.locale()).toBe('en');
});
