import { openApp } from '../support/app';
import { defineScreenshots } from '../support/screenshots';
import { createSnapshots, swipeLeft } from '../support/snapshots';

const LABELS = [
  'Large bowl',
  '',
  'Studio, dimmer on',
  'Rehearsal room with the ventilation and both amplifiers on',
  '',
  'Kitchen',
];

defineScreenshots('snapshots', async ({ page, t, capture }) => {
  await openApp(page, '/snapshots', { records: { snapshots: createSnapshots(LABELS) } });
  await capture('snapshots');
  await swipeLeft(page, page.getByRole('button', { name: /Studio/ }));
  await capture('snapshots-delete');
  await page.getByRole('button', { name: t('common.cancel') }).click();
  await page.getByRole('button', { name: /Large bowl/ }).click();
  await capture('snapshot');
  await page.getByTestId('level-row').nth(6).scrollIntoViewIfNeeded();
  await capture('snapshot-bands');
});

defineScreenshots('no snapshots', async ({ page, capture }) => {
  await openApp(page, '/snapshots');
  await capture('snapshots-empty');
  await page.goto('/snapshots/deleted');
  await page.getByRole('heading').first().waitFor();
  await capture('snapshot-missing');
});
