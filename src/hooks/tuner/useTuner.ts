import { useState } from 'react';

import { createPitchDetector } from '@/src/dsp/pitchDetector';
import { createReadingTracker } from '@/src/dsp/tuner/readingTracker';
import { computeTunerReading } from '@/src/dsp/tuner/tunerReading';
import type { TunerReading, TunerTargets } from '@/src/dsp/tuner/tunerReading';

import { useMicrophoneFrames } from '../microphone/useMicrophoneFrames';
import type { MicrophoneControl } from '../microphone/useMicrophoneFrames';
import { useReadoutChannel } from '../useReadoutChannel';
import type { ReadoutChannel } from '../useReadoutChannel';

import { useCentsPlotValues } from './useCentsPlotValues';
import type { CentsPlotValues } from './useCentsPlotValues';

const SAMPLE_RATE = 44_100;

export type TunerReadouts = ReadoutChannel<TunerReading | null>;

interface TunerOptions {
  targets: TunerTargets;
  /** Ignores the microphone, which would otherwise hear the app's own reference tone. */
  isMuted: boolean;
  /** Called once each time a reading has held its target and direction for half a second. */
  onSettle: (reading: TunerReading) => void;
}

export interface Tuner {
  microphone: MicrophoneControl;
  readouts: TunerReadouts;
  plotValues: CentsPlotValues;
}

export function useTuner({ targets, isMuted, onSettle }: TunerOptions): Tuner {
  const [detector] = useState(() => createPitchDetector({ sampleRate: SAMPLE_RATE }));
  const [tracker] = useState(createReadingTracker);
  const readouts = useReadoutChannel<TunerReading | null>(null);
  const plotValues = useCentsPlotValues();

  function handleFrame(frame: Float32Array): void {
    // Silence, unlike a skipped frame, also clears the note that the detector is following.
    const pitch = detector.processFrame(isMuted ? frame.fill(0) : frame);
    const { reading, hasJustSettled } = tracker.trackReading(
      pitch && computeTunerReading(pitch.frequencyHz, targets),
    );
    plotValues.appendCents(reading && reading.cents);
    readouts.publish(reading);
    if (reading !== null && hasJustSettled) onSettle(reading);
  }

  const microphone = useMicrophoneFrames({ sampleRate: SAMPLE_RATE, onFrame: handleFrame });
  return { microphone, readouts, plotValues };
}
