import { useState } from 'react';

import { createPitchTrace } from '@/src/dsp/analyzer/pitchTrace';
import type { PitchTrace, TraceRange } from '@/src/dsp/analyzer/pitchTrace';
import type { SpectralPeak } from '@/src/dsp/analyzer/spectralPeaks';
import { createFrequencyAnalyzer } from '@/src/dsp/frequencyAnalyzer';

import { useMicrophoneFrames } from '../microphone/useMicrophoneFrames';
import type { MicrophoneControl } from '../microphone/useMicrophoneFrames';
import { useReadoutChannel } from '../useReadoutChannel';
import type { ReadoutChannel } from '../useReadoutChannel';

import { ANALYSIS_SAMPLE_RATE as sampleRate } from './sampleRate';

export interface AnalyzerReadout {
  frequencyHz: number | null;
  peaks: SpectralPeak[];
  traceRange: TraceRange;
}

export interface AnalyzerControl {
  microphone: MicrophoneControl;
  readouts: ReadoutChannel<AnalyzerReadout>;
  trace: PitchTrace;
  isHeld: boolean;
  toggleHold: () => void;
}

export function useAnalyzer(): AnalyzerControl {
  const [analyzer] = useState(() => createFrequencyAnalyzer({ sampleRate }));
  const [trace] = useState(() => createPitchTrace({ sampleRate }));
  const [isHeld, setIsHeld] = useState(false);
  const readouts = useReadoutChannel<AnalyzerReadout>({
    frequencyHz: null,
    peaks: [],
    traceRange: trace.findRange(),
  });

  function handleFrame(frame: Float32Array): void {
    // The analyzer needs consecutive frames, so it also runs during a hold.
    const reading = analyzer.processFrame(frame);
    if (isHeld) return;
    const frequencyHz = reading?.frequencyHz ?? null;
    const peaks = reading?.peaks ?? analyzer.findNoisePeaks();
    trace.append(frequencyHz);
    readouts.publish({ frequencyHz, peaks, traceRange: trace.findRange() });
  }

  function toggleHold(): void {
    // A hold keeps the value on screen, not a newer one that is waiting for its turn.
    readouts.publish(readouts.getValue());
    if (isHeld) trace.append(null);
    setIsHeld(!isHeld);
  }

  const microphone = useMicrophoneFrames({ sampleRate, onFrame: handleFrame });
  return { microphone, readouts, trace, isHeld, toggleHold };
}
