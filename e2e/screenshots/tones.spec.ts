import { createCustomTone } from '@/testing/createCustomTone';

import { openApp } from '../support/app';
import { defineScreenshots } from '../support/screenshots';

const DAY_MS = 86_400_000;

function createUsedRecords() {
  const createdAt = '2027-01-05T18:30:00.000Z';
  return {
    customTones: [createCustomTone()],
    favorites: ['custom-1', 'solfeggio-528', 'chakra-heart', 'dna-layered'].map((toneId) => ({
      id: `favorite-${toneId}`,
      toneId,
      toneKind: toneId === 'custom-1' ? 'custom' : 'preset',
      createdAt,
    })),
    sessions: Array.from({ length: 12 }, (_, index) => {
      const startDate = new Date(Date.now() - (index + 1) * DAY_MS);
      return {
        id: `session-${index}`,
        kind: 'timer',
        status: 'completed',
        startedAt: startDate.toISOString(),
        localDate: startDate.toLocaleDateString('en-CA'),
        plannedMin: 10,
        elapsedSec: 600,
      };
    }),
  };
}

defineScreenshots('home and library on first use', async ({ page, t, capture }) => {
  await openApp(page, '/');
  await capture('home-first-use');

  await page.getByRole('button', { name: t('tools.toneLibrary') }).scrollIntoViewIfNeeded();
  await capture('home-tools');

  await page.getByRole('button', { name: t('tools.toneLibrary') }).click();
  await page.getByRole('button', { name: /528/ }).nth(1).click();
  await page.getByRole('button', { name: /528/ }).first().click();
  await capture('tones-playing');

  await page.getByRole('button', { name: /528/ }).first().click();
  await page.getByRole('button', { name: /528/ }).nth(1).click();
  await page.getByRole('switch').click();
  await capture('tones-no-favorites');

  for (const group of ['dna', 'parasite', 'mosquito', 'custom']) {
    await page.getByRole('radio', { name: t(`tones.groups.${group}`) }).click();
    await capture(`tones-group-${group}`);
  }
});

defineScreenshots('home and library in use', async ({ page, t, capture }) => {
  await openApp(page, '/', { records: createUsedRecords() });
  await capture('home');

  await page.getByRole('button', { name: /528/ }).click();
  await capture('home-playing');

  await page.getByRole('button', { name: t('tools.toneLibrary') }).click();
  await page.getByRole('switch').click();
  await capture('tones-favorites');

  await page.getByRole('button', { name: t('tones.actions.edit', { tone: 'Big bowl' }) }).click();
  await capture('tones-edit-sheet');
});

defineScreenshots('generator', async ({ page, t, capture }) => {
  const readout = page.getByTestId('generator-frequency');
  const frequencyField = page.getByRole('textbox', { name: t('tones.frequencyInput.label') });

  await openApp(page, '/generator');
  await capture('generator-idle');

  await readout.click();
  await frequencyField.fill('25000');
  await frequencyField.press('Enter');
  await capture('generator-frequency-error');

  await frequencyField.fill('432');
  await frequencyField.press('Enter');
  await page.getByRole('button', { name: t('common.play'), exact: true }).click();
  await capture('generator-playing');

  await page.getByRole('radio', { name: t('tones.waveforms.square') }).click();
  await page.getByRole('button', { name: t('tones.save.title') }).click();
  await capture('generator-save-sheet');

  await page.getByRole('textbox', { name: t('tones.name.label') }).fill('Big bowl');
  await page.getByRole('button', { name: t('common.save'), exact: true }).click();
  await capture('generator-saved');

  await page.getByRole('radio', { name: t('tones.waveforms.triangle') }).click();
  await readout.click();
  await frequencyField.fill('17999.95');
  await frequencyField.press('Enter');
  await readout.scrollIntoViewIfNeeded();
  await capture('generator-high-pitch');
});
