import { mkdtempSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { WaveFile } from 'wavefile';

import { LAUNCH_OPTIONS } from './environment';

export const MICROPHONE_FILE_SAMPLE_RATE = 48_000;

/** Writes `signal` to a WAV file, and returns launch options that loop it into the microphone. */
export function createMicrophoneLaunchOptions(signal: Float32Array) {
  const waveFile = new WaveFile();
  waveFile.fromScratch(
    1,
    MICROPHONE_FILE_SAMPLE_RATE,
    '16',
    Int16Array.from(signal, (sample) => sample * 0x7fff),
  );
  const filePath = path.join(mkdtempSync(path.join(tmpdir(), 'antinode-microphone-')), 'input.wav');
  writeFileSync(filePath, waveFile.toBuffer());
  return {
    ...LAUNCH_OPTIONS,
    args: [...LAUNCH_OPTIONS.args, `--use-file-for-fake-audio-capture=${filePath}`],
  };
}
