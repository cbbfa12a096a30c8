import { foregroundChanged } from '@/src/store/lifecycleSlice';
import { selectIsHeadphonePromptVisible } from '@/src/store/playback/playbackSlice';
import { playReferenceTone, playSound, stopSound } from '@/src/store/playback/playbackThunks';
import { flushPromises } from '@/testing/audio/flushPromises';
import { startAudioTest } from '@/testing/audio/startAudioTest';

import { selectCurrentSession } from '../currentSessionSlice';
import { pauseSession, resumeSession, startSession } from '../sessionThunks';

const TONE = { kind: 'tone', toneId: 'solfeggio-528' };
const OTHER_TONE = { kind: 'tone', toneId: 'mood-174' };
const ALPHA = { kind: 'binaural', band: 'alpha' };
const CHIME_HZ = 392;
const BELL_HZ = 587;
const startTimer = (options) => startSession({ kind: 'timer', durationSec: 600, ...options });
const startBinaural = startSession({ kind: 'binaural', durationSec: 600, sound: ALPHA });

const getStatus = (state) => selectCurrentSession(state)?.status;

function getStartTimes(engine, frequencyHz) {
  return engine.nodes
    .filter(({ options, hasEnded }) => options.frequency === frequencyHz && hasEnded)
    .map(({ startTime }) => Math.round(startTime));
}

jest.useFakeTimers();

it('keeps playing in the background', async () => {
  const { engine, dispatch, advanceSeconds } = await startAudioTest();

  await dispatch(startTimer({ sound: TONE }), foregroundChanged(false));
  await advanceSeconds(300);

  expect(engine.getSoundingFrequencies()).toEqual([528]);
});

it('takes another tone as its sound and leaves the clock running', async () => {
  const { engine, getState, dispatch, advanceSeconds } = await startAudioTest();
  await dispatch(startTimer({ sound: TONE }));
  const { deadlineMs } = selectCurrentSession(getState());
  await advanceSeconds(60);

  await dispatch(playSound(OTHER_TONE));

  expect(engine.getSoundingFrequencies()).toEqual([174]);
  expect(selectCurrentSession(getState())).toMatchObject({ deadlineMs, toneId: 'mood-174' });
});

it('runs on in silence when the tone of a timer is stopped', async () => {
  const { engine, getState, dispatch } = await startAudioTest();
  await dispatch(startTimer({ sound: TONE }));

  await dispatch(stopSound());

  expect(engine.getSoundingFrequencies()).toEqual([]);
  expect(getStatus(getState())).toBe('running');
});

it('ends a binaural session when its beat is stopped', async () => {
  const { getState, dispatch } = await startAudioTest({ hasHeadphones: true });
  await dispatch(startBinaural);

  await dispatch(stopSound());

  expect(selectCurrentSession(getState())).toBeNull();
});

it('resumes with its own sound after another tone played during the pause', async () => {
  const { engine, dispatch } = await startAudioTest();
  await dispatch(startTimer({ sound: TONE }), pauseSession(), playSound(OTHER_TONE));

  await dispatch(resumeSession());

  expect(engine.getSoundingFrequencies()).toEqual([528]);
});

it('returns to its sound after a reference tone', async () => {
  const { engine, dispatch, advanceSeconds } = await startAudioTest();
  await dispatch(startTimer({ sound: TONE }), playReferenceTone(110));

  await advanceSeconds(3);

  expect(engine.getSoundingFrequencies()).toEqual([528]);
});

it('strikes the bell at each interval before the end', async () => {
  const { engine, dispatch, advanceSeconds } = await startAudioTest();
  await dispatch(startTimer({ bellIntervalMin: 2 }), foregroundChanged(false));

  await advanceSeconds(700);

  expect(getStartTimes(engine, BELL_HZ)).toEqual([120, 240, 360, 480]);
});

it('counts bell intervals in running time', async () => {
  const { engine, dispatch, advanceSeconds } = await startAudioTest();
  await dispatch(startTimer({ bellIntervalMin: 5 }));
  await advanceSeconds(100);

  await dispatch(pauseSession());
  await advanceSeconds(50);
  await dispatch(resumeSession());
  await advanceSeconds(700);

  expect(getStartTimes(engine, BELL_HZ)).toEqual([350]);
});

it('lets the chime ring after completion, then closes the output', async () => {
  const { engine, services, dispatch, advanceSeconds } = await startAudioTest();
  await dispatch(startTimer({ sound: TONE }));

  await advanceSeconds(605);
  expect(engine.getSoundingFrequencies()[0]).toBe(CHIME_HZ);
  await advanceSeconds(5);

  expect(services.audioOutput.isOpen).toBe(false);
});

it('silences the chime when a tone starts', async () => {
  const { engine, dispatch, advanceSeconds } = await startAudioTest();
  await dispatch(startTimer());
  await advanceSeconds(601);

  await dispatch(playSound(TONE));

  expect(engine.getSoundingFrequencies()).toEqual([528]);
});

it('is paused by a call', async () => {
  const { services, getState, dispatch } = await startAudioTest();
  await dispatch(startTimer());

  services.audioOutput.emitInterruption();

  expect(getStatus(getState())).toBe('paused');
});

it('does not take the output back from a call', async () => {
  const { services, dispatch } = await startAudioTest();
  await dispatch(startTimer({ sound: TONE }));

  services.audioOutput.emitInterruption();

  expect(services.audioOutput.open).toHaveBeenCalledTimes(1);
});

describe('headphones', () => {
  it('are required to start a binaural session', async () => {
    const { getState, dispatch } = await startAudioTest();

    await dispatch(startBinaural);

    expect(selectCurrentSession(getState())).toBeNull();
    expect(selectIsHeadphonePromptVisible(getState())).toBe(true);
  });

  it('pause the beat at once when unplugged in the background', async () => {
    const { engine, services, getState, dispatch } = await startAudioTest({ hasHeadphones: true });
    await dispatch(startBinaural, foregroundChanged(false));

    services.headphones.setConnected(false);

    expect(engine.getSoundingFrequencies()).toEqual([]);
    expect(getStatus(getState())).toBe('paused');
  });

  it('resume nothing when plugged back in', async () => {
    const { services, getState, dispatch } = await startAudioTest({ hasHeadphones: true });
    await dispatch(startBinaural);

    services.headphones.setConnected(false);
    services.headphones.setConnected(true);

    expect(getStatus(getState())).toBe('paused');
  });

  it('are required to resume from the lock screen', async () => {
    const { services, getState, dispatch } = await startAudioTest({ hasHeadphones: true });
    await dispatch(startBinaural, pauseSession());
    services.headphones.checkConnection = async () => false;

    services.lockScreen.emitCommand('play');
    await flushPromises();

    expect(getStatus(getState())).toBe('paused');
  });

  it('leave a silent timer running when unplugged', async () => {
    const { services, getState, dispatch } = await startAudioTest({ hasHeadphones: true });
    await dispatch(startTimer());

    services.headphones.setConnected(false);

    expect(getStatus(getState())).toBe('running');
  });
});

describe('the lock screen', () => {
  it('shows a silent timer', async () => {
    const { services, dispatch } = await startAudioTest();

    await dispatch(startTimer());

    expect(services.lockScreen.info).toEqual({
      title: 'Timer',
      isPlaying: true,
      durationSec: 600,
      elapsedSec: 0,
    });
  });

  it.each([
    [['pause'], 'paused'],
    [['pause', 'play'], 'running'],
    [['stop'], undefined],
  ])('commands %j leave the status %p', async (commands, expectedStatus) => {
    const { services, getState, dispatch } = await startAudioTest();
    await dispatch(startTimer());

    commands.forEach(services.lockScreen.emitCommand);
    await flushPromises();

    expect(getStatus(getState())).toBe(expectedStatus);
  });

  it('stays through a pause', async () => {
    const { services, dispatch } = await startAudioTest();

    await dispatch(startTimer(), pauseSession());

    expect(services.lockScreen.info).toMatchObject({ isPlaying: false });
  });

  it('stays until the chime has ended', async () => {
    const { services, dispatch, advanceSeconds } = await startAudioTest();
    await dispatch(startTimer());

    await advanceSeconds(605);
    expect(services.lockScreen.info).not.toBeNull();
    await advanceSeconds(5);

    expect(services.lockScreen.info).toBeNull();
  });
});
