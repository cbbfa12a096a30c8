import { openApp, setControl } from '../support/app';
import { defineScreenshots } from '../support/screenshots';

defineScreenshots('tuner', async ({ page, t, capture }) => {
  await openApp(page, '/tuner', { controls: { signal: 'silence' } });
  await capture('tuner-no-signal');

  await page.getByRole('radio', { name: t('tuner.modes.bass') }).click();
  await page.getByRole('button', { name: t('tuner.strings') }).click();
  await capture('tuner-strings-sheet');

  await page.getByRole('radio', { name: t('tuner.stringCount', { count: 5 }) }).click();
  await setControl(page, 'signal', 'bass');
  await page.getByText(t('tuner.status.inTune')).waitFor();
  await capture('tuner-in-tune');

  await page.getByRole('radio', { name: t('tuner.modes.guitar') }).click();
  await page.getByRole('button', { name: t('tuner.tuning') }).click();
  await capture('tuner-tuning-sheet');

  await page.getByRole('radio', { name: t('tuner.tunings.halfStepDown') }).click();
  await setControl(page, 'signal', 'string');
  await page
    .getByRole('radiogroup', { name: t('tuner.strings') })
    .getByRole('radio')
    .nth(4)
    .click();
  await page.getByText(t('tuner.status.tuneUp')).waitFor();
  await capture('tuner-locked-flat');

  await page.getByRole('button', { name: 'A4' }).click();
  await capture('tuner-reference-pitch-sheet');
});

defineScreenshots('microphone problems', async ({ page, t, capture }) => {
  await openApp(page, '/tuner', { controls: { signal: 'sine', microphone: 'denied' } });
  await capture('microphone-denied');

  await setControl(page, 'microphone', 'failing');
  await page.getByText(t('microphone.failed.title')).waitFor();
  await capture('microphone-failed');
});
