import type { LanguageCode } from '@/src/data/languages';

const MINUS_SIGN = '−';

/** Intl has no Haitian Creole, which writes numbers as French does. */
const NUMBER_LOCALES: Record<LanguageCode, string> = {
  en: 'en',
  es: 'es',
  fr: 'fr',
  pt: 'pt',
  ht: 'fr',
  sw: 'sw',
};

/** Creating an Intl.NumberFormat on Hermes is a slow native call, so each one is reused. */
const numberFormats = new Map<string, Intl.NumberFormat>();

export interface FractionDigits {
  min: number;
  max: number;
}

/** Formats `value` with a true minus sign. A value that rounds to zero has no sign. */
export function formatDecimal(
  value: number,
  language: LanguageCode,
  digits: FractionDigits,
): string {
  const cacheKey = `${language}:${digits.min}:${digits.max}`;
  const numberFormat =
    numberFormats.get(cacheKey) ??
    new Intl.NumberFormat(NUMBER_LOCALES[language], {
      minimumFractionDigits: digits.min,
      maximumFractionDigits: digits.max,
    });
  numberFormats.set(cacheKey, numberFormat);

  // Rounding here gives every platform the same result; iOS would round ties to even.
  const magnitude = Number(Math.abs(value).toFixed(digits.max));
  return (value < 0 && magnitude > 0 ? MINUS_SIGN : '') + numberFormat.format(magnitude);
}
