import { rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { WaveFile } from 'wavefile';

import {
  concatenateSignals,
  generateHarmonicTone,
  generatePartials,
  generatePinkNoise,
  generateSine,
  mixSignals,
} from '@/testing/signals';

import { openApp, setControl } from '../support/app';
import { LAUNCH_OPTIONS } from '../support/environment';
import { defineScreenshots } from '../support/screenshots';
import { test } from '../support/test';

const sampleRate = 48000;
const SCENE_PATH = path.join(tmpdir(), `antinode-room-${process.pid}.wav`);
const SCENE_PLAY_MS = 19_000;

/** A room with hum, in which someone sings a low note and a glide, and then strikes a bowl. */
function generateScene() {
  const getVibratoCents = (seconds) => 25 * Math.sin(2 * Math.PI * 0.9 * seconds);
  const voice = { sampleRate, durationSeconds: 5, levelDbfs: -24 };
  const getGlideCents = (seconds) =>
    1300 * (1 - Math.exp(-seconds / 1.8)) + getVibratoCents(seconds);
  const partials = [210.4, 581.2, 1092, 1730].map((frequencyHz, index) => ({
    frequencyHz,
    levelDb: -7 * index,
    decayDbPerSecond: 0.4 + 0.3 * index,
  }));
  const room = { sampleRate, durationSeconds: 40 };
  return mixSignals(
    concatenateSignals(
      generateHarmonicTone({ ...voice, frequencyHz: 131, getOffsetCents: getVibratoCents }),
      generateHarmonicTone({ ...voice, frequencyHz: 165, getOffsetCents: getGlideCents }),
      generatePartials({ sampleRate, durationSeconds: 30, levelDbfs: -26, partials }),
    ),
    generateSine({ ...room, frequencyHz: 60, levelDbfs: -48 }),
    generatePinkNoise({ ...room, levelDbfs: -48 }),
  );
}

test.use({
  launchOptions: {
    ...LAUNCH_OPTIONS,
    args: [...LAUNCH_OPTIONS.args, `--use-file-for-fake-audio-capture=${SCENE_PATH}`],
  },
  permissions: ['microphone'],
});

test.beforeAll(() => {
  const wav = new WaveFile();
  wav.fromScratch(1, sampleRate, '32f', generateScene());
  wav.toBitDepth('16');
  writeFileSync(SCENE_PATH, wav.toBuffer());
});

test.afterAll(() => rmSync(SCENE_PATH));

defineScreenshots('analyzer', async ({ page, t, capture }) => {
  await openApp(page, '/analyzer', { controls: { signal: 'silence' } });
  await capture('analyzer-no-signal');
  await setControl(page, 'signal', 'noise');
  await page.getByText(t('analyzer.noTone')).waitFor();
  await capture('analyzer-noise');
  await setControl(page, 'signal', 'real');
  await page.waitForTimeout(SCENE_PLAY_MS);
  await capture('analyzer');
  await page.getByRole('button', { name: t('analyzer.hold') }).click();
  await capture('analyzer-held');
  await setControl(page, 'microphone', 'failing');
  await page.getByText(t('microphone.failed.title')).waitFor();
  await capture('analyzer-failed');
});

defineScreenshots('spectrum', async ({ page, t, capture }) => {
  await openApp(page, '/spectrum', { controls: { signal: 'silence' } });
  await capture('spectrum-no-signal');
  await setControl(page, 'signal', 'real');
  await page.waitForTimeout(5000);
  await capture('spectrum');
  await page.getByRole('button', { name: t('spectrum.takeSnapshot'), exact: true }).click();
  await capture('spectrum-saved');
  await page.getByText(t('spectrum.snapshotSaved')).waitFor({ state: 'hidden' });
  await setControl(page, 'microphone', 'denied');
  await page.getByText(t('microphone.denied.title')).waitFor();
  await capture('spectrum-denied');
});

defineScreenshots('waterfall', async ({ page, t, capture }) => {
  await openApp(page, '/waterfall', { controls: { signal: 'silence' } });
  await capture('waterfall-no-signal');
  await setControl(page, 'signal', 'real');
  await page.waitForTimeout(SCENE_PLAY_MS);
  await capture('waterfall');
  await page.getByRole('button', { name: t('common.pause') }).click();
  await page
    .getByTestId('heatmap')
    .click({ position: { x: page.viewportSize().width * 0.16, y: 120 } });
  await capture('waterfall-paused-cursor');
});

defineScreenshots('waiting for the microphone', async ({ page, capture }) => {
  await page.addInitScript(() => {
    navigator.mediaDevices.getUserMedia = () => new Promise(() => {});
  });
  for (const name of ['analyzer', 'spectrum', 'waterfall']) {
    await openApp(page, `/${name}`);
    await capture(`${name}-waiting`);
  }
});
