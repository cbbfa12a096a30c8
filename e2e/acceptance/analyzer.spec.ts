import { openApp } from '../support/app';
import { expect, test } from '../support/test';

test('a measured bowl is saved as a tone', async ({ page }) => {
  await openApp(page, '/analyzer', { controls: { signal: 'bowl' } });
  await expect(page.getByText('210.0', { exact: true })).toBeVisible();

  await page.getByRole('button', { name: 'Hold' }).click();
  await page.getByRole('button', { name: 'Save as tone' }).click();
  await page.getByRole('dialog').getByRole('textbox').first().fill('Large bowl');
  await page.getByRole('dialog').getByRole('button', { name: /^Save/ }).click();
  await expect(page.getByRole('dialog')).toBeHidden();

  await page.goto('/tones');
  await expect(page.getByRole('button', { name: /^Play Large bowl, 210\sHz/ })).toBeVisible();
});
