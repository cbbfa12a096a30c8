import type { LanguageCode } from '@/src/data/languages';
import { MAX_FREQUENCY_HZ, MIN_FREQUENCY_HZ } from '@/src/data/limits';

import { formatDecimal } from './numbers';

export interface FrequencyRange {
  minHz: number;
  maxHz: number;
}

export type FrequencyInputError =
  | { cause: 'empty' | 'notANumber' | 'tooLow' | 'tooHigh' }
  | { cause: 'ambiguous'; lowerHz: number; higherHz: number };

export type FrequencyInputResult = { frequencyHz: number } | { error: FrequencyInputError };

const AUDIBLE_RANGE: FrequencyRange = { minHz: MIN_FREQUENCY_HZ, maxHz: MAX_FREQUENCY_HZ };

/** Captures the sign, the digits with their separators, and the kilo prefix. */
const INPUT_PATTERN = /^([+−-]?) ?([\d.,' ]+)(k|kilo)? ?(?:hz|hertz)?$/;

/** Each pattern captures the integer part and the fraction. Groups have exactly three digits. */
const NOTATION_PATTERNS = [
  /^(\d*|[1-9]\d{0,2}(?:[,' ]\d{3})+)(?:\.(\d*))?$/,
  /^(\d*|[1-9]\d{0,2}(?:[.' ]\d{3})+)(?:,(\d*))?$/,
];

/** Returns the distinct values of `digits` with a decimal point or a decimal comma, ascending. */
function listInterpretations(digits: string, multiplier: number): number[] {
  const values = NOTATION_PATTERNS.flatMap((pattern) => {
    const match = pattern.exec(digits);
    if (match === null) return [];
    const [, integerPart, fraction = ''] = match;
    const value = multiplier * Number(`${integerPart.replace(/\D/g, '')}.${fraction}`);
    // The app shows and stores frequencies to 0.01 Hz.
    return Number.isNaN(value) ? [] : [Number(value.toFixed(2))];
  });
  return [...new Set(values)].sort((first, second) => first - second);
}

/**
 * Parses a typed frequency in any of the supported notations. "1,420" and "1.420" each have two
 * interpretations: the way `language` groups thousands decides between them, and then the range.
 */
export function parseFrequencyInput(
  text: string,
  language: LanguageCode,
  { minHz, maxHz }: FrequencyRange = AUDIBLE_RANGE,
): FrequencyInputResult {
  const normalizedText = text.replace(/\s+/g, ' ').trim().toLowerCase();
  if (normalizedText === '') return { error: { cause: 'empty' } };

  const [, sign, paddedDigits = '', kiloPrefix] = INPUT_PATTERN.exec(normalizedText) ?? [];
  const digits = paddedDigits.trim();
  const values = listInterpretations(digits, kiloPrefix ? 1000 : 1);
  if (values.length === 0) return { error: { cause: 'notANumber' } };
  if (sign === '-' || sign === '−') return { error: { cause: 'tooLow' } };

  const isGroupedInteger = (value: number): boolean =>
    digits === formatDecimal(value, language, { min: 0, max: 0 });
  const candidates = values.some(isGroupedInteger) ? values.filter(isGroupedInteger) : values;

  const [lowerHz, higherHz] = candidates.filter((value) => value >= minHz && value <= maxHz);
  if (lowerHz === undefined)
    return { error: { cause: candidates.some((value) => value > maxHz) ? 'tooHigh' : 'tooLow' } };
  if (higherHz !== undefined) return { error: { cause: 'ambiguous', lowerHz, higherHz } };
  return { frequencyHz: lowerHz };
}
