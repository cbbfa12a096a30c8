import { fireEvent, screen } from '@testing-library/react-native';

import { saveChangedRecords } from '@/src/store/persistence/storageThunks';
import { saveSnapshot, selectSnapshots } from '@/src/store/snapshots/snapshotsSlice';
import { createSnapshot } from '@/testing/createSnapshot';
import { pressControl } from '@/testing/pressControl';
import { advanceTime, dispatchAction, layOutPlots, renderApp } from '@/testing/renderApp';
import { startTestStore } from '@/testing/startTestStore';

// Metro bundles the source. In the CommonJS build, Babel does not recognize the gestures' worklets.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
  jest.requireActual('react-native-gesture-handler/src/components/ReanimatedSwipeable'),
);

const createLocalTime = (day, hour) => new Date(2027, 0, day, hour).toISOString();
const SNAPSHOTS = [
  createSnapshot({ id: 'fridge', label: 'Fridge', takenAt: createLocalTime(4, 23) }),
  createSnapshot({ id: 'gong', label: 'Gong', takenAt: createLocalTime(5, 9) }),
  createSnapshot({ id: 'bowl', label: 'Bowl', takenAt: createLocalTime(5, 0) }),
];

async function openWithSnapshots(route) {
  const app = await renderApp(route);
  for (const snapshot of SNAPSHOTS) await dispatchAction(app.store, saveSnapshot(snapshot));
  layOutPlots();
  return app;
}

const listIds = (store) => selectSnapshots(store.getState()).map(({ id }) => id);

async function runDeleteAction(name) {
  fireEvent(screen.getByRole('button', { name }), 'accessibilityAction', {
    nativeEvent: { actionName: 'delete' },
  });
  await advanceTime();
}

describe('snapshot list', () => {
  it('offers the spectrum when it is empty', async () => {
    await renderApp('/snapshots');
    expect(screen.getByRole('button', { name: 'Open Spectrum' })).toBeOnTheScreen();
  });

  it('lists snapshots newest first, under their local date', async () => {
    const { store, services } = await startTestStore();
    SNAPSHOTS.forEach((snapshot) => store.dispatch(saveSnapshot(snapshot)));
    await store.dispatch(saveChangedRecords());

    await renderApp('/snapshots', services);

    const texts = screen.getAllByText(/^(Jan|Fridge|Gong|Bowl)/).map((text) => text.props.children);
    expect(texts).toEqual(['Jan 5, 2027', 'Gong', 'Bowl', 'Jan 4, 2027', 'Fridge']);
  });

  it('deletes through the screen reader action after confirmation', async () => {
    const { store } = await openWithSnapshots('/snapshots');
    await runDeleteAction(/Bowl/);
    expect(listIds(store)).toEqual(['gong', 'fridge']);
  });

  it('keeps the snapshot when the confirmation is cancelled', async () => {
    const { store, services } = await openWithSnapshots('/snapshots');
    services.dialogs.requestConfirmation.mockResolvedValue(false);
    await runDeleteAction(/Bowl/);
    expect(listIds(store)).toEqual(['gong', 'bowl', 'fridge']);
  });
});

describe('snapshot detail', () => {
  it('shows the twelve frozen bands', async () => {
    await openWithSnapshots('/snapshots/bowl');
    expect(screen.getAllByTestId('level-row')).toHaveLength(12);
    expect(screen.getByLabelText(/^267\sHz, 77%, about 79 decibels$/)).toBeOnTheScreen();
  });

  it('stores the label and the note as they are typed', async () => {
    const { services } = await openWithSnapshots('/snapshots/bowl');

    fireEvent.changeText(screen.getByLabelText('Label'), 'Large bowl');
    fireEvent.changeText(screen.getByLabelText('Note'), 'Felt mallet');
    await advanceTime();

    screen.unmount();
    const { store } = await startTestStore(services);
    expect(selectSnapshots(store.getState())[1]).toMatchObject({
      label: 'Large bowl',
      note: 'Felt mallet',
    });
  });

  it('says when the label has reached its limit', async () => {
    await openWithSnapshots('/snapshots/bowl');
    fireEvent.changeText(screen.getByLabelText('Label'), 'x'.repeat(60));
    expect(screen.getByText('You have reached the limit of 60 characters.')).toBeOnTheScreen();
  });

  it('deletes the snapshot and shows the list', async () => {
    const { store } = await openWithSnapshots('/snapshots/bowl');

    await pressControl('button', 'Delete');

    expect(listIds(store)).toEqual(['gong', 'fridge']);
    expect(screen.getByRole('button', { name: /Gong/ })).toBeOnTheScreen();
  });

  it('explains a link to a snapshot that does not exist', async () => {
    await renderApp('/snapshots/unknown');
    expect(screen.getByText('Snapshot not found')).toBeOnTheScreen();
  });
});
