import { playReferenceTone, playSound, stopSound } from '@/src/store/playback/playbackThunks';
import { previewSoundSettings, saveSoundSettings } from '@/src/store/playback/soundSettingsSlice';
import { cancelSession, pauseSession, startSession } from '@/src/store/sessions/sessionThunks';
import { updateSettings } from '@/src/store/settings/settingsSlice';
import { startAudioTest } from '@/testing/audio/startAudioTest';

// The phone's engine has defects that no rendered test can show, so the graph itself is asserted.
jest.useFakeTimers();

const playGenerator = playSound({ kind: 'generator' });
const startLongSession = startSession({ kind: 'timer', durationSec: 10_800, bellIntervalMin: 2 });

function getParams(engine) {
  return engine.nodes.map((node) => node.gain ?? node.frequency).filter(Boolean);
}

function getEvents(engine) {
  return getParams(engine).flatMap(({ events }) => events);
}

/** Plays every kind of sound and changes every parameter. */
async function playEverySound() {
  const test = await startAudioTest({ hasHeadphones: true });
  for (const action of [
    playGenerator,
    previewSoundSettings({ generatorHz: 900, volume: 0.7 }),
    playSound({ kind: 'binaural', band: 'alpha' }),
    saveSoundSettings({ carrierHz: 300 }),
    startLongSession,
    playSound({ kind: 'resequencer' }),
    saveSoundSettings({ oxygenLevel: 1 }),
    playReferenceTone(110),
    updateSettings({ maxVolume: 0.5 }),
  ]) {
    await test.dispatch(action);
    await test.advanceSeconds(0.01);
  }
  return test;
}

it('connects no node to two outputs', async () => {
  const { engine } = await playEverySound();

  expect(Math.max(...engine.nodes.map(({ outputs }) => outputs.length))).toBe(1);
});

it('feeds every panner from a mono gain', async () => {
  const { engine } = await playEverySound();
  const pannerInputs = engine.nodes.filter(({ outputs }) => outputs[0]?.kind === 'panner');

  expect(pannerInputs.map(({ kind, options }) => ({ kind, ...options }))).toEqual(
    Array(2).fill({ kind: 'gain', gain: 1, channelCount: 1, channelCountMode: 'explicit' }),
  );
});

it('schedules every event at least 25 ms ahead', async () => {
  const { engine } = await playEverySound();
  const leadTimesSec = getEvents(engine).map(({ time, calledAt }) => time - calledAt);

  expect(Math.min(...leadTimesSec)).toBeCloseTo(0.025, 9);
});

it('anchors every linear ramp at a set value', async () => {
  const { engine } = await playEverySound();
  const precedingMethods = getParams(engine).flatMap(({ events }) =>
    events.flatMap(({ method }, index) =>
      method === 'linearRampToValueAtTime' ? [events[index - 1]?.method] : [],
    ),
  );

  expect(new Set(precedingMethods)).toEqual(new Set(['setValueAtTime']));
});

it('never mixes setTargetAtTime with other events on one parameter', async () => {
  const { engine } = await playEverySound();
  const glidingMethods = getParams(engine)
    .map(({ events }) => events.map(({ method }) => method))
    .filter((methods) => methods.includes('setTargetAtTime'));

  expect(new Set(glidingMethods.flat())).toEqual(new Set(['setTargetAtTime']));
});

it('starts every oscillator behind a gain of 0', async () => {
  const { engine } = await playEverySound();
  const isMutedAtStart = engine
    .getConnectedOscillators()
    .map((oscillator) => engine.getPath(oscillator).some(({ options }) => options.gain === 0));

  expect(new Set(isMutedAtStart)).toEqual(new Set([true]));
});

it('scales a square wave by 0.92', async () => {
  const { engine, dispatch } = await startAudioTest();

  await dispatch(playSound({ kind: 'frequency', hz: 100, waveform: 'square' }));

  expect(engine.getConnectedOscillators()[0].outputs[0].options.gain).toBe(0.92);
});

it('automates no node after its sources have ended', async () => {
  const { engine, dispatch, advanceSeconds } = await startAudioTest();
  await dispatch(startSession({ kind: 'timer', durationSec: 60, sound: { kind: 'generator' } }));
  await advanceSeconds(120);
  const eventCount = getEvents(engine).length;

  await dispatch(updateSettings({ maxVolume: 0.1 }), saveSoundSettings({ generatorHz: 50 }));

  expect(getEvents(engine)).toHaveLength(eventCount);
});

it('builds new nodes for each playback', async () => {
  const { engine, dispatch, advanceSeconds } = await startAudioTest();
  await dispatch(playGenerator);
  const firstPath = engine.getPath(engine.getConnectedOscillators()[0]);
  await dispatch(stopSound());
  await advanceSeconds(1);

  await dispatch(playGenerator);

  const secondPath = engine.getPath(engine.getConnectedOscillators()[0]);
  expect(secondPath.filter((node) => firstPath.includes(node))).toEqual([engine.destination]);
});

it('adds one event and no node for each glide step', async () => {
  const { engine, dispatch } = await startAudioTest();
  await dispatch(playGenerator);
  const [nodeCount, eventCount] = [engine.nodes.length, getEvents(engine).length];

  await dispatch(previewSoundSettings({ generatorHz: 441 }));

  expect([engine.nodes.length, getEvents(engine).length]).toEqual([nodeCount, eventCount + 1]);
});

it('keeps only the next bell of a three-hour session in the graph', async () => {
  const { engine, dispatch } = await startAudioTest();

  await dispatch(startLongSession);

  const startTimes = engine.getConnectedOscillators().map(({ startTime }) => Math.round(startTime));
  expect(new Set(startTimes)).toEqual(new Set([120, 10_800]));
});

it('disconnects the cues of a cancelled session and removes their handlers', async () => {
  const { engine, dispatch } = await startAudioTest();
  await dispatch(startLongSession);

  await dispatch(cancelSession());

  expect(engine.getConnectedOscillators()).toEqual([]);
  expect(engine.nodes.filter(({ onEnded }) => onEnded)).toEqual([]);
});

it('stops the sources of a paused session before it closes the output', async () => {
  const { engine, services, dispatch, advanceSeconds } = await startAudioTest();
  await dispatch(startSession({ kind: 'timer', durationSec: 60, sound: { kind: 'generator' } }));

  await dispatch(pauseSession());
  expect(services.audioOutput.isOpen).toBe(true);
  await advanceSeconds(0.05);

  expect(engine.getConnectedOscillators()).toEqual([]);
  expect(services.audioOutput.isOpen).toBe(false);
});
