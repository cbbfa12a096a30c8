import { screen } from '@testing-library/react-native';
import { store as routerStore } from 'expo-router/build/global-state/router-store';

import { saveSession } from '@/src/store/sessions/sessionHistorySlice';
import { toggleFavorite } from '@/src/store/tones/toneThunks';
import { pressControl } from '@/testing/pressControl';
import { advanceTime, dispatchAction, renderApp } from '@/testing/renderApp';

import { chooseGridLayout } from '../chooseGridLayout';

/** Opens Home at 23:59 on the day of a completed session. */
async function renderAfterSession() {
  jest.useFakeTimers({ now: new Date(2027, 0, 4, 23, 59) });
  const { store } = await renderApp('/');
  const session = {
    id: 'session-1',
    kind: 'timer',
    status: 'completed',
    startedAt: new Date(2027, 0, 4, 9).toISOString(),
    localDate: '2027-01-04',
    plannedMin: 1,
    elapsedSec: 60,
  };
  await dispatchAction(store, saveSession(session));
}

it.each([
  ['Tuner', '/tuner'],
  ['Generator', '/generator'],
  ['Analyzer', '/analyzer'],
  ['Spectrum', '/spectrum'],
  ['Waterfall', '/waterfall'],
  ['Binaural', '/binaural'],
  ['Resequencer', '/resequencer'],
  ['Timer', '/session'],
  ['Breathing', '/breathing'],
  ['Tone library', '/tones'],
  ['Streak', '/streak'],
  [/Start a streak/, '/streak'],
  [/Find a tone you love/, '/tones'],
])('opens from %s the route %s', async (buttonName, expectedPathname) => {
  await renderApp('/');
  await pressControl('button', buttonName);
  expect(routerStore.getRouteInfo().pathname).toBe(expectedPathname);
});

it('shows the streak after a completed session', async () => {
  await renderAfterSession();
  expect(screen.getByTestId('home-streak')).toHaveAccessibleName(
    '1 day streak. You practiced today',
  );
});

it('updates the streak when the date changes while it is open', async () => {
  await renderAfterSession();
  await advanceTime(61_000);
  expect(screen.getByTestId('home-streak')).toHaveAccessibleName(
    '1 day streak. Practice today to keep it going',
  );
});

it('plays a favorite', async () => {
  const { store, services } = await renderApp('/');
  await dispatchAction(store, toggleFavorite('solfeggio-528'));
  await pressControl('button', 'Play Solfeggio Mi, 528 Hz');
  expect(services.audioEngine.getSoundingFrequencies()).toEqual([528]);
});

it('shows the high-pitch notice while a repellent favorite plays', async () => {
  const { store } = await renderApp('/');
  await dispatchAction(store, toggleFavorite('pet-repel-19000'));
  await pressControl('button', /^Play Whistle II/);
  expect(screen.getByText(/Don’t turn it up/)).toBeOnTheScreen();
});

it('translates the tool titles after the language switch', async () => {
  await renderApp('/');
  await pressControl('button', 'Change language: English');
  await pressControl('radio', /Kiswahili/);
  expect(screen.getByRole('button', { name: 'Kichanganuzi' })).toBeOnTheScreen();
});

it.each([
  ['Resequencer', 358, 1, 3],
  ['Reséquenceur', 288, 1, 3],
  ['Ressequenciador', 288, 1, 2],
  ['Resequencer', 358, 2, 2],
  ['Ressequenciador', 288, 2, 1],
])(
  'fits %s in %d points at font scale %d with %d columns',
  (title, width, fontScale, expectedCount) => {
    expect(chooseGridLayout([title], width, fontScale).columnCount).toBe(expectedCount);
  },
);
