import { openApp, setControl } from '../support/app';
import { defineScreenshots } from '../support/screenshots';

defineScreenshots('settings', async ({ page, t, capture }) => {
  await openApp(page, '/settings');
  await capture('settings');

  await page.getByRole('button', { name: t('settings.language') }).click();
  await capture('settings-language-sheet');
  await page.getByRole('button', { name: t('common.close') }).click();

  await setControl(page, 'storage', 'full');
  await page.getByRole('button', { name: t('tuner.noteNames') }).click();
  await page.getByRole('radio', { name: t('tuner.noteNamings.solfege') }).click();
  await capture('settings-write-failed');

  await page.getByRole('button', { name: t('settings.deleteData.label') }).click();
  await capture('settings-delete-confirmation');
});

defineScreenshots('privacy', async ({ page, t, capture }) => {
  await openApp(page, '/privacy');
  await capture('settings-privacy');

  await page.getByRole('button', { name: t('privacy.licenses') }).click();
  await page.getByRole('button', { name: '@reduxjs/toolkit' }).click();
  await capture('settings-licenses');
});
