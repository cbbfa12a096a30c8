import { estimatePitchFromSpacing, findHarmonicNumber, isHarmonicSeries } from './harmonicSeries';
import { findLowestMode, isSamePartial } from './lowestMode';
import { MIN_PEAK_HZ, type SpectralPeak } from './spectralPeaks';

/** A bowl's strike can resemble a note for fewer frames than this. */
const ESTABLISHED_FRAME_COUNT = 5;

export interface FrameAnalysis {
  /** Every tone, in ascending frequency. */
  peaks: SpectralPeak[];
  /** At least one tone, loudest first. */
  loudestPeaks: SpectralPeak[];
  /** The pitch detector's reading. */
  pitchHz: number | null;
  /** Until the longest window is full, the lowest partial is missing from `peaks` or displaced. */
  isWindowFull: boolean;
}

export interface FundamentalFinder {
  /** The level of the result is that of the peak which it was measured from. */
  findFundamental(analysis: FrameAnalysis): SpectralPeak | null;
  clear(): void;
}

/** Chooses the frequency that a listener would name: a note's pitch, or else its lowest mode. */
export function createFundamentalFinder(): FundamentalFinder {
  let previousNoteHz: number | null = null;
  let noteFrameCount = 0;
  let previousModeHz: number | null = null;

  function findNoteHz({
    peaks,
    loudestPeaks,
    pitchHz,
    isWindowFull,
  }: FrameAnalysis): number | null {
    const [loudest, secondLoudest] = loudestPeaks;
    if (pitchHz !== null) {
      // A decaying note keeps its pitch while its harmonics sink into the noise.
      const isSameNote = previousNoteHz !== null && isSamePartial(pitchHz, previousNoteHz);
      const isEstablished = isSameNote && noteFrameCount >= ESTABLISHED_FRAME_COUNT;
      if (isEstablished && findHarmonicNumber(loudest.frequencyHz, pitchHz) !== null)
        return pitchHz;
      if (isHarmonicSeries(peaks, loudest, pitchHz)) return pitchHz;
    }
    // The detector is made for tuning: it ignores background hum and has a narrower range.
    if (!isWindowFull || !secondLoudest) return null;
    const spacingHz = estimatePitchFromSpacing(loudest, secondLoudest);
    return spacingHz >= MIN_PEAK_HZ && isHarmonicSeries(peaks, loudest, spacingHz)
      ? spacingHz
      : null;
  }

  return {
    findFundamental(analysis) {
      const [loudest] = analysis.loudestPeaks;
      previousNoteHz = findNoteHz(analysis);
      noteFrameCount = previousNoteHz === null ? 0 : noteFrameCount + 1;
      if (previousNoteHz !== null) return { ...loudest, frequencyHz: previousNoteHz };
      if (!analysis.isWindowFull) return null;
      const mode = findLowestMode(analysis.peaks, loudest, previousModeHz);
      previousModeHz = mode.frequencyHz;
      return mode;
    },
    clear() {
      noteFrameCount = 0;
      previousModeHz = null;
    },
  };
}
