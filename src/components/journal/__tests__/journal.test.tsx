import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { selectEntries, selectUnsavedDrafts } from '@/src/store/journal/journalSlices';
import { encodeRecord } from '@/src/store/persistence/recordFormat';
import { createFakeServices } from '@/testing/createFakeServices';
import { createEntry, createSession } from '@/testing/createPracticeRecords';
import { createMemoryStorage } from '@/testing/fakes/createMemoryStorage';
import { pressControl, pressControlTwice } from '@/testing/pressControl';
import { advanceTime, renderApp } from '@/testing/renderApp';

const SESSION = createSession('2027-01-04', { id: 'session', toneId: 'solfeggio-528' });
const BATH = createEntry({ id: 'bath' });
const GONG = createEntry({
  id: 'gong',
  title: 'Séance au gong',
  toneId: 'deleted',
  createdAt: '2027-01-06T10:00:00.000Z',
});

function renderJournal(route = '/journal') {
  const storage = createMemoryStorage({
    'antinode/sessions/session': encodeRecord(SESSION),
    'antinode/journalEntries/bath': encodeRecord(BATH),
    'antinode/journalEntries/gong': encodeRecord(GONG),
  });
  return renderApp(route, createFakeServices({ storage }));
}

async function openEntry(title = /^Evening bath/) {
  const app = await renderJournal();
  await pressControl('button', title);
  return app;
}

async function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

async function goBack() {
  act(() => router.back());
  await advanceTime();
}

function getListedTitles() {
  return screen
    .getAllByRole('button', { name: /Mood: / })
    .map(({ props }) => props.accessibilityLabel.split(',')[0]);
}

function findEntry(store, title) {
  return selectEntries(store.getState()).find((entry) => entry.title === title);
}

describe('the list', () => {
  it('shows the newest entry first', async () => {
    await renderJournal();
    expect(getListedTitles()).toEqual(['Séance au gong', 'Evening bath']);
  });

  it('narrows to the entries that match the search', async () => {
    await renderJournal();
    await typeText('Search entries', ' SEANCE ');
    expect(getListedTitles()).toEqual(['Séance au gong']);
  });

  it('clears a search that would hide a new entry', async () => {
    await renderJournal();
    await typeText('Search entries', 'gong');
    await pressControl('button', 'New entry');
    await typeText('Title', 'Morning');
    await pressControl('button', 'Save');
    expect(getListedTitles()).toContain('Morning');
  });

  it.each(['New entry', /^Evening bath/])(
    'opens one editor on a double tap of %s',
    async (name) => {
      await renderJournal();
      await pressControlTwice('button', name);
      await goBack();
      expect(getListedTitles()).toEqual(['Séance au gong', 'Evening bath']);
    },
  );

  it('offers a draft after the app was killed', async () => {
    const { services } = await renderJournal('/journal-entry');
    await typeText('Experience', 'Half a thought');
    screen.unmount();
    await renderApp('/journal', createFakeServices({ storage: services.storage }));
    await pressControl('button', /Unsaved draft/);
    expect(screen.getByLabelText('Experience')).toHaveDisplayValue('Half a thought');
  });
});

describe('links', () => {
  it('come from the route of a new entry', async () => {
    const { store } = await renderJournal('/journal-entry?sessionId=session&toneId=mood-432');
    await typeText('Title', 'Linked');
    await pressControl('button', 'Save');
    expect(findEntry(store, 'Linked')).toMatchObject({ sessionId: 'session', toneId: 'mood-432' });
  });

  it('ignore a route parameter that names no record', async () => {
    const { store } = await renderJournal('/journal-entry?sessionId=unknown&toneId=unknown');
    await typeText('Title', 'Unlinked');
    await pressControl('button', 'Save');
    const { sessionId, toneId } = findEntry(store, 'Unlinked');
    expect([sessionId, toneId]).toEqual([undefined, undefined]);
  });

  it('take the tone of a chosen session', async () => {
    const { store } = await openEntry();
    await pressControl('button', 'Session: None');
    await pressControl('radio', /^Timer · 20/);
    await pressControl('button', 'Save');
    expect(findEntry(store, BATH.title)).toMatchObject({
      sessionId: 'session',
      toneId: 'solfeggio-528',
    });
  });

  it('can drop a tone that was deleted', async () => {
    const { store } = await openEntry(/^Séance/);
    await pressControl('button', 'Tone: Deleted tone');
    await pressControl('radio', 'None');
    await pressControl('button', 'Save');
    expect(findEntry(store, GONG.title).toneId).toBeUndefined();
  });
});

describe('leaving the editor', () => {
  it('does not ask without changes', async () => {
    const { services } = await openEntry();
    await goBack();
    expect(services.dialogs.requestConfirmation).not.toHaveBeenCalled();
  });

  it('does not ask after saving', async () => {
    const { services } = await openEntry();
    await typeText('Title', 'Edited');
    await pressControl('button', 'Save');
    expect(getListedTitles()).toEqual(['Séance au gong', 'Edited']);
    expect(services.dialogs.requestConfirmation).not.toHaveBeenCalled();
  });

  it('keeps the text if the user declines', async () => {
    const { services } = await openEntry();
    services.dialogs.requestConfirmation.mockResolvedValue(false);
    await typeText('Title', 'Edited');
    await goBack();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Edited');
  });

  it('keeps the draft when a screen above it returns to the feed', async () => {
    const { store, services } = await openEntry();
    await typeText('Title', 'Edited');
    await pressControl('button', 'Share to community');
    act(() => router.dismissTo('/community'));
    await advanceTime();
    expect(services.dialogs.requestConfirmation).not.toHaveBeenCalled();
    expect(selectUnsavedDrafts(store.getState())).toMatchObject([{ title: 'Edited' }]);
  });

  it('discards the draft if the user confirms', async () => {
    const { store } = await openEntry();
    await typeText('Title', 'Edited');
    await goBack();
    expect(getListedTitles()).toEqual(['Séance au gong', 'Evening bath']);
    expect(selectUnsavedDrafts(store.getState())).toEqual([]);
  });
});

describe('the editor', () => {
  it('states the limit as the body nears it', async () => {
    await openEntry();
    await typeText('Experience', 'a'.repeat(18_000));
    expect(screen.getByText('18,000 of 20,000 characters')).toBeOnTheScreen();
  });

  it('keeps an oversized paste and refuses to save it', async () => {
    await openEntry();
    await typeText('Experience', 'a'.repeat(25_000));
    expect(screen.getByLabelText('Experience').props.value).toHaveLength(25_000);
    expect(screen.getByRole('alert')).toHaveTextContent(/^5,000 over the limit/);
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  it('asks for text before it saves an empty entry', async () => {
    await renderJournal('/journal-entry');
    await pressControl('button', 'Save');
    expect(screen.getByRole('alert')).toHaveTextContent('Write a title or a few words first.');
  });

  it('stays open with its text after a failed write', async () => {
    const { services } = await openEntry();
    jest.spyOn(services.storage, 'multiSet').mockRejectedValue(new Error('Disk full'));
    await typeText('Title', 'Edited');
    await pressControl('button', 'Save');
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Edited');
    expect(screen.getByRole('alert')).toHaveTextContent(/saved yet/);
  });

  it('gives the body all the space above the keyboard', async () => {
    await openEntry();
    await useKeyboardState.withImplementation(
      (select) => select({ isVisible: true, height: 300 }),
      async () => fireEvent(screen.getByLabelText('Experience'), 'focus'),
    );
    expect(screen.getByLabelText('Experience')).toBeVisible();
    expect(screen.queryByLabelText('Title')).toBeNull();
  });

  it('keeps an entry whose deletion is declined', async () => {
    const { store, services } = await openEntry();
    services.dialogs.requestConfirmation.mockResolvedValue(false);
    await pressControl('button', 'Delete entry');
    expect(findEntry(store, BATH.title)).toEqual(BATH);
  });

  it('asks only once to delete an edited entry', async () => {
    const { services } = await openEntry();
    await typeText('Title', 'Edited');
    await pressControl('button', 'Delete entry');
    expect(getListedTitles()).toEqual(['Séance au gong']);
    expect(services.dialogs.requestConfirmation).toHaveBeenCalledTimes(1);
  });

  it('copies the text to a post draft when it is shared', async () => {
    const { store } = await openEntry();
    await pressControl('button', 'Share to community');
    expect(store.getState().postDraft.records.current.text).toBe(`${BATH.title}\n\n${BATH.body}`);
  });

  it('reports an unknown id', async () => {
    await renderJournal('/journal-entry?id=unknown');
    expect(screen.getByText('Entry not found')).toBeOnTheScreen();
  });
});
