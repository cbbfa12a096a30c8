import en from '@/src/i18n/locales/en.json';
import sw from '@/src/i18n/locales/sw.json';

import { openApp } from '../support/app';
import { expect, test } from '../support/test';

test('acceptance 12: switching to Swahili changes all tool titles at once', async ({ page }) => {
  await openApp(page, '/');
  await page.getByRole('tab', { name: en.tabs.settings }).click();
  await page.getByRole('button', { name: 'Language: English' }).click();
  await page.getByRole('radio', { name: 'Kiswahili' }).click();
  await page.getByRole('tab', { name: sw.tabs.home }).click();

  for (const title of Object.values(sw.tools)) {
    await expect(page.getByRole('button', { name: title, exact: true })).toBeVisible();
  }
});
