import type { Page } from '@playwright/test';
import { createInstance } from 'i18next';

import en from '@/src/i18n/locales/en.json';
import es from '@/src/i18n/locales/es.json';
import fr from '@/src/i18n/locales/fr.json';
import ht from '@/src/i18n/locales/ht.json';
import pt from '@/src/i18n/locales/pt.json';
import sw from '@/src/i18n/locales/sw.json';

import { simulateFontScale } from './fontScale';
import { test } from './test';

const TRANSLATIONS = { en, es, fr, pt, ht, sw };

/** Each variant is a language, a viewport and an optional font scale, as in `sw-390x844x2`. */
const DEFAULT_VARIANTS = 'en-390x844,en-320x568,fr-390x844,fr-320x568,sw-390x844,sw-320x568';
const VARIANTS = (process.env.SCREENSHOT_VARIANTS ?? DEFAULT_VARIANTS).split(',');

/** Long enough for a sheet or a screen transition to finish. */
const SETTLE_MS = 700;

interface ScreenshotContext {
  page: Page;
  /** Translates into the variant's language, for locators. */
  t: (key: string, values?: object) => string;
  /** Saves `screenshots/<variant>/<name>.png`. */
  capture: (name: string) => Promise<void>;
}

/** Declares a test that walks through states and captures them, once for each variant. */
export function defineScreenshots(
  title: string,
  walk: (context: ScreenshotContext) => Promise<void>,
) {
  for (const variant of VARIANTS) {
    const [language, width, height, fontScale] = variant.split(/[-x]/);
    test.describe(variant, () => {
      test.use({
        locale: language,
        viewport: { width: Number(width), height: Number(height) },
        deviceScaleFactor: 2,
      });
      test(title, async ({ page }) => {
        const t = await createInstance().init({
          lng: language,
          resources: { [language]: { translation: TRANSLATIONS[language] } },
          interpolation: { escapeValue: false },
        });
        async function capture(name: string) {
          if (fontScale !== undefined) await simulateFontScale(page, Number(fontScale));
          await page.waitForTimeout(SETTLE_MS);
          await page.screenshot({
            path: `screenshots/${variant}/${name}.png`,
            style: '.preview-panel { display: none }',
          });
        }
        await walk({ page, t, capture });
      });
    });
  }
}
