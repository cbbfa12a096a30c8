import type { Locator, Page } from '@playwright/test';

import { computePercentages } from '@/src/dsp/spectrum/bands';
import { createSnapshot } from '@/testing/createSnapshot';

const NEWEST_TIME_MS = Date.parse('2027-01-05T18:30:00.000Z');
const INTERVAL_MS = 7.3 * 3_600_000;

/** Creates one snapshot per label, newest first, each with a different spectrum. */
export function createSnapshots(labels: string[]) {
  return labels.map((label, index) => {
    const peakBand = (4 + 3 * index) % 8;
    const bandsDb = Array.from(
      { length: 12 },
      (_, band) => 78 - 7 * Math.abs(band - peakBand) - ((band * 5) % 7),
    );
    return createSnapshot({
      id: `snapshot-${index}`,
      takenAt: new Date(NEWEST_TIME_MS - index * INTERVAL_MS).toISOString(),
      label,
      bandsDb,
      bandsPct: computePercentages(bandsDb.map((levelDb) => 10 ** (levelDb / 10))),
      peakHz: 26.2 * 1000 ** (peakBand / 12),
    });
  });
}

export async function swipeLeft(page: Page, row: Locator) {
  const { x, y, width, height } = await row.boundingBox();
  await page.mouse.move(x + width - 20, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width - 160, y + height / 2, { steps: 10 });
  await page.mouse.up();
}
