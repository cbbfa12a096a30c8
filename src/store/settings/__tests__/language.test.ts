import { i18n } from '@/src/i18n';
import { deleteLocalData, saveChangedRecords } from '@/src/store/persistence/storageThunks';
import { createFakeServices } from '@/testing/createFakeServices';
import { startTestStore } from '@/testing/startTestStore';

import { updateSettings } from '../settingsSlice';

it('takes a supported device language at first launch', async () => {
  await startTestStore(createFakeServices({ deviceLanguageCode: 'ht' }));
  expect(i18n.language).toBe('ht');
});

it('takes English for an unsupported device language', async () => {
  await startTestStore(createFakeServices({ deviceLanguageCode: 'de' }));
  expect(i18n.language).toBe('en');
});

it('prefers the stored language to the device language', async () => {
  const { store, services } = await startTestStore(
    createFakeServices({ deviceLanguageCode: 'fr' }),
  );
  store.dispatch(updateSettings({ language: 'sw' }));
  await store.dispatch(saveChangedRecords());
  await startTestStore(services);
  expect(i18n.language).toBe('sw');
});

it('returns to the device language when local data is deleted', async () => {
  const { store } = await startTestStore(createFakeServices({ deviceLanguageCode: 'fr' }));
  store.dispatch(updateSettings({ language: 'sw' }));
  await store.dispatch(deleteLocalData());
  expect(i18n.language).toBe('fr');
});
