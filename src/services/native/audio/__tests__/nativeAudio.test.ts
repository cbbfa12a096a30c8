import { flushPromises } from '@/testing/audio/flushPromises';
import { mockNativeAudioApi } from '@/testing/audio/mockNativeAudioApi';

const SESSION_INFO = { title: 'Timer', isPlaying: true, durationSec: 60, elapsedSec: 0 };

function createServices(platform = 'ios') {
  const native = mockNativeAudioApi(platform);
  const stream = { sampleRate: 44_100, frameLength: 4, onFrame: jest.fn(), onError: jest.fn() };
  return {
    ...native,
    stream,
    output: jest.requireActual('../createNativeAudioOutput').createNativeAudioOutput(),
    headphones: jest.requireActual('../createNativeHeadphones').createNativeHeadphones(),
    lockScreen: jest.requireActual('../createNativeLockScreen').createNativeLockScreen(),
    microphone: jest.requireActual('../../createNativeMicrophone').createNativeMicrophone(),
    emitFrame(samples) {
      const buffer = { getChannelData: () => Float32Array.from(samples) };
      native.recorder.onAudioReady.mock.lastCall[1]({ buffer, numFrames: samples.length });
    },
  };
}

describe('output', () => {
  it('keeps one context at 96 kHz', async () => {
    const { output, AudioContext } = createServices();

    await Promise.all([output.open(), output.close(), output.open()]);

    expect(AudioContext.mock.calls).toEqual([[{ sampleRate: 96_000 }]]);
  });

  it('recreates a context that fails to resume', async () => {
    const { output, context, AudioContext } = createServices();
    context.resume.mockRejectedValueOnce(new Error('stream is closed'));

    await output.open();

    expect(AudioContext).toHaveBeenCalledTimes(2);
  });

  it('closes a context that an interruption has stopped', async () => {
    const { output, context } = createServices();
    await output.open();
    context.state = 'suspended';

    await output.close();

    expect(context.close).toHaveBeenCalledTimes(1);
  });

  it('holds Android audio focus only while open', async () => {
    const { output, AudioManager } = createServices('android');

    await Promise.all([output.open(), output.close()]);

    expect(AudioManager.observeAudioInterruptions.mock.calls).toEqual([[true], [false]]);
  });

  it('reports the beginning of an interruption only', () => {
    const { output, emitEvent } = createServices();
    const listener = jest.fn();
    output.subscribeToInterruptions(listener);

    emitEvent('interruption', { type: 'began' });
    emitEvent('interruption', { type: 'ended', shouldResume: true });

    expect(listener).toHaveBeenCalledTimes(1);
  });
});

describe('the shared session', () => {
  it('stays in the recording category when a tone starts', async () => {
    const { microphone, output, stream, AudioManager } = createServices();

    await microphone.start(stream);
    await output.open();

    expect(AudioManager.setAudioSessionOptions).toHaveBeenLastCalledWith({
      iosCategory: 'playAndRecord',
      iosMode: 'measurement',
      iosOptions: ['defaultToSpeaker', 'allowBluetoothA2DP'],
      iosAllowHaptics: true,
    });
  });

  it('returns to the playback category when the microphone stops', async () => {
    const { microphone, stream, AudioManager } = createServices();
    await microphone.start(stream);

    await microphone.stop();

    expect(AudioManager.setAudioSessionOptions).toHaveBeenLastCalledWith({
      iosCategory: 'playback',
      iosMode: 'default',
      iosOptions: [],
    });
  });

  it('is deactivated only by its last client', async () => {
    const { microphone, output, lockScreen, stream, AudioManager } = createServices();
    await Promise.all([microphone.start(stream), output.open(), lockScreen.show(SESSION_INFO)]);

    await Promise.all([output.close(), microphone.stop()]);
    expect(AudioManager.setAudioSessionActivity).not.toHaveBeenCalledWith(false);
    await lockScreen.hide();

    expect(AudioManager.setAudioSessionActivity).toHaveBeenLastCalledWith(false);
  });

  it('takes no Android audio focus for the microphone', async () => {
    const { microphone, stream, AudioManager } = createServices('android');

    await microphone.start(stream);

    expect(AudioManager.observeAudioInterruptions).not.toHaveBeenCalled();
  });
});

describe('microphone', () => {
  it('treats an undetermined permission as not granted', async () => {
    expect(await createServices().microphone.checkPermission()).toBe(false);
  });

  it('starts the recorder only once the session is active', async () => {
    const { microphone, stream, recorder, AudioManager } = createServices();
    AudioManager.setAudioSessionActivity.mockReturnValueOnce(new Promise(() => {}));

    void microphone.start(stream);
    await flushPromises();

    expect(recorder.start).not.toHaveBeenCalled();
  });

  it('rejects and releases the session if the recorder resolves with an error', async () => {
    const { microphone, stream, recorder, AudioManager } = createServices();
    recorder.start.mockResolvedValueOnce({ status: 'error', message: 'input is busy' });

    await expect(microphone.start(stream)).rejects.toThrow('input is busy');
    expect(AudioManager.setAudioSessionActivity).toHaveBeenLastCalledWith(false);
  });

  it('delivers whole frames and drops the shorter flush', async () => {
    const { microphone, stream, emitFrame } = createServices();
    await microphone.start(stream);

    emitFrame([1, 2, 3, 4]);
    emitFrame([5]);

    expect(stream.onFrame.mock.calls).toEqual([[Float32Array.of(1, 2, 3, 4)]]);
  });

  it('reports an exception from onFrame', async () => {
    const { microphone, stream, emitFrame } = createServices();
    stream.onFrame.mockImplementation(() => {
      throw new RangeError('offset is out of bounds');
    });
    await microphone.start(stream);

    emitFrame([1, 2, 3, 4]);

    expect(stream.onError.mock.lastCall[0].cause).toBeInstanceOf(RangeError);
  });

  it.each([
    ['ios', 'routeChange', { reason: 'NewDeviceAvailable' }, 1],
    ['ios', 'routeChange', { reason: 'CategoryChange' }, 0],
    ['ios', 'interruption', { type: 'ended' }, 1],
    ['android', 'onDevicesChanged', { isBecomingNoisy: false }, 1],
  ])('on %s, %s %j requests %d restarts', (platform, name, event, expectedCount) => {
    const { microphone, emitEvent } = createServices(platform);
    const listener = jest.fn();
    microphone.subscribeToInputChanges(listener);

    emitEvent(name, event);

    expect(listener).toHaveBeenCalledTimes(expectedCount);
  });
});

describe('headphones', () => {
  const WIRED = { currentOutputs: [], availableOutputs: [{ category: 'Wired Headset' }] };

  it.each([
    [false, true],
    [true, false],
  ])('with a listed headset, isBecomingNoisy %p reports %p', async (isBecomingNoisy, expected) => {
    const { headphones, emitEvent, AudioManager } = createServices('android');
    AudioManager.getDevicesInfo.mockResolvedValue(WIRED);
    const listener = jest.fn();
    headphones.subscribe(listener);

    emitEvent('onDevicesChanged', { isBecomingNoisy });
    await flushPromises();

    expect(listener.mock.calls).toEqual([[expected]]);
  });

  it('reports an iOS unplugging without waiting for the device list', () => {
    const { headphones, emitEvent } = createServices();
    const listener = jest.fn();
    headphones.subscribe(listener);

    emitEvent('routeChange', { reason: 'OldDeviceUnavailable' });

    expect(listener).toHaveBeenCalledWith(false);
  });
});

describe('lock screen', () => {
  it('passes the playing state, which defaults to paused', async () => {
    const { lockScreen, PlaybackNotificationManager } = createServices();

    await lockScreen.show(SESSION_INFO);

    expect(PlaybackNotificationManager.show.mock.lastCall[0].state).toBe('playing');
  });

  it('enables its controls again after hiding has cleared them', async () => {
    const { lockScreen, PlaybackNotificationManager } = createServices('android');
    await Promise.all([lockScreen.show(SESSION_INFO), lockScreen.hide()]);
    PlaybackNotificationManager.enableControl.mockClear();

    await lockScreen.show(SESSION_INFO);

    const { calls } = PlaybackNotificationManager.enableControl.mock;
    expect(calls.filter(([, isEnabled]) => isEnabled).map(([name]) => name)).toEqual([
      'play',
      'pause',
      'stop',
    ]);
  });

  it('reports a dismissed Android notification as Stop', () => {
    const { lockScreen, emitEvent } = createServices('android');
    const listener = jest.fn();
    lockScreen.subscribe(listener);

    emitEvent('playbackNotificationDismissed', {});

    expect(listener.mock.calls).toEqual([['stop']]);
  });
});
