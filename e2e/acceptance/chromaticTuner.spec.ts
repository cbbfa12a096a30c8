import { generateSine } from '@/testing/signals';

import { openApp } from '../support/app';
import {
  createMicrophoneLaunchOptions,
  MICROPHONE_FILE_SAMPLE_RATE,
} from '../support/microphoneFile';
import { expect, test } from '../support/test';

const IN_TUNE_COLOR = 'rgb(74, 222, 128)';

test.use({
  launchOptions: createMicrophoneLaunchOptions(
    generateSine({
      sampleRate: MICROPHONE_FILE_SAMPLE_RATE,
      frequencyHz: 110,
      durationSeconds: 10,
    }),
  ),
});

test('acceptance 3: a 110 Hz sine reads A2, about 0 cents, in green', async ({ page }) => {
  await openApp(page, '/');
  await page.getByRole('button', { name: 'Tuner' }).click();

  const note = page.getByTestId('tuner-note');
  await expect(note).toHaveAccessibleName('A 2, In tune');
  await expect(page.getByLabel(/^Cents: /)).toHaveAccessibleName(/^Cents: [+−]?0\.\d$/);
  await expect(note.getByText('A', { exact: true })).toHaveCSS('color', IN_TUNE_COLOR);
});
