import { openApp, setControl } from '../support/app';
import { expect, test } from '../support/test';

const measureOutput = (page) => page.evaluate(() => window.measureAudioOutput());

async function measurePeak(page) {
  const { left, right } = await measureOutput(page);
  return Math.max(left.peak, right.peak);
}

test('acceptance 7: Alpha needs headphones, and then beats at 10 Hz', async ({ page }) => {
  await openApp(page, '/binaural', { controls: { headphones: 'unplugged' } });
  await page.getByRole('radio', { name: 'Alpha' }).click();
  await page.getByRole('button', { name: 'Play' }).click();

  await expect(page.getByText('Connect headphones')).toBeVisible();
  expect(await measurePeak(page)).toBe(0);

  await setControl(page, 'headphones', 'plugged');
  await page.getByRole('button', { name: 'Play' }).click();

  await expect
    .poll(() => measureOutput(page))
    .toEqual({
      left: { frequencyHz: expect.closeTo(200, 2), peak: expect.closeTo(0.32, 2) },
      right: { frequencyHz: expect.closeTo(210, 2), peak: expect.closeTo(0.32, 2) },
    });
});

test('unplugging the headphones silences the beat until Resume', async ({ page }) => {
  await openApp(page, '/binaural', { controls: { headphones: 'plugged' } });
  await page.getByRole('button', { name: 'Play' }).click();
  await expect.poll(() => measurePeak(page)).toBeGreaterThan(0.3);

  await setControl(page, 'headphones', 'unplugged');
  await expect.poll(() => measurePeak(page)).toBe(0);
  await setControl(page, 'headphones', 'plugged');
  await page.getByRole('button', { name: 'Resume' }).click();

  await expect.poll(() => measurePeak(page)).toBeGreaterThan(0.3);
});

test('a call pauses the resequencer', async ({ page }) => {
  await openApp(page, '/resequencer');
  await page.getByRole('button', { name: 'Play' }).click();
  await expect.poll(() => measurePeak(page)).toBeGreaterThan(0.2);

  await setControl(page, 'call', 'ringing');

  await expect(page.getByRole('button', { name: 'Resume' })).toBeVisible();
  await expect.poll(() => measurePeak(page)).toBe(0);
});

test('acceptance 8: a completed 1-minute session starts the streak', async ({ page }) => {
  await page.clock.install({ time: new Date(2027, 0, 11, 12) });
  await openApp(page, '/streak');
  await expect(page.getByRole('img', { name: '0 days in a row' })).toBeVisible();

  await page.getByRole('button', { name: 'Start a session' }).click();
  await page.getByRole('button', { name: 'Length: 10 min' }).click();
  await page.getByRole('radio', { name: '5', exact: true }).click();
  for (let step = 0; step < 4; step++) {
    await page.getByRole('button', { name: 'Decrease Length' }).click();
  }
  await page.getByRole('button', { name: 'Close' }).click();
  await expect(page.getByRole('timer')).toHaveText('01:00');
  await page.getByRole('button', { name: 'Start', exact: true }).click();
  await page.clock.fastForward('01:00');

  await expect.poll(() => measurePeak(page), { message: 'the chime sounds' }).toBeGreaterThan(0.01);
  await page.getByRole('button', { name: 'Done' }).click();
  await page.goBack();

  await expect(page.getByRole('img', { name: '1 day in a row' })).toBeVisible();
  await expect(page.getByRole('img', { name: 'Today: 1 session' })).toBeVisible();
});
