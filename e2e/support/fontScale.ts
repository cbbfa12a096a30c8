import type { Page } from '@playwright/test';

import { MAX_FONT_SCALE_BY_VARIANT, typography } from '@/src/theme/typography';

/**
 * Approximates the system's text size, which a browser ignores. It keeps the theme's limits, but
 * not a component's own `maxFontSizeMultiplier` or `adjustsFontSizeToFit`.
 */
export async function simulateFontScale(page: Page, fontScale: number) {
  await page.waitForTimeout(500);
  await page.evaluate(
    ({ fontScale, typography, limits }) => {
      const elements = [
        ...document.querySelectorAll<HTMLElement>(
          ':is([dir="auto"], [dir="auto"] span, input, textarea):not([data-scaled])',
        ),
      ];
      // Children come first, because they may inherit their size.
      for (const element of elements.reverse()) {
        const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
        const isNavigationBar = element.closest('[role="tablist"], h1[aria-level]') !== null;
        if (isNavigationBar || !/Inter|JetBrains/.test(fontFamily)) continue;

        const isAxis =
          fontFamily === typography.axis.fontFamily &&
          parseFloat(fontSize) <= typography.axis.fontSize;
        const isReadout = fontFamily === typography.readout.fontFamily;
        const scale = isReadout ? limits.readout : isAxis ? limits.axis : fontScale;
        element.dataset.scaled = 'true';
        element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
        element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
      }
    },
    { fontScale, typography, limits: MAX_FONT_SCALE_BY_VARIANT },
  );
}
