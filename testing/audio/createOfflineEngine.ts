import { createWebAudioEngine } from '@/dev/services/createWebAudioEngine';

// node-web-audio-api 1.0.9 departs from the Web Audio specification in three ways, which this
// engine corrects: a second `stop` throws, `cancelAndHoldAtTime` drops a ramp that has not begun,
// and a `setTargetAtTime` that follows no event takes effect before its start time.

/** Buffers the events of `param` and returns a function that applies them. */
function deferAutomation(param) {
  const events = [];
  const setters = {};
  for (const method of [
    'setValueAtTime',
    'linearRampToValueAtTime',
    'exponentialRampToValueAtTime',
    'setTargetAtTime',
  ]) {
    setters[method] = param[method].bind(param);
    param[method] = (value, time, ...rest) => events.push({ method, value, time, rest });
  }

  param.cancelAndHoldAtTime = (time) => {
    const [anchor, ramp] = events.slice(-2);
    if (!ramp || ramp.time <= time) return;
    const progress = (time - anchor.time) / (ramp.time - anchor.time);
    Object.assign(ramp, { time, value: anchor.value + (ramp.value - anchor.value) * progress });
  };

  return () => {
    if (events[0]?.method === 'setTargetAtTime')
      setters.setValueAtTime(param.value, events[0].time);
    events.forEach(({ method, value, time, rest }) => setters[method](value, time, ...rest));
  };
}

/** Buffers the calls to `oscillator.stop` and returns a function that applies the last. */
function deferStop(oscillator) {
  const stop = oscillator.stop.bind(oscillator);
  let stopTime;
  oscillator.stop = (time) => (stopTime = time);
  return () => stopTime !== undefined && stop(stopTime);
}

/** Everything is scheduled against `currentTime` before `render`, so no ended event is reported. */
export function createOfflineEngine(context) {
  const webEngine = createWebAudioEngine(context);
  const deferredCalls = [];
  const engine = {
    ...webEngine,
    currentTime: 0,
    getCurrentTime: () => engine.currentTime,
    setEndedHandler: () => {},
    createGain(options) {
      const node = webEngine.createGain(options);
      deferredCalls.push(deferAutomation(node.gain));
      return node;
    },
    createOscillator(options) {
      const node = webEngine.createOscillator(options);
      deferredCalls.push(deferAutomation(node.frequency), deferStop(node));
      return node;
    },
    render() {
      deferredCalls.forEach((applyCall) => applyCall());
      return context.startRendering();
    },
  };
  return engine;
}
