import { openApp } from '../support/app';
import { defineScreenshots } from '../support/screenshots';

defineScreenshots('breathing setup', async ({ page, t, capture }) => {
  await openApp(page, '/breathing');
  await capture('breathing-setup');

  await page.getByRole('button', { name: `${t('breathing.cycles')}:` }).click();
  await capture('breathing-cycles-sheet');
  await page.getByRole('button', { name: t('common.close') }).click();

  await page.getByRole('button', { name: `${t('breathing.pattern')}:` }).click();
  await capture('breathing-pattern-sheet');
  await page.getByRole('radio', { name: t('breathing.patterns.box.name') }).click();
  await capture('breathing-setup-box');
});

defineScreenshots('breathing exercise', async ({ page, t, capture }) => {
  await page.clock.install();
  await openApp(page, '/breathing');
  await page.getByRole('button', { name: t('common.start') }).click();
  await capture('breathing-inhale');
  await page.clock.fastForward(23_000);
  await capture('breathing-hold');
  await page.clock.fastForward(8_000);
  await page.getByRole('button', { name: t('common.pause') }).click();
  await capture('breathing-paused');
  await page.getByRole('button', { name: t('common.resume') }).click();
  await page.clock.fastForward(60_000);
  await capture('breathing-summary');
});

defineScreenshots('breathing with Reduce Motion', async ({ page, t, capture }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openApp(page, '/breathing');
  await page.getByRole('button', { name: t('common.start') }).click();
  await capture('breathing-reduced-motion');
});
