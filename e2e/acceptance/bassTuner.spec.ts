import { applyPhoneMicrophone, generatePluckedString } from '@/testing/signals';

import { openApp } from '../support/app';
import {
  createMicrophoneLaunchOptions,
  MICROPHONE_FILE_SAMPLE_RATE,
} from '../support/microphoneFile';
import { expect, test } from '../support/test';

const lowBString = generatePluckedString({
  sampleRate: MICROPHONE_FILE_SAMPLE_RATE,
  frequencyHz: 30.868,
  durationSeconds: 4,
});

test.use({
  launchOptions: createMicrophoneLaunchOptions(
    applyPhoneMicrophone(lowBString, MICROPHONE_FILE_SAMPLE_RATE),
  ),
});

test.beforeEach(async ({ page }) => {
  await openApp(page, '/tuner');
  await page.getByRole('radio', { name: 'Bass' }).click();
  await page.getByRole('button', { name: 'Strings: 4' }).click();
  await page.getByRole('radio', { name: '6 strings' }).click();
});

test('acceptance 4: six bass strings are B0, E1, A1, D2, G2 and C3', async ({ page }) => {
  const strings = page.getByRole('radiogroup', { name: 'Strings' }).getByRole('radio');
  await expect(strings).toHaveText([/^B0/, /^E1/, /^A1/, /^D2/, /^G2/, /^C3/]);
});

test('a low B through a phone microphone earns its tick', async ({ page }) => {
  await expect(page.getByRole('radio', { name: 'B 0, tuned' })).toBeVisible();
});
