import { createFrequencySmoother } from './analyzer/frequencySmoother';
import { estimatePitchFromSpacing, isHarmonicSeries } from './analyzer/harmonicSeries';
import { selectLoudestPeaks } from './analyzer/loudestPeaks';
import { findLowestMode, isSamePartial } from './analyzer/lowestMode';
import { createSpectralPeakFinder, MIN_PEAK_HZ, type SpectralPeak } from './analyzer/spectralPeaks';
import { computeAcPower, convertPowerToDb, SILENCE_THRESHOLD_DBFS } from './level';
import { createPitchDetector } from './pitchDetector';
import { createMultiResolutionSpectrum } from './spectrum/multiResolutionSpectrum';
import { isValidFrame } from './spectrum/shortTimeSpectrum';

const STAGE_COUNT = 3;
/** The onset is still inside the detector's window before this frame, and shifts the reading. */
const MIN_SOUND_FRAME_COUNT = 5;
/** A peak this far above the noise floor is a tone; noise does not reach it. */
const TONE_PROMINENCE_DB = 18;
const NOISE_PROMINENCE_DB = 6;

export interface FrequencyReading {
  /** The fundamental of a note, or the lowest mode of an inharmonic sound such as a bowl. */
  frequencyHz: number;
  /** Up to three tones at least 1/3 octave apart, loudest first. */
  peaks: SpectralPeak[];
}

export interface FrequencyAnalyzer {
  /** Takes consecutive frames of `FRAME_SIZE` samples. Returns null for silence and for noise. */
  processFrame(frame: Float32Array): FrequencyReading | null;
  /** The three highest peaks of the last frame, for a sound that has no tone. Empty in silence. */
  findNoisePeaks(): SpectralPeak[];
}

export function createFrequencyAnalyzer({ sampleRate }: { sampleRate: number }): FrequencyAnalyzer {
  const pitchDetector = createPitchDetector({ sampleRate });
  const spectrum = createMultiResolutionSpectrum(sampleRate, STAGE_COUNT);
  const findPeaks = createSpectralPeakFinder(spectrum.stages);
  const smoother = createFrequencySmoother();
  const longestWindowFrameCount = spectrum.stages[0].windowFrameCount;
  let soundFrameCount = 0;
  let previousHz: number | null = null;

  function clearHistory(): null {
    soundFrameCount = 0;
    previousHz = null;
    smoother.clear();
    return null;
  }

  function findFundamental(
    peaks: SpectralPeak[],
    [loudest, secondLoudest]: SpectralPeak[],
    pitchHz: number | undefined,
  ): SpectralPeak | null {
    if (pitchHz !== undefined && isHarmonicSeries(peaks, loudest, pitchHz)) {
      return { frequencyHz: pitchHz, levelDbfs: loudest.levelDbfs };
    }
    // Until the longest window is full, the lowest partial is missing from `peaks` or displaced.
    if (soundFrameCount < longestWindowFrameCount) return null;
    // The detector is made for tuning: it ignores background hum and has a narrower range.
    if (secondLoudest) {
      const spacingHz = estimatePitchFromSpacing(loudest, secondLoudest);
      if (spacingHz >= MIN_PEAK_HZ && isHarmonicSeries(peaks, loudest, spacingHz)) {
        return { frequencyHz: spacingHz, levelDbfs: loudest.levelDbfs };
      }
    }
    return findLowestMode(peaks, loudest, previousHz);
  }

  return {
    processFrame(frame) {
      const pitch = pitchDetector.processFrame(frame);
      if (!isValidFrame(frame)) return clearHistory();
      spectrum.appendFrame(frame);
      if (convertPowerToDb(computeAcPower(frame)) < SILENCE_THRESHOLD_DBFS) return clearHistory();
      if (++soundFrameCount < MIN_SOUND_FRAME_COUNT) return null;

      const peaks = findPeaks(TONE_PROMINENCE_DB);
      const loudestPeaks = selectLoudestPeaks(peaks);
      if (loudestPeaks.length === 0) return null;
      const fundamental = findFundamental(peaks, loudestPeaks, pitch?.frequencyHz);
      if (!fundamental) return null;

      const frequencyHz = smoother.append(fundamental.frequencyHz, fundamental.levelDbfs);
      previousHz = frequencyHz;
      // The list and the readout show one number for one partial.
      const listed = loudestPeaks.find((peak) => isSamePartial(peak.frequencyHz, frequencyHz));
      if (listed) listed.frequencyHz = frequencyHz;
      return { frequencyHz, peaks: loudestPeaks };
    },
    findNoisePeaks() {
      if (soundFrameCount < longestWindowFrameCount) return [];
      return selectLoudestPeaks(findPeaks(NOISE_PROMINENCE_DB));
    },
  };
}
