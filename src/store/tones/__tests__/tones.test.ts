import { startTestStore } from '@/testing/startTestStore';

import { saveChangedRecords } from '../../persistence/storageThunks';
import { selectCustomTones } from '../customTonesSlice';
import { selectFavorites } from '../favoritesSlice';
import { selectFavoriteTones } from '../toneSelectors';
import { createFavoriteTone, deleteCustomTone, toggleFavorite } from '../toneThunks';

const BOWL = { name: 'Big bowl', hz: 136.1, waveform: 'triangle' };

function getFavoriteToneIds(store) {
  return selectFavoriteTones(store.getState()).map(({ id }) => id);
}

it('lists favorites in the order of the library', async () => {
  const { store } = await startTestStore();
  ['chakra-root', 'mood-432', 'solfeggio-528'].forEach((id) => store.dispatch(toggleFavorite(id)));
  expect(getFavoriteToneIds(store)).toEqual(['solfeggio-528', 'chakra-root', 'mood-432']);
});

it('removes a favorite on the second toggle', async () => {
  const { store } = await startTestStore();
  store.dispatch(toggleFavorite('solfeggio-528'));
  store.dispatch(toggleFavorite('solfeggio-528'));
  expect(selectFavorites(store.getState())).toEqual([]);
});

it('omits a favorite whose tone does not exist', async () => {
  const { store } = await startTestStore();
  store.dispatch(toggleFavorite('unknown-tone'));
  expect(getFavoriteToneIds(store)).toEqual([]);
});

it('keeps a saved tone and its favorite record across a relaunch', async () => {
  const { store, services } = await startTestStore();
  store.dispatch(createFavoriteTone(BOWL));
  await store.dispatch(saveChangedRecords());

  const state = (await startTestStore(services)).store.getState();
  const [tone] = selectCustomTones(state);
  expect(tone).toMatchObject(BOWL);
  expect(selectFavorites(state)).toMatchObject([{ toneId: tone.id, toneKind: 'custom' }]);
});

it('deletes the favorite record together with its custom tone', async () => {
  const { store } = await startTestStore();
  store.dispatch(toggleFavorite('solfeggio-528'));
  store.dispatch(createFavoriteTone(BOWL));
  store.dispatch(deleteCustomTone(selectCustomTones(store.getState())[0].id));
  expect(selectCustomTones(store.getState())).toEqual([]);
  expect(selectFavorites(store.getState())).toMatchObject([
    { toneId: 'solfeggio-528', toneKind: 'preset' },
  ]);
});
