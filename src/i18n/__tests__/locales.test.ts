import { readFileSync } from 'node:fs';

import { LANGUAGE_CODES } from '@/src/data/languages';

import { i18n } from '..';

const PLURAL_SUFFIX = /_(one|many|other)$/;

function flattenStrings(node, prefix = ''): [string, string][] {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenStrings(value, `${prefix}${key}.`),
  );
}

function getStrings(language) {
  return flattenStrings(i18n.getResourceBundle(language, 'translation'));
}

/** Maps each key, without its plural suffix, to the placeholders of its forms. */
function getPlaceholdersByKey(language) {
  const placeholdersByKey = {};
  for (const [key, text] of getStrings(language)) {
    const placeholders = (placeholdersByKey[key.replace(PLURAL_SUFFIX, '')] ??= new Set());
    text.match(/{{.*?}}/g)?.forEach((placeholder) => placeholders.add(placeholder));
  }
  return placeholdersByKey;
}

function getPluralKeys(language) {
  return getStrings(language)
    .map(([key]) => key)
    .filter((key) => key.endsWith('_other'))
    .map((key) => key.replace(PLURAL_SUFFIX, ''));
}

describe.each(LANGUAGE_CODES)('%s', (language) => {
  it('has the keys and placeholders of English', () => {
    expect(getPlaceholdersByKey(language)).toEqual(getPlaceholdersByKey('en'));
  });

  it('has no empty string', () => {
    expect(getStrings(language).filter(([, text]) => text.trim() === '')).toEqual([]);
  });

  it('has every plural form that its rules select', () => {
    const { pluralCategories } = new Intl.PluralRules([language, 'en']).resolvedOptions();
    const expectedKeys = getPluralKeys(language).flatMap((key) =>
      pluralCategories.map((category) => `${key}_${category}`),
    );
    expect(getStrings(language).map(([key]) => key)).toEqual(expect.arrayContaining(expectedKeys));
  });

  it('has an iOS microphone prompt', () => {
    const { ios } = JSON.parse(readFileSync(`assets/locales/${language}.json`, 'utf8'));
    expect(ios.NSMicrophoneUsageDescription).toContain('Antinode');
  });
});

it('gives Haitian Creole identical plural forms, since Intl has no rules for it', () => {
  const strings = Object.fromEntries(getStrings('ht'));
  const differingKeys = getPluralKeys('ht').filter(
    (key) => strings[`${key}_one`] !== strings[`${key}_other`],
  );
  expect(differingKeys).toEqual([]);
});

it('falls back to English for a missing string', () => {
  const instance = i18n.cloneInstance({ forkResourceStore: true, lng: 'sw' });
  instance.removeResourceBundle('sw', 'translation');
  expect(instance.t('tools.tuner')).toBe('Tuner');
});

it('uses the French singular for zero on an engine without Intl.PluralRules', () => {
  const { PluralRules } = Intl;
  delete Intl.PluralRules;
  try {
    jest.isolateModules(() => {
      const { i18n: isolatedInstance } = jest.requireActual('..');
      expect(isolatedInstance.t('tuner.stringCount', { count: 0, lng: 'fr' })).toBe('0 corde');
    });
  } finally {
    Intl.PluralRules = PluralRules;
  }
});
