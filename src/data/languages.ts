export const LANGUAGE_CODES = ['en', 'es', 'fr', 'pt', 'ht', 'sw'] as const;

export type LanguageCode = (typeof LANGUAGE_CODES)[number];

export const FALLBACK_LANGUAGE: LanguageCode = 'en';

/** Each language is named in itself, so that it can be found from any other language. */
export const LANGUAGE_NAMES: Record<LanguageCode, string> = {
  en: 'English',
  es: 'Español',
  fr: 'Français',
  pt: 'Português',
  ht: 'Kreyòl ayisyen',
  sw: 'Kiswahili',
};

/** Returns the device language if the app supports it, and the fallback language otherwise. */
export function resolveLanguage(deviceLanguageCode: string | null): LanguageCode {
  return LANGUAGE_CODES.find((code) => code === deviceLanguageCode) ?? FALLBACK_LANGUAGE;
}
