const PARAM_METHODS = [
  'cancelAndHoldAtTime',
  'exponentialRampToValueAtTime',
  'linearRampToValueAtTime',
  'setTargetAtTime',
  'setValueAtTime',
];

/** Records the graph and its automation and renders nothing. Its clock moves in `advanceClock`. */
export function createFakeAudioEngine() {
  const nodes = [];
  let currentTime = 0;

  function createParam() {
    const param = { events: [] };
    for (const method of PARAM_METHODS) {
      param[method] = (...args) => {
        const time = method === 'cancelAndHoldAtTime' ? args[0] : args[1];
        param.events.push({ method, value: args[0], time, calledAt: currentTime });
      };
    }
    return param;
  }

  function createNode(kind, options, members = {}) {
    const node = {
      kind,
      options,
      outputs: [],
      connect: (destination) => node.outputs.push(destination),
      disconnect: () => node.outputs.splice(0),
      ...members,
    };
    nodes.push(node);
    return node;
  }

  const destination = createNode('destination', {});

  /** Returns the nodes from `node` to the end of its chain. */
  function getPath(node) {
    return node ? [node, ...getPath(node.outputs[0])] : [];
  }

  function getConnectedOscillators() {
    return nodes.filter(
      (node) => node.kind === 'oscillator' && !node.hasEnded && getPath(node).includes(destination),
    );
  }

  function getLatestValue(param, initialValue) {
    return param.events.at(-1)?.value ?? initialValue;
  }

  return {
    nodes,
    destination,
    getPath,
    getConnectedOscillators,
    getCurrentTime: () => currentTime,
    createAnalyser: (options) =>
      createNode('analyser', options, { getFloatTimeDomainData: (samples) => samples.fill(0.25) }),
    createGain: (options) => createNode('gain', options, { gain: createParam() }),
    createPanner: (options) => createNode('panner', options),
    createOscillator(options) {
      const node = createNode('oscillator', options, {
        frequency: createParam(),
        stopTime: Infinity,
        start: (time) => (node.startTime = time),
        stop: (time) => (node.stopTime = time),
      });
      return node;
    },
    setEndedHandler(oscillator, handler) {
      oscillator.onEnded = handler;
    },

    /** Returns the frequencies that sound once the pending ramps have finished. */
    getSoundingFrequencies() {
      const settledTime = currentTime + 0.1;
      return getConnectedOscillators()
        .filter(({ startTime, stopTime }) => startTime < settledTime && settledTime < stopTime)
        .map(({ frequency, options }) => getLatestValue(frequency, options.frequency));
    },

    /** Moves the clock and calls the ended handlers in order, as the phone does in the background. */
    advanceClock(seconds, onAdvance = (_stepSec) => {}) {
      const targetTime = currentTime + seconds;
      for (;;) {
        const [next] = getConnectedOscillators().sort((a, b) => a.stopTime - b.stopTime);
        const nextTime = Math.max(currentTime, Math.min(next?.stopTime ?? Infinity, targetTime));
        const stepSec = nextTime - currentTime;
        currentTime = nextTime;
        onAdvance(stepSec);
        if (!next || next.stopTime > targetTime) return;
        next.hasEnded = true;
        next.onEnded?.();
      }
    },
  };
}
