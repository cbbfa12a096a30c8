import type { Page } from '@playwright/test';

import { openSignedIn, SAMPLE_LOGINS } from '../support/community';
import { expect, test } from '../support/test';

import { createRecords } from './createRecords';
import { installRenderTimer, measureRenderTimeMs } from './renderTimer';
import { HOME_CHILDREN } from './screenTree';
import type { ScreenNode } from './screenTree';

const ROUND_COUNT = Number(process.env.TIMING_ROUND_COUNT ?? 3);
const DATA_SETS = {
  small: { toneCount: 5, snapshotCount: 5, entryCount: 5 },
  large: { toneCount: 500, snapshotCount: 2000, entryCount: 3000 },
};

type RecordDuration = (route: string, durationMs: number) => void;

/** Opens `node` from its parent, opens its descendants, and returns to the parent. */
async function measureScreen(page: Page, node: ScreenNode, recordDuration: RecordDuration) {
  const { route, controlName, optionName, children = [] } = node;
  const locatorOptions = { name: controlName, exact: true };
  if (optionName) await page.getByRole('radio', { name: optionName }).click();
  await page
    .getByRole('button', locatorOptions)
    .or(page.getByRole('tab', locatorOptions))
    .filter({ visible: true })
    .first()
    .click();
  recordDuration(route, await measureRenderTimeMs(page));
  expect(new URL(page.url()).pathname).toBe(route);

  for (const child of children) await measureScreen(page, child, recordDuration);
  await page.goBack();
}

for (const [dataSetName, recordCounts] of Object.entries(DATA_SETS)) {
  test(`opens every screen on ${dataSetName} data`, async ({ page, context }) => {
    const controls = { api: 'fake', signal: 'silence' } as const;
    const fastestMsByRoute: Record<string, number> = {};
    const recordDuration: RecordDuration = (route, durationMs) => {
      fastestMsByRoute[route] = Math.round(
        Math.min(fastestMsByRoute[route] ?? Infinity, durationMs),
      );
    };

    // Pages share localStorage. Seeding in another page keeps its script out of the launch time.
    const seedPage = await context.newPage();
    const records = createRecords(recordCounts);
    await openSignedIn(seedPage, '/', SAMPLE_LOGINS.admin, { controls, records });
    await seedPage.close();

    await installRenderTimer(page);
    for (let round = 0; round < ROUND_COUNT; round += 1) {
      await openSignedIn(page, '/', SAMPLE_LOGINS.admin, { controls });
      recordDuration('/ (launch)', await measureRenderTimeMs(page));
      for (const node of HOME_CHILDREN) await measureScreen(page, node, recordDuration);
    }
    console.table(fastestMsByRoute);
  });
}
