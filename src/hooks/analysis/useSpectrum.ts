import { useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import type { SharedValue } from 'react-native-reanimated';

import { createBandAnalyzer } from '@/src/dsp/spectrum/bandAnalyzer';
import type { SpectrumReading } from '@/src/dsp/spectrum/bandAnalyzer';
import { BAND_COUNT } from '@/src/dsp/spectrum/bands';

import { useMicrophoneFrames } from '../microphone/useMicrophoneFrames';
import type { MicrophoneControl } from '../microphone/useMicrophoneFrames';
import { useReadoutChannel } from '../useReadoutChannel';
import type { ReadoutChannel } from '../useReadoutChannel';

import { ANALYSIS_SAMPLE_RATE as sampleRate } from './sampleRate';

const ZEROS: number[] = Array(BAND_COUNT).fill(0);

export interface BarLevels {
  levelsDb: number[];
  heldLevelsDb: number[];
}

export interface SpectrumControl {
  microphone: MicrophoneControl;
  bars: SharedValue<BarLevels>;
  readouts: ReadoutChannel<SpectrumReading>;
}

export function useSpectrum(): SpectrumControl {
  const [analyzer] = useState(() => createBandAnalyzer({ sampleRate }));
  const bars = useSharedValue<BarLevels>({ levelsDb: ZEROS, heldLevelsDb: ZEROS });
  const readouts = useReadoutChannel<SpectrumReading>({
    bandsDb: ZEROS,
    bandsPct: ZEROS,
    peakHz: null,
  });

  function handleFrame(frame: Float32Array): void {
    analyzer.processFrame(frame);
    bars.set({
      levelsDb: Array.from(analyzer.levelsDb),
      heldLevelsDb: Array.from(analyzer.heldLevelsDb),
    });
    readouts.publish(analyzer.getReading());
  }

  return { microphone: useMicrophoneFrames({ sampleRate, onFrame: handleFrame }), bars, readouts };
}
