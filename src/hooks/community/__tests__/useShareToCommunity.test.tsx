import { act, renderHook } from '@testing-library/react-native';
import { Provider } from 'react-redux';

import { EMPTY_DRAFT, selectDraft, updateDraft } from '@/src/store/community/draftSlice';
import { listRequests } from '@/testing/community/fakeMembers';
import { startTestStore } from '@/testing/startTestStore';

import { ServicesContext } from '../../useServices';
import { useShareToCommunity } from '../useShareToCommunity';

const mockNavigate = jest.fn();
jest.mock('expo-router', () => ({ useRouter: () => ({ navigate: mockNavigate }) }));

const TONE_432 = { toneId: 'mood-432', toneHz: 432, toneWaveform: null };

async function renderSharing(draft = {}) {
  const { store, services } = await startTestStore();
  store.dispatch(updateDraft(draft));
  mockNavigate.mockClear();
  const { result } = renderHook(useShareToCommunity, {
    wrapper: ({ children }) => (
      <ServicesContext value={services}>
        <Provider store={store}>{children}</Provider>
      </ServicesContext>
    ),
  });
  return {
    services,
    getDraft: () => selectDraft(store.getState()),
    shareTone: (...parameters) => act(async () => result.current.shareTone(...parameters)),
    shareText: (...parameters) => act(async () => result.current.shareText(...parameters)),
  };
}

it('fills the draft with all of a long text and its tone', async () => {
  const { getDraft, shareText } = await renderSharing();
  await shareText('a'.repeat(5000), 'mood-432');
  expect(getDraft()).toEqual({ text: 'a'.repeat(5000), tone: TONE_432, requestId: null });
});

it('puts the text in no URL, request or clipboard', async () => {
  const { services, shareText } = await renderSharing();
  await shareText('Private');
  expect(mockNavigate.mock.calls).toEqual([['/compose']]);
  expect(listRequests(services)).toEqual([]);
  expect(services.clipboard.text).toBe('');
});

it('attaches nothing for a tone that has been deleted', async () => {
  const { getDraft, shareText } = await renderSharing();
  await shareText('Entry', 'deleted-tone');
  expect(getDraft().tone).toBeNull();
});

it('attaches a tone to unsent text', async () => {
  const { getDraft, shareTone } = await renderSharing({ text: 'Unsent' });
  await shareTone('mood-432');
  expect(getDraft()).toMatchObject({ text: 'Unsent', tone: TONE_432 });
});

it.each([
  ['shareText', 'Other text'],
  ['shareTone', 'chakra-root'],
])('%s keeps an unsent draft if its replacement is declined', async (name, parameter) => {
  const draft = { ...EMPTY_DRAFT, text: 'Unsent', tone: TONE_432 };
  const sharing = await renderSharing(draft);
  sharing.services.dialogs.requestConfirmation.mockResolvedValue(false);
  await sharing[name](parameter);
  expect(sharing.getDraft()).toEqual(draft);
});

it('gives a replacing draft no requestId of the earlier one', async () => {
  const { getDraft, shareText } = await renderSharing({ text: 'Unsent', requestId: 'earlier' });
  await shareText('Other text');
  expect(getDraft()).toEqual({ ...EMPTY_DRAFT, text: 'Other text' });
});
