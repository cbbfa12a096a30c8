import moment from 'moment';

import { answerDialog, openApp, setControl } from '../support/app';
import { createSnapshots, swipeLeft } from '../support/snapshots';
import { expect, test } from '../support/test';

/** Everything that the page has stored, by kind of storage. */
async function readBrowserStorage() {
  const files = [];
  for await (const name of (await navigator.storage.getDirectory()).keys()) files.push(name);
  return {
    files,
    databases: await indexedDB.databases(),
    caches: await caches.keys(),
    entries: { ...localStorage },
  };
}

test('acceptance 5: a denied microphone shows an explanation and a link to settings', async ({
  page,
}) => {
  await openApp(page, '/spectrum', { controls: { microphone: 'denied', signal: 'hum' } });
  await expect(page.getByText(/needs the microphone to measure sound/)).toBeVisible();

  // The preview's settings grant the permission.
  await page.getByRole('button', { name: 'Open settings' }).click();

  await expect(page.getByLabel('Peak Hz: 60.0')).toBeVisible();
});

test('acceptance 6: a snapshot is listed with its time and 12 bands, and no audio is stored or sent', async ({
  page,
}) => {
  const takenAt = moment('2027-03-14T15:09:00');
  await page.clock.setSystemTime(takenAt.toDate());
  await openApp(page, '/spectrum', { controls: { signal: 'silence' } });
  await expect(page.getByText('No sound yet')).toBeVisible();
  const storageBefore = await page.evaluate(readBrowserStorage);
  const requestUrls = [];
  page.on('request', (request) => requestUrls.push(request.url()));
  page.on('websocket', (socket) => requestUrls.push(socket.url()));

  await setControl(page, 'signal', 'bowl');
  await expect(page.getByLabel('Peak Hz: 210.0')).toBeVisible();
  await page.clock.setSystemTime(takenAt.toDate());
  await page.getByRole('button', { name: 'Snapshot', exact: true }).click();
  await expect(page.getByText('Snapshot saved')).toBeVisible();
  await page.getByRole('button', { name: 'Snapshots' }).click();

  await expect(page.getByRole('heading', { name: 'Mar 14, 2027' })).toBeVisible();
  await page.getByRole('button', { name: /3:09 PM · 210\.0/ }).click();
  await expect(page.getByLabel(/about \d+ decibels$/)).toHaveCount(12);

  const { entries, ...otherStorage } = await page.evaluate(readBrowserStorage);
  const changedTexts = Object.keys(entries)
    .filter((key) => entries[key] !== storageBefore.entries[key])
    .map((key) => entries[key]);
  const twelveNumbers = Array(12).fill(expect.any(Number));
  expect(otherStorage).toEqual({ files: [], databases: [], caches: [] });
  expect(changedTexts.map((text) => JSON.parse(text).record)).toEqual([
    {
      id: expect.any(String),
      takenAt: expect.any(String),
      bandsDb: twelveNumbers,
      bandsPct: twelveNumbers,
      peakHz: expect.closeTo(210, 0),
      label: '',
      note: '',
    },
  ]);
  expect(requestUrls).toEqual([]);
});

test('a swipe deletes a snapshot only after confirmation', async ({ page }) => {
  await openApp(page, '/snapshots', {
    records: { snapshots: createSnapshots(['Bowl', 'Fridge']) },
  });
  const bowl = page.getByRole('button', { name: /Bowl/ });
  const fridge = page.getByRole('button', { name: /Fridge/ });
  const closedX = (await bowl.boundingBox()).x;

  await swipeLeft(page, bowl);
  await answerDialog(page, 'Cancel');
  await expect.poll(async () => (await bowl.boundingBox()).x).toBe(closedX);

  await swipeLeft(page, bowl);
  await answerDialog(page, 'Delete');
  await expect(bowl).toBeHidden();
  await expect.poll(async () => (await fridge.boundingBox()).x).toBe(closedX);
});

/** Scrolls by `step` on every animation frame. Returns the tallest empty strip of the viewport. */
async function measureTallestGap(list, { step, frameCount }) {
  let tallestGap = 0;
  for (let frame = 0; frame < frameCount; frame++) {
    list.scrollTop += step;
    await new Promise(requestAnimationFrame);
    const viewport = list.getBoundingClientRect();
    const boxes = [...list.querySelectorAll('[role=button], [role=heading]')]
      .map((element) => element.getBoundingClientRect())
      .filter(({ top, bottom }) => bottom > viewport.top && top < viewport.bottom)
      .sort((first, second) => first.top - second.top);
    let coveredTo = viewport.top;
    for (const { top, bottom } of [...boxes, { top: viewport.bottom, bottom: viewport.bottom }]) {
      tallestGap = Math.max(tallestGap, top - coveredTo);
      coveredTo = Math.max(coveredTo, bottom);
    }
  }
  return tallestGap;
}

test('a list of 2,000 snapshots scrolls without blank rows', async ({ page }) => {
  const labels = Array.from({ length: 2000 }, (_, index) => `Room ${index + 1}`);
  await openApp(page, '/snapshots', { records: { snapshots: createSnapshots(labels) } });
  const list = page.getByTestId('snapshot-list');
  const rowHeight = (await page.getByRole('button', { name: /Room 1\b/ }).boundingBox()).height;

  // 100 points per frame is a hard fling, 6,000 points a second at 60 frames a second.
  const tallestGap = await list.evaluate(measureTallestGap, { step: 100, frameCount: 200 });

  expect(await list.evaluate((element) => element.scrollTop)).toBeGreaterThan(15_000);
  expect(tallestGap).toBeLessThan(rowHeight);
  await expect(async () => {
    await list.evaluate((element) => (element.scrollTop = element.scrollHeight));
    await expect(page.getByText('Room 2000')).toBeInViewport({ timeout: 1000 });
  }).toPass({ timeout: 20_000 });
});
