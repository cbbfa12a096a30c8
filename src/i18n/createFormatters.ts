import type { Moment, MomentInput } from 'moment';

import type { LanguageCode } from '@/src/data/languages';

import { localizeDate } from './dates';
import { formatDecimal } from './numbers';

const NO_BREAK_SPACE = '\u00a0';
const LANGUAGES_WITH_SPACE_BEFORE_PERCENT: LanguageCode[] = ['es', 'fr'];

/** Shown in place of a value while there is no reading. */
export const NO_READING = '—';

/** Each comment gives an English example. */
export interface Formatters {
  language: LanguageCode;
  /** 1,420.0 */
  formatNumber: (value: number, fractionDigits?: number) => string;
  /** +2, −32, 0 */
  formatSignedNumber: (value: number, fractionDigits?: number) => string;
  /** 528, 341.3: up to two fraction digits, without trailing zeros. */
  formatCompactNumber: (value: number) => string;
  /** 528 Hz, 341.3 Hz */
  formatFrequency: (frequencyHz: number) => string;
  /** 40%, for a `fraction` of 0.4 */
  formatPercent: (fraction: number) => string;
  /** Jan 11, 2027 */
  formatDate: (date: MomentInput) => string;
  /** 8:15 PM */
  formatTime: (date: MomentInput) => string;
  /** Jan 11, 2027 · 8:15 PM */
  formatDateTime: (date: MomentInput) => string;
  /** For other date formats. */
  localizeDate: (date: MomentInput) => Moment;
}

export function createFormatters(language: LanguageCode): Formatters {
  function formatNumber(value: number, fractionDigits = 0): string {
    return formatDecimal(value, language, { min: fractionDigits, max: fractionDigits });
  }

  function formatCompactNumber(value: number): string {
    return formatDecimal(value, language, { min: 0, max: 2 });
  }

  function formatDate(date: MomentInput): string {
    return localizeDate(date, language).format('ll');
  }

  function formatTime(date: MomentInput): string {
    return localizeDate(date, language).format('LT');
  }

  const percentSign = LANGUAGES_WITH_SPACE_BEFORE_PERCENT.includes(language)
    ? `${NO_BREAK_SPACE}%`
    : '%';

  return {
    language,
    formatNumber,
    formatSignedNumber: (value, fractionDigits = 0) =>
      (Number(value.toFixed(fractionDigits)) > 0 ? '+' : '') + formatNumber(value, fractionDigits),
    formatCompactNumber,
    formatFrequency: (frequencyHz) => `${formatCompactNumber(frequencyHz)}${NO_BREAK_SPACE}Hz`,
    formatPercent: (fraction) => formatNumber(fraction * 100) + percentSign,
    formatDate,
    formatTime,
    formatDateTime: (date) => `${formatDate(date)} · ${formatTime(date)}`,
    localizeDate: (date) => localizeDate(date, language),
  };
}
