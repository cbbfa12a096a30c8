import { test as base, expect } from '@playwright/test';

/** Playwright's `test`, which also fails on any uncaught error in the page. */
export const test = base.extend({
  page: async ({ page }, runTest) => {
    const pageErrors: Error[] = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    await runTest(page);
    expect(pageErrors).toEqual([]);
  },
});

export { expect };
