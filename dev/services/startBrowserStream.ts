import type { MicrophoneStreamOptions } from '@/src/services/microphone';

const PROCESSOR_NAME = 'frame-collector';

/** Runs on the audio thread and posts consecutive frames of `frameLength` samples. */
const PROCESSOR_SOURCE = `
registerProcessor('${PROCESSOR_NAME}', class extends AudioWorkletProcessor {
  constructor({ processorOptions }) {
    super();
    this.frame = new Float32Array(processorOptions.frameLength);
    this.sampleCount = 0;
  }
  process([[samples = []]]) {
    for (const sample of samples) {
      this.frame[this.sampleCount] = sample;
      this.sampleCount = (this.sampleCount + 1) % this.frame.length;
      if (this.sampleCount === 0) this.port.postMessage(this.frame);
    }
    return true;
  }
});`;

/** Streams the computer's microphone into `onFrame`. Resolves the function that stops it. */
export async function startBrowserStream({
  sampleRate,
  frameLength,
  onFrame,
}: MicrophoneStreamOptions): Promise<() => void> {
  const stream = await navigator.mediaDevices.getUserMedia({
    audio: { autoGainControl: false, echoCancellation: false, noiseSuppression: false },
  });
  const context = new AudioContext({ sampleRate });
  await context.audioWorklet.addModule(
    `data:text/javascript,${encodeURIComponent(PROCESSOR_SOURCE)}`,
  );
  const collector = new AudioWorkletNode(context, PROCESSOR_NAME, {
    numberOfOutputs: 0,
    channelCount: 1,
    channelCountMode: 'explicit',
    processorOptions: { frameLength },
  });
  collector.port.onmessage = ({ data }: MessageEvent<Float32Array>) => onFrame(data);
  context.createMediaStreamSource(stream).connect(collector);

  return () => {
    stream.getTracks().forEach((track) => track.stop());
    void context.close();
  };
}
