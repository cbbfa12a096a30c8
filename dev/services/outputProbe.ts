const WINDOW_LENGTH = 16_384;

export interface ChannelReading {
  /** From the rising zero crossings, so it is valid for one tone only. 0 in silence. */
  frequencyHz: number;
  peak: number;
}

export interface OutputReading {
  left: ChannelReading;
  right: ChannelReading;
}

export const SILENT_READING: OutputReading = {
  left: { frequencyHz: 0, peak: 0 },
  right: { frequencyHz: 0, peak: 0 },
};

export function measureChannel(samples: Float32Array, sampleRate: number): ChannelReading {
  const crossings: number[] = [];
  let peak = 0;
  for (let index = 1; index < samples.length; index++) {
    const previous = samples[index - 1];
    const current = samples[index];
    peak = Math.max(peak, Math.abs(current));
    if (previous < 0 && current >= 0) crossings.push(index - current / (current - previous));
  }
  const periodCount = crossings.length - 1;
  if (periodCount < 1) return { frequencyHz: 0, peak };
  return {
    frequencyHz: (periodCount * sampleRate) / (crossings[periodCount] - crossings[0]),
    peak,
  };
}

/** Returns a node that passes its input to the speakers, and a function that measures each ear. */
export function createOutputProbe(context: AudioContext): {
  input: AudioNode;
  measureOutput: () => OutputReading;
} {
  const input = new GainNode(context, { channelCount: 2, channelCountMode: 'explicit' });
  const splitter = new ChannelSplitterNode(context, { numberOfOutputs: 2 });
  input.connect(context.destination);
  input.connect(splitter);

  const [measureLeft, measureRight] = [0, 1].map((channelIndex) => {
    const analyser = new AnalyserNode(context, { fftSize: WINDOW_LENGTH });
    splitter.connect(analyser, channelIndex);
    return () => {
      const samples = new Float32Array(WINDOW_LENGTH);
      analyser.getFloatTimeDomainData(samples);
      return measureChannel(samples, context.sampleRate);
    };
  });
  return { input, measureOutput: () => ({ left: measureLeft(), right: measureRight() }) };
}
