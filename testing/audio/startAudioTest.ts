import { createFakeServices } from '../createFakeServices';
import { startTestStore } from '../startTestStore';

import { flushPromises } from './flushPromises';

/** Starts the store on the recording engine. Requires Jest's fake timers. */
export async function startAudioTest({ storage, hasHeadphones = false } = {}) {
  const services = createFakeServices(storage && { storage });
  services.headphones.setConnected(hasHeadphones);
  const { store } = await startTestStore(services);
  await flushPromises();
  const engine = services.audioEngine;

  return {
    services,
    engine,
    getState: store.getState,
    async dispatch(...actions) {
      for (const action of actions) await store.dispatch(action);
      await flushPromises();
    },
    /** Moves the wall clock and the audio clock. No JavaScript timer fires, as in Android's background. */
    async advanceSeconds(seconds: number) {
      const startMs = Date.now() - engine.getCurrentTime() * 1000;
      engine.advanceClock(seconds, () =>
        jest.setSystemTime(startMs + Math.round(engine.getCurrentTime() * 1000)),
      );
      await flushPromises();
    },
  };
}
