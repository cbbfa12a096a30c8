import { LANGUAGE_CODES } from '@/src/data/languages';
import { createRandom } from '@/testing/signals';

import { createFormatters } from '../createFormatters';
import { parseFrequencyInput } from '../parseFrequencyInput';

describe.each(LANGUAGE_CODES)('in %s', (language) => {
  it.each([
    ['136.1', 136.1],
    ['136,1', 136.1],
    [' 528 Hz', 528],
    ['528HZ ', 528],
    ['528 hertz', 528],
    ['528.', 528],
    ['+528', 528],
    ['1 420', 1420],
    ['1\u202f420,5\u00a0Hz', 1420.5],
    ["1'420", 1420],
    ['1,420', 1420],
    ['1.420', 1420],
    ['1,420.5', 1420.5],
    ['1.420,5', 1420.5],
    ['126.2249', 126.22],
    ['10k', 10_000],
    ['1,42 kHz', 1420],
    ['0.020 kHz', 20],
    ['20', 20],
    ['20000', 20_000],
  ])('parses %j as %d Hz', (text, frequencyHz) => {
    expect(parseFrequencyInput(text, language)).toEqual({ frequencyHz });
  });

  it('parses every format that the app displays back to its value', () => {
    const { formatFrequency, formatCompactNumber, formatNumber } = createFormatters(language);
    const getRandom = createRandom(7);
    const randomValues = Array.from({ length: 300 }, (_, index) =>
      Number((20 * 1000 ** getRandom()).toFixed(index % 3)),
    );
    for (const frequencyHz of [20, 1000, 10_000, 20_000, ...randomValues]) {
      const texts = [
        formatFrequency(frequencyHz),
        formatCompactNumber(frequencyHz),
        formatNumber(frequencyHz, 2),
      ];
      for (const text of texts)
        expect([text, parseFrequencyInput(text, language)]).toEqual([text, { frequencyHz }]);
    }
  });
});

it.each([
  ['', 'empty'],
  [' \u00a0', 'empty'],
  ['Hz', 'notANumber'],
  ['.', 'notANumber'],
  ['abc', 'notANumber'],
  ['4 40', 'notANumber'],
  ['1.2.3', 'notANumber'],
  ['1e3', 'notANumber'],
  ['0x100', 'notANumber'],
  ['440 dB', 'notANumber'],
  ['19.99', 'tooLow'],
  ['0', 'tooLow'],
  ['-440', 'tooLow'],
  ['20000.01', 'tooHigh'],
  ['21 kHz', 'tooHigh'],
])('rejects %j with the cause %s', (text, cause) => {
  expect(parseFrequencyInput(text, 'en')).toEqual({ error: { cause } });
});

it('rejects 100,000 digits as too high', () => {
  expect(parseFrequencyInput('9'.repeat(100_000), 'en')).toEqual({ error: { cause: 'tooHigh' } });
});

it.each([
  ['20.000', 'en'],
  ['20,000', 'pt'],
  ['20,000', 'fr'],
  ['20.000', 'fr'],
] as const)(
  'reports both values of %j in %s, which groups thousands otherwise',
  (text, language) => {
    expect(parseFrequencyInput(text, language)).toEqual({
      error: { cause: 'ambiguous', lowerHz: 20, higherHz: 20_000 },
    });
  },
);

it.each([
  ['25,000', 'en'],
  ['25.000', 'pt'],
] as const)('rejects %j as too high in %s, which groups thousands that way', (text, language) => {
  expect(parseFrequencyInput(text, language)).toEqual({ error: { cause: 'tooHigh' } });
});

it.each([
  ['99.9', { error: { cause: 'tooLow' } }],
  ['500', { frequencyHz: 500 }],
  ['500.1', { error: { cause: 'tooHigh' } }],
])('applies a range of 100 to 500 Hz to %j', (text, expectedResult) => {
  expect(parseFrequencyInput(text, 'en', { minHz: 100, maxHz: 500 })).toEqual(expectedResult);
});
