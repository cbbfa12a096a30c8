import { openApp, setControl } from '../support/app';
import { defineScreenshots } from '../support/screenshots';

/** Returns the stored records of a 45-minute session with `remainingSec` left. */
function createSessionRecords(remainingSec: number) {
  const durationSec = 2700;
  const deadlineMs = Date.now() + remainingSec * 1000;
  const startedAt = new Date(deadlineMs - durationSec * 1000).toISOString();
  const session = {
    id: 'evening',
    kind: 'timer',
    status: 'running',
    startedAt,
    localDate: startedAt.slice(0, 10),
    durationSec,
    deadlineMs,
    remainingMs: durationSec * 1000,
    sound: { kind: 'binaural', band: 'theta' },
    bellIntervalMin: 10,
    fadeOutSec: 30,
  };
  return { currentSession: [{ session }] };
}

function getCell(page, label: string) {
  return page.getByRole('button', { name: `${label}:` });
}

defineScreenshots('timer setup', async ({ page, t, capture }) => {
  await openApp(page, '/session');
  await capture('session-setup');

  await getCell(page, t('session.length')).click();
  await page.getByRole('radio', { name: '180', exact: true }).click();
  await capture('session-length-sheet');
  await page.getByRole('button', { name: t('common.close') }).click();

  await getCell(page, t('session.bell.label')).click();
  await capture('session-bell-sheet');
  await page.getByRole('radio', { name: t('session.bell.every', { value: 30 }) }).click();

  await getCell(page, t('session.fade.label')).click();
  await capture('session-fade-sheet');
  await page.getByRole('radio', { name: t('session.seconds', { value: 30 }) }).click();

  await getCell(page, t('session.sound')).click();
  await capture('session-sound-sheet');
  await page.getByRole('radio', { name: t('binaural.bands.theta.name') }).click();
  await page.getByRole('button', { name: t('common.start') }).click();
  await capture('session-needs-headphones');
});

defineScreenshots('running timer', async ({ page, t, capture }) => {
  await openApp(page, '/session', {
    controls: { headphones: 'plugged' },
    records: createSessionRecords(1670),
  });
  await capture('session-running');

  await page.goto('/tones');
  await page.getByTestId('now-playing').waitFor();
  await capture('now-playing-session');

  await page.getByRole('button', { name: t('common.pause') }).click();
  await page.getByTestId('now-playing').getByRole('link').click();
  await capture('session-paused');

  await page.getByRole('button', { name: t('session.end.action') }).click();
  await capture('session-end-confirmation');
});

defineScreenshots('completed timer', async ({ page, t, capture }) => {
  await openApp(page, '/tones', { records: createSessionRecords(-60) });
  await capture('now-playing-completed');

  await page.getByText(t('session.summary.open')).click();
  await capture('session-summary');

  await page.getByRole('button', { name: t('session.summary.write') }).click();
  await capture('session-journal-entry');
});

defineScreenshots('binaural', async ({ page, t, capture }) => {
  await openApp(page, '/binaural');
  await page.getByRole('button', { name: t('common.play') }).click();
  await capture('binaural-needs-headphones');

  await setControl(page, 'headphones', 'plugged');
  await page.getByRole('button', { name: t('common.play') }).click();
  await capture('binaural-playing');

  await getCell(page, t('binaural.carrier')).click();
  await capture('binaural-carrier-sheet');
  await page.getByRole('button', { name: t('common.close') }).click();

  await page.getByRole('radio', { name: t('binaural.bands.gamma.name') }).click();
  await setControl(page, 'headphones', 'unplugged');
  await capture('binaural-unplugged');
});

defineScreenshots('resequencer', async ({ page, t, capture }) => {
  await openApp(page, '/resequencer');
  await capture('resequencer-first-use');

  await page.getByRole('button', { name: t('resequencer.about.title') }).click();
  await capture('resequencer-about-sheet');
  await page.getByRole('button', { name: t('common.close') }).click();

  await getCell(page, t('playback.volume')).click();
  await capture('volume-sheet');
  await page.getByRole('button', { name: t('common.close') }).click();

  await getCell(page, t('resequencer.personal.label')).click();
  await page.getByRole('textbox').fill('5');
  await page.getByRole('button', { name: t('common.done') }).click();
  await capture('resequencer-personal-error');

  await page.getByRole('textbox').fill('136,1');
  await page.getByRole('button', { name: t('common.done') }).click();
  await page.getByRole('button', { name: t('common.play') }).click();
  await capture('resequencer-playing');
});

defineScreenshots('now playing', async ({ page, t, capture }) => {
  await openApp(page, '/tones');
  await page.getByText(t('tones.presets.solfeggio-528.name')).click();
  await capture('now-playing-tone');

  await setControl(page, 'call', 'ringing');
  await capture('now-playing-paused');

  await page.getByRole('button', { name: t('common.resume') }).click();
  await capture('now-playing-output-failed');
});
