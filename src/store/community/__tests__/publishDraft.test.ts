import { createSignedInServices } from '@/testing/community/fakeMembers';
import { createCustomTone } from '@/testing/createCustomTone';
import { startTestStore } from '@/testing/startTestStore';

import { saveCustomTone } from '../../tones/customTonesSlice';
import { EMPTY_DRAFT, selectDraft, selectToneAttachment, updateDraft } from '../draftSlice';
import { publishDraft } from '../publishDraft';

async function startWithDraft(text) {
  const { store, services } = await startTestStore(createSignedInServices().services);
  store.dispatch(updateDraft({ text }));
  return { store, services };
}

/** The server creates the post, and its response does not arrive. */
async function publishWithTimeout(store, services) {
  services.network.condition = { responseDelayMs: 60_000 };
  const outcome = store.dispatch(publishDraft()).catch((error) => error);
  await jest.advanceTimersByTimeAsync(10_000);
  expect(await outcome).toMatchObject({ code: 'timeout' });
  services.network.condition = {};
}

const listPostTexts = (services) => services.apiDatabase.posts.map(({ text }) => text);

beforeEach(() => jest.useFakeTimers());

it('empties the draft after publishing it', async () => {
  const { store, services } = await startWithDraft(' Hello ');
  await store.dispatch(publishDraft());
  expect(listPostTexts(services)).toEqual(['Hello']);
  expect(selectDraft(store.getState())).toEqual(EMPTY_DRAFT);
});

it('posts once when a timed-out request is retried after a restart', async () => {
  const { store, services } = await startWithDraft('Once');
  await publishWithTimeout(store, services);
  const { store: restartedStore } = await startTestStore(services);
  await restartedStore.dispatch(publishDraft());
  expect(listPostTexts(services)).toEqual(['Once']);
});

it('keeps an edit that the retry of a timed-out request could not publish', async () => {
  const { store, services } = await startWithDraft('First');
  await publishWithTimeout(store, services);
  store.dispatch(updateDraft({ text: 'Edited' }));
  expect(await store.dispatch(publishDraft())).toMatchObject({ isEarlierVersion: true });
  await store.dispatch(publishDraft());
  expect(listPostTexts(services)).toEqual(['Edited', 'First']);
});

it('keeps a draft that is written while the previous one is being published', async () => {
  const { store } = await startWithDraft('First');
  const request = store.dispatch(publishDraft());
  store.dispatch(updateDraft({ text: 'Second' }));
  await request;
  expect(selectDraft(store.getState())).toEqual({ ...EMPTY_DRAFT, text: 'Second' });
});

it('sends only the frequency and waveform of a custom tone', async () => {
  const { store, services } = await startWithDraft('My bowl');
  const tone = createCustomTone({ name: 'Private name', hz: 136.1, waveform: 'triangle' });
  store.dispatch(saveCustomTone(tone));
  store.dispatch(updateDraft({ tone: selectToneAttachment(store.getState(), tone.id) }));
  await store.dispatch(publishDraft());
  expect(services.apiTransport.sendRequest.mock.lastCall[0].body).toEqual({
    text: 'My bowl',
    toneHz: 136.1,
    toneWaveform: 'triangle',
    requestId: expect.any(String),
  });
});
