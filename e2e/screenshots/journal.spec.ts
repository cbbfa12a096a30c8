import { createEntry, createSession } from '@/testing/createPracticeRecords';

import { openApp, setControl } from '../support/app';
import { defineScreenshots } from '../support/screenshots';

const sessions = [
  createSession('2027-01-09', { plannedMin: 45, toneId: 'solfeggio-528' }),
  createSession('2027-01-06', { kind: 'breathing', plannedMin: 2 }),
];
const journalEntries = [
  createEntry({
    id: 'bath',
    createdAt: '2027-01-09T19:40:00.000Z',
    body: 'Six people came. The large bowl rang for almost a minute, and nobody moved until it had faded.\n\nNext time I will start lower and leave more silence between the strikes.',
    mood: 5,
    toneId: 'solfeggio-528',
    sessionId: sessions[0].id,
  }),
  createEntry({
    id: 'rehearsal',
    createdAt: '2027-01-06T08:15:00.000Z',
    title: 'Before the rehearsal',
    body: 'Six cycles of box breathing. My hands were steadier.',
    mood: 4,
    sessionId: sessions[1].id,
  }),
  createEntry({
    id: 'restless',
    createdAt: '2026-12-28T22:05:00.000Z',
    title: 'Restless, with the neighbours moving furniture upstairs all evening',
    body: 'Could not settle. The small bowl helped a little.',
    mood: 2,
    toneId: 'deleted',
  }),
  createEntry({ id: 'untitled', createdAt: '2026-12-20T07:00:00.000Z', title: '', mood: 3 }),
];

defineScreenshots('journal', async ({ page, t, capture }) => {
  await openApp(page, '/journal', { records: { journalEntries, sessions } });
  await capture('journal');
  await page.getByRole('searchbox').fill('SILENCE');
  await capture('journal-search');
  await page.getByRole('searchbox').fill('gong');
  await capture('journal-search-empty');
  await page.getByRole('button', { name: t('journal.search.clear') }).click();

  await page.getByRole('button', { name: /^Evening bath/ }).click();
  await capture('journal-entry');
  for (const link of ['tone', 'session']) {
    await page
      .getByRole('button', { name: new RegExp(`^${t(`journal.fields.${link}`)}:`) })
      .click();
    await capture(`journal-${link}-sheet`);
    await page.getByRole('button', { name: t('common.close') }).click();
  }
  await page
    .getByLabel(t('journal.fields.body'), { exact: true })
    .fill('A long paste. '.repeat(1500));
  await capture('journal-entry-too-long');

  await page.goto('/journal');
  await page.getByText(t('journal.draft.label')).waitFor();
  await capture('journal-draft');
  await page.getByText(t('journal.draft.label')).click();
  await capture('journal-entry-restored');
});

defineScreenshots('empty journal', async ({ page, t, capture }) => {
  await openApp(page, '/journal');
  await capture('journal-empty');
  await page.getByRole('button', { name: t('journal.empty.action') }).click();
  await capture('journal-entry-new');

  await setControl(page, 'storage', 'full');
  await page.getByLabel(t('journal.fields.title'), { exact: true }).fill('Evening bath');
  await page.getByRole('button', { name: t('common.save'), exact: true }).click();
  await capture('journal-entry-save-failed');

  await page.goto('/journal-entry?id=deleted');
  await page.getByText(t('journal.missing.title')).waitFor();
  await capture('journal-entry-missing');
});
