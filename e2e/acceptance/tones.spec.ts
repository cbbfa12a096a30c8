import { createCustomTone } from '@/testing/createCustomTone';

import { openApp } from '../support/app';
import { recordOutputEnvelope } from '../support/outputEnvelope';
import { expect, test } from '../support/test';

/** The default volume of 40% of the default maximum of 80%. */
const DEFAULT_PEAK = 0.32;

async function expectOutputFrequency(page, frequencyHz) {
  await expect
    .poll(() => page.evaluate(() => window.measureAudioOutput().left.frequencyHz))
    .toBeCloseTo(frequencyHz, 0);
}

test('acceptance 1: the slider reaches 20 and 20,000 Hz and the tone glides with no gap', async ({
  page,
}) => {
  const takePeaks = await recordOutputEnvelope(page);
  await openApp(page, '/generator');
  const readout = page.getByTestId('generator-frequency');
  const slider = page.getByRole('slider', { name: 'Frequency' });
  await slider.hover();
  const { x, y, width, height } = await slider.boundingBox();

  await page.mouse.down();
  await expect(readout).toHaveText('632.0 Hz');
  await expectOutputFrequency(page, 632);
  await expect.poll(async () => (await takePeaks())[0]).toBeCloseTo(DEFAULT_PEAK);

  await page.mouse.move(x + 1, y + height / 2, { steps: 30 });
  await expect(readout).toHaveText('20 Hz');
  await expectOutputFrequency(page, 20);

  await page.mouse.move(x + width - 1, y + height / 2, { steps: 60 });
  await page.mouse.up();
  await expect(readout).toHaveText('20,000 Hz');
  await expectOutputFrequency(page, 20_000);

  const peaks = await takePeaks();
  expect(peaks.length).toBeGreaterThan(10);
  expect(Math.min(...peaks)).toBeGreaterThan(0.9 * DEFAULT_PEAK);

  await page.getByRole('button', { name: 'Stop' }).click();
  await expect.poll(async () => Math.min(...(await takePeaks()))).toBe(0);
});

test('acceptance 2: a starred 528 Hz is the only favorite, and it is on Home', async ({ page }) => {
  await openApp(page, '/tones');
  await page.getByRole('button', { name: 'Add Solfeggio Mi, 528 Hz to favorites' }).click();
  await page.getByRole('switch', { name: 'Favorites only' }).click();
  await expect(page.getByTestId('tone-list').getByRole('button', { name: /^Play/ })).toHaveText([
    /528\sHz/,
  ]);

  await page.getByRole('tab', { name: 'Home' }).click();
  const homeFavorites = page.getByTestId('home-favorites').getByRole('button');
  await expect(homeFavorites).toHaveText([/528\sHz/]);
  await homeFavorites.click();
  await expectOutputFrequency(page, 528);
});

test('a held fine button repeats, and its frequency survives a reload', async ({ page }) => {
  await openApp(page, '/generator');
  const readout = page.getByTestId('generator-frequency');
  await page.getByRole('button', { name: 'Raise by 1 Hz' }).hover();
  await page.mouse.down();
  await expect.poll(async () => parseFloat(await readout.textContent())).toBeGreaterThan(444);
  await page.mouse.up();
  const textAfterRelease = await page
    .getByRole('slider', { name: 'Frequency' })
    .getAttribute('aria-valuetext');

  await page.reload();
  await expect(readout).toHaveText(`${parseFloat(textAfterRelease)}.0 Hz`);
  expect(parseFloat(textAfterRelease)).toBeGreaterThan(444);
});

test('a tone name without spaces wraps inside the screen', async ({ page }) => {
  const name = 'W'.repeat(40);
  await openApp(page, '/tones', { records: { customTones: [createCustomTone({ name })] } });
  await expect(page.getByText(name)).toBeInViewport({ ratio: 1 });
});
