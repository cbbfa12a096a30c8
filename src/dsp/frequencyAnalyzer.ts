import { createFrequencySmoother } from './analyzer/frequencySmoother';
import { createFundamentalFinder } from './analyzer/fundamentalFinder';
import { selectLoudestPeaks } from './analyzer/loudestPeaks';
import { isSamePartial } from './analyzer/lowestMode';
import { createSoundFrameCounter } from './analyzer/soundFrameCounter';
import { createSpectralPeakFinder, type SpectralPeak } from './analyzer/spectralPeaks';
import { computeAcPower, convertPowerToDb } from './level';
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
  /**
   * Takes consecutive frames of `FRAME_SIZE` samples. Returns null for silence and for noise, and for
   * a shorter frame or one with a non-finite sample. Throws a RangeError for a longer frame.
   */
  processFrame(frame: Float32Array): FrequencyReading | null;
  /** The three highest peaks of the last frame, for a sound that has no tone. Empty in silence. */
  findNoisePeaks(): SpectralPeak[];
}

export function createFrequencyAnalyzer({ sampleRate }: { sampleRate: number }): FrequencyAnalyzer {
  const pitchDetector = createPitchDetector({ sampleRate });
  const spectrum = createMultiResolutionSpectrum(sampleRate, STAGE_COUNT);
  const findPeaks = createSpectralPeakFinder(spectrum.stages);
  const fundamentalFinder = createFundamentalFinder();
  const smoother = createFrequencySmoother();
  const longestWindowFrameCount = spectrum.stages[0].windowFrameCount;
  const countSoundFrames = createSoundFrameCounter();
  let soundFrameCount = 0;

  return {
    processFrame(frame) {
      const pitch = pitchDetector.processFrame(frame);
      const isValid = isValidFrame(frame);
      if (isValid) spectrum.appendFrame(frame);
      soundFrameCount = countSoundFrames(convertPowerToDb(isValid ? computeAcPower(frame) : 0));
      if (soundFrameCount < MIN_SOUND_FRAME_COUNT) {
        fundamentalFinder.clear();
        smoother.clear();
        return null;
      }

      const peaks = findPeaks(TONE_PROMINENCE_DB);
      const loudestPeaks = selectLoudestPeaks(peaks);
      if (loudestPeaks.length === 0) return null;
      const fundamental = fundamentalFinder.findFundamental({
        peaks,
        loudestPeaks,
        pitchHz: pitch?.frequencyHz ?? null,
        isWindowFull: soundFrameCount >= longestWindowFrameCount,
      });
      if (!fundamental) return null;

      const frequencyHz = smoother.append(fundamental.frequencyHz, fundamental.levelDbfs);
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
