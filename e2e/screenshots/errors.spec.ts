import { openApp } from '../support/app';
import { defineScreenshots } from '../support/screenshots';

defineScreenshots('not found', async ({ page, capture }) => {
  await openApp(page, '/no-such-route');
  await capture('not-found');
});
