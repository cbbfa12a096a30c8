import { foregroundChanged } from '@/src/store/lifecycleSlice';
import { deleteLocalData } from '@/src/store/persistence/storageThunks';
import { selectToast } from '@/src/store/toastSlice';
import { removeCustomTone, saveCustomTone } from '@/src/store/tones/customTonesSlice';
import { startAudioTest } from '@/testing/audio/startAudioTest';

import { selectPlayingSound } from '../playbackSelectors';
import {
  selectIsHeadphonePromptVisible,
  selectPausedSound,
  selectReferenceToneHz,
} from '../playbackSlice';
import { playReferenceTone, playSound, stopSound, toggleSound } from '../playbackThunks';
import {
  previewSoundSettings,
  saveSoundSettings,
  selectSoundSettings,
} from '../soundSettingsSlice';

jest.useFakeTimers();

const TONE = { kind: 'tone', toneId: 'solfeggio-528' };
const ALPHA = { kind: 'binaural', band: 'alpha' };
const GENERATOR = { kind: 'generator' };

it('leaves the output closed until something plays', async () => {
  const { services } = await startAudioTest();

  expect(services.audioOutput.open).not.toHaveBeenCalled();
});

it('stops the previous tone when another starts', async () => {
  const { engine, dispatch } = await startAudioTest();
  await dispatch(playSound(TONE));

  await dispatch(playSound(GENERATOR));

  expect(engine.getSoundingFrequencies()).toEqual([440]);
});

it('stops a playing tone when it is toggled', async () => {
  const { engine, dispatch } = await startAudioTest();
  await dispatch(toggleSound(TONE));

  await dispatch(toggleSound({ ...TONE }));

  expect(engine.getSoundingFrequencies()).toEqual([]);
});

it('stays silent and closes the output if the tone is stopped while the output opens', async () => {
  const { engine, services, dispatch } = await startAudioTest();

  await dispatch((innerDispatch) => [playSound(TONE), stopSound()].forEach(innerDispatch));

  expect(engine.getConnectedOscillators()).toEqual([]);
  expect(services.audioOutput.isOpen).toBe(false);
});

it('silences a custom tone that is deleted', async () => {
  const { engine, dispatch } = await startAudioTest();
  const createdAt = new Date().toISOString();
  await dispatch(saveCustomTone({ id: 'om', name: 'Om', hz: 136.1, waveform: 'sine', createdAt }));
  await dispatch(playSound({ kind: 'tone', toneId: 'om' }));
  expect(engine.getSoundingFrequencies()).toEqual([136.1]);

  await dispatch(removeCustomTone('om'));

  expect(engine.getSoundingFrequencies()).toEqual([]);
});

it('silences the tone when local data is deleted', async () => {
  const { engine, dispatch } = await startAudioTest();
  await dispatch(playSound(TONE));

  await dispatch(deleteLocalData());

  expect(engine.getSoundingFrequencies()).toEqual([]);
});

it('does not restart a tone on returning from the background', async () => {
  const { getState, dispatch } = await startAudioTest();
  await dispatch(playSound(TONE));

  await dispatch(foregroundChanged(false), foregroundChanged(true));

  expect(selectPlayingSound(getState())).toBeNull();
});

it('pauses and shows an error if the output cannot open', async () => {
  const { services, getState, dispatch } = await startAudioTest();
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  services.audioOutput.open.mockRejectedValueOnce(new Error('session is busy'));

  await dispatch(playSound(TONE));

  expect(selectPausedSound(getState())).toEqual(TONE);
  expect(selectToast(getState()).messageKey).toBe('playback.outputFailed');
});

describe('a previewed setting', () => {
  it('is heard without a write to storage', async () => {
    const { engine, services, dispatch } = await startAudioTest();
    await dispatch(playSound(GENERATOR));

    await dispatch(previewSoundSettings({ generatorHz: 1000 }));

    expect(engine.getSoundingFrequencies()).toEqual([1000]);
    expect(services.storage.entries.size).toBe(0);
  });

  it('gives way to the saved value', async () => {
    const { getState, dispatch } = await startAudioTest();

    await dispatch(previewSoundSettings({ volume: 0.9 }), saveSoundSettings({ volume: 0.5 }));

    expect(selectSoundSettings(getState()).volume).toBe(0.5);
  });
});

describe('a call', () => {
  it('pauses the tone', async () => {
    const { engine, services, getState, dispatch } = await startAudioTest();
    await dispatch(playSound(TONE));

    services.audioOutput.emitInterruption();

    expect(engine.getSoundingFrequencies()).toEqual([]);
    expect(selectPausedSound(getState())).toEqual(TONE);
  });

  it('leaves no unfinished fade to sound when the frozen output reopens', async () => {
    const { engine, services, dispatch } = await startAudioTest();
    await dispatch(playSound(TONE));
    services.audioOutput.emitInterruption();

    await dispatch(playSound(GENERATOR));

    expect(services.audioOutput.open).toHaveBeenCalledTimes(2);
    expect(engine.getConnectedOscillators().map(({ options }) => options.frequency)).toEqual([440]);
  });
});

describe('headphones', () => {
  it('are requested for a binaural beat, and nothing plays', async () => {
    const { services, getState, dispatch } = await startAudioTest();

    await dispatch(playSound(ALPHA));

    expect(selectIsHeadphonePromptVisible(getState())).toBe(true);
    expect(services.audioOutput.open).not.toHaveBeenCalled();
  });

  it('dismiss the prompt when connected', async () => {
    const { services, getState, dispatch } = await startAudioTest();
    await dispatch(playSound(ALPHA));

    services.headphones.setConnected(true);

    expect(selectIsHeadphonePromptVisible(getState())).toBe(false);
  });

  it('pause a tone when unplugged, so that it does not move to the speaker', async () => {
    const { services, getState, dispatch } = await startAudioTest({ hasHeadphones: true });
    await dispatch(playSound(TONE));

    services.headphones.setConnected(false);

    expect(selectPausedSound(getState())).toEqual(TONE);
  });

  it('leave a tone on the speaker alone when another device changes', async () => {
    const { engine, services, dispatch } = await startAudioTest();
    await dispatch(playSound(TONE));

    services.headphones.setConnected(false);

    expect(engine.getSoundingFrequencies()).toEqual([528]);
  });
});

describe('the reference tone', () => {
  it('replaces the tone and reports its own end', async () => {
    const { engine, getState, dispatch, advanceSeconds } = await startAudioTest();
    await dispatch(playSound(TONE), playReferenceTone(110));
    expect(selectReferenceToneHz(getState())).toBe(110);

    await advanceSeconds(2.1);

    expect(selectReferenceToneHz(getState())).toBeNull();
    expect(engine.getSoundingFrequencies()).toEqual([]);
  });

  it('sounds for its full length when requested again', async () => {
    const { getState, dispatch, advanceSeconds } = await startAudioTest();
    await dispatch(playReferenceTone(110));
    await advanceSeconds(1.5);

    await dispatch(playReferenceTone(110));
    await advanceSeconds(1.5);

    expect(selectReferenceToneHz(getState())).toBe(110);
  });
});
