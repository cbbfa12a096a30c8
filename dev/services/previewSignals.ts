import {
  concatenateSignals,
  generateMainsHum,
  generatePartials,
  generatePinkNoise,
  generatePluckedString,
  generateSilence,
  generateSine,
} from '@/testing/signals';

import type { PreviewControls } from '../previewControls';

export type SyntheticSignalName = Exclude<PreviewControls['signal'], 'real'>;

/** Every steady frequency below is a whole number, so a loop of whole seconds has no click. */
const LOOP_SECONDS = 4;

/** A string that is plucked flat and then tuned up to `frequencyHz`. */
function generateStringBeingTuned(sampleRate: number, frequencyHz: number): Float32Array {
  const options = { sampleRate, frequencyHz, durationSeconds: LOOP_SECONDS };
  return concatenateSignals(
    generatePluckedString({ ...options, getOffsetCents: (seconds) => 2 - 40 * Math.exp(-seconds) }),
    generatePluckedString({ ...options, getOffsetCents: () => 2 }),
  );
}

export function generatePreviewSignal(name: SyntheticSignalName, sampleRate: number): Float32Array {
  const options = { sampleRate, durationSeconds: LOOP_SECONDS };
  switch (name) {
    case 'sine':
      return generateSine({ ...options, frequencyHz: 110 });
    case 'string':
      return generateStringBeingTuned(sampleRate, 196);
    case 'bass':
      return generateStringBeingTuned(sampleRate, 55);
    case 'hum':
      return generateMainsHum({ ...options, frequencyHz: 60 });
    case 'bowl':
      return generatePartials({
        ...options,
        partials: [
          { frequencyHz: 210 },
          { frequencyHz: 580, levelDb: -8 },
          { frequencyHz: 1090, levelDb: -20 },
        ],
      });
    case 'noise':
      return generatePinkNoise(options);
    case 'silence':
      return generateSilence(options);
  }
}
