import { FRAME_SIZE } from './frame';
import { computeAcPower, convertDbToPower, convertPowerToDb, SILENCE_THRESHOLD_DBFS } from './level';
import { createCandidate } from './pitch/autocorrelation';
import { findBestCandidate } from './pitch/candidateSearch';
import { fitFirstPartial } from './pitch/partialFit';
import { createPartials, selectPartials } from './pitch/partials';
import { createPeakFinder } from './pitch/peakFinder';
import { createSpectrogram } from './pitch/spectrogram';

export interface PitchReading {
  /** Frequency of the note's first partial, whether or not that partial is audible. */
  frequencyHz: number;
  /** Normalized autocorrelation at the note's period: 1 if every partial belongs to the note. */
  clarity: number;
  /** RMS level of the frame. */
  levelDbfs: number;
}

export interface PitchDetector {
  /** Takes consecutive frames of `FRAME_SIZE` samples. Returns null if no note is sounding. */
  processFrame(frame: Float32Array): PitchReading | null;
}

const MIN_CLARITY = 0.7;
const MIN_SIGNAL_TO_NOISE = 100;

export function createPitchDetector({ sampleRate }: { sampleRate: number }): PitchDetector {
  const spectrogram = createSpectrogram(sampleRate);
  const { power, binWidthHz } = spectrogram;
  const peakFinder = createPeakFinder(power.length, binWidthHz);
  const partials = createPartials(power.length);
  const best = createCandidate();
  const estimate = { frequencyHz: 0, variance: 0 };
  return {
    processFrame(frame) {
      const framePower = computeAcPower(frame);
      if (frame.length !== FRAME_SIZE || Number.isNaN(framePower)) return null;
      spectrogram.appendFrame(frame);
      if (framePower < convertDbToPower(SILENCE_THRESHOLD_DBFS)) return null;
      selectPartials(peakFinder.findPeaks(power), null, binWidthHz, partials);
      findBestCandidate(partials, best);
      if (best.correlation < MIN_CLARITY || best.signalToNoise < MIN_SIGNAL_TO_NOISE) return null;
      fitFirstPartial(partials, best.frequencyHz, spectrogram.measureFrequency, estimate);
      return {
        frequencyHz: estimate.frequencyHz,
        clarity: best.correlation,
        levelDbfs: convertPowerToDb(framePower),
      };
    },
  };
}
