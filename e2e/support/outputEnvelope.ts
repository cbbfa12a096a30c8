import type { Page } from '@playwright/test';

/** Runs on the audio thread and reports the peak of every 25 ms, half a period of 20 Hz. */
const PROCESSOR_SOURCE = `
  registerProcessor('envelope', class extends AudioWorkletProcessor {
    peak = 0;
    sampleCount = 0;
    process([[samples = new Float32Array(128)]]) {
      for (const sample of samples) this.peak = Math.max(this.peak, Math.abs(sample));
      this.sampleCount += samples.length;
      if (this.sampleCount >= 0.025 * sampleRate) {
        this.port.postMessage(this.peak);
        this.peak = 0;
        this.sampleCount = 0;
      }
      return true;
    }
  });`;

/**
 * Taps the node that feeds the speakers; call it before the page loads. The returned function gives
 * the peaks of all windows since its previous call, so no sample goes unmeasured.
 */
export async function recordOutputEnvelope(page: Page) {
  await page.addInitScript((source) => {
    window.outputPeaks = [];
    const { connect } = AudioNode.prototype;
    AudioNode.prototype.connect = function (target, ...indices) {
      if (target instanceof AudioDestinationNode) {
        const moduleUrl = URL.createObjectURL(new Blob([source], { type: 'text/javascript' }));
        this.context.audioWorklet.addModule(moduleUrl).then(() => {
          const recorder = new AudioWorkletNode(this.context, 'envelope', { numberOfOutputs: 0 });
          recorder.port.onmessage = ({ data }) => window.outputPeaks.push(data);
          connect.call(this, recorder);
        });
      }
      return connect.call(this, target, ...indices);
    };
  }, PROCESSOR_SOURCE);
  return (): Promise<number[]> => page.evaluate(() => window.outputPeaks.splice(0));
}
