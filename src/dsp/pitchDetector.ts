import { FRAME_SIZE } from './frame';
import {
  computeAcPower,
  convertDbToPower,
  convertPowerToDb,
  SILENCE_THRESHOLD_DBFS,
} from './level';
import { createBackground } from './pitch/background';
import { createBandFilter, DECIMATION_FACTOR } from './pitch/bandFilter';
import { createFrequencySmoother } from './pitch/frequencySmoother';
import { createNoiseEstimator } from './pitch/noiseEstimator';
import { createNoteTracker } from './pitch/noteTracker';
import { createOnsetDetector } from './pitch/onsetDetector';
import { fitFirstPartial, type FrequencyEstimate } from './pitch/partialFit';
import { createPartials, selectPartials, type PartialSource } from './pitch/partials';
import { createPeaks, findPeaks } from './pitch/peaks';
import { createSpectrogram, WINDOW_FRAME_COUNT } from './pitch/spectrogram';

const SILENCE_POWER = convertDbToPower(SILENCE_THRESHOLD_DBFS);
/** No microphone delivers more, so a louder frame is corrupt. */
const MAX_FRAME_POWER = convertDbToPower(40);
/** With a smaller share of its power in the tuner's band, a frame has only aliases there. */
const MIN_BAND_SHARE = 0.03;
/** If an onset leaves no note and a smaller share of new power, it was a passing noise. */
const MIN_FOREGROUND_SHARE = 0.2;
/** A frame whose frequency has a standard deviation above 0.5% (9 cents) gives no reading. */
const MAX_VARIANCE = 0.005 ** 2;

export interface PitchReading {
  /** Frequency of the note's first partial, whether or not that partial is audible. */
  frequencyHz: number;
  /** Normalized autocorrelation at the note's period: 1 if every partial belongs to the note. */
  clarity: number;
  /** RMS level of the frame. */
  levelDbfs: number;
}

export interface PitchDetector {
  /**
   * Takes consecutive frames of `FRAME_SIZE` samples and returns null if no note is sounding. A
   * shorter frame, or one with a non-finite sample, is a gap: detection starts again after it.
   */
  processFrame(frame: Float32Array): PitchReading | null;
}

/** Detects notes from 27 Hz to 4.5 kHz at 44.1 or 48 kHz. See docs/pitch-detection.md. */
export function createPitchDetector({ sampleRate }: { sampleRate: number }): PitchDetector {
  if (!(Number.isFinite(sampleRate) && sampleRate > 0)) {
    throw new RangeError(`sampleRate must be a positive number, received ${sampleRate}`);
  }
  const filterFrame = createBandFilter(sampleRate);
  const onsetDetector = createOnsetDetector(sampleRate / DECIMATION_FACTOR);
  const spectrogram = createSpectrogram(sampleRate / DECIMATION_FACTOR);
  const { power, binWidthHz } = spectrogram;
  const background = createBackground(power.length);
  const peaks = createPeaks(power.length);
  const { noisePower, estimateNoise } = createNoiseEstimator(power.length);
  const source: PartialSource = {
    peaks,
    noisePower,
    backgroundPower: background.power,
    binWidthHz,
  };
  const partials = createPartials(power.length);
  const tracker = createNoteTracker();
  const estimate: FrequencyEstimate = { frequencyHz: 0, variance: 0 };
  const smoother = createFrequencySmoother();
  let framesSinceOnset = 0;

  function discardHistory(): void {
    onsetDetector.reset();
    spectrogram.clear();
    background.clear();
    tracker.reset();
  }

  function appendBlock(block: Float64Array): void {
    framesSinceOnset++;
    if (onsetDetector.detectOnset(block)) {
      framesSinceOnset = 0;
      background.capture(tracker.getNoteHz());
      tracker.reset();
      smoother.reset();
    }
    spectrogram.appendBlock(block);
    background.update(power);
  }

  function extractPartials(): void {
    findPeaks(power, binWidthHz, peaks);
    estimateNoise(peaks);
    selectPartials(source, partials);
    const isWindowFilled = framesSinceOnset >= WINDOW_FRAME_COUNT - 1;
    if (
      isWindowFilled &&
      tracker.getNoteHz() === 0 &&
      partials.foregroundShare < MIN_FOREGROUND_SHARE
    ) {
      background.release();
      selectPartials(source, partials);
    }
  }

  function refineFrequency(noteHz: number): number | null {
    // The phase advance needs two windows that the note fills.
    if (framesSinceOnset < WINDOW_FRAME_COUNT) return noteHz;
    fitFirstPartial(partials, noteHz, spectrogram.measureFrequency, estimate);
    if (estimate.variance > MAX_VARIANCE) return null;
    return smoother.smoothFrequency(estimate, tracker.getNoteHz());
  }

  return {
    processFrame(frame) {
      if (frame.length > FRAME_SIZE) {
        throw new RangeError(
          `frame.length must be at most ${FRAME_SIZE}, received ${frame.length}`,
        );
      }
      const framePower = computeAcPower(frame);
      if (frame.length < FRAME_SIZE || !(framePower <= MAX_FRAME_POWER)) {
        discardHistory();
        return null;
      }
      const block = filterFrame(frame);
      appendBlock(block);
      if (framePower >= SILENCE_POWER && computeAcPower(block) >= MIN_BAND_SHARE * framePower) {
        extractPartials();
      } else {
        partials.count = 0;
      }
      const note = tracker.trackNote(partials, framesSinceOnset);
      if (!note) return null;
      background.excludeNote(note.frequencyHz);
      const frequencyHz = refineFrequency(note.frequencyHz);
      if (frequencyHz === null) return null;
      return { frequencyHz, clarity: note.correlation, levelDbfs: convertPowerToDb(framePower) };
    },
  };
}
