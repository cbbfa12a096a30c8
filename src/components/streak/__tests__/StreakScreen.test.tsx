import { screen } from '@testing-library/react-native';

import { foregroundChanged } from '@/src/store/lifecycleSlice';
import { saveSession } from '@/src/store/sessions/sessionHistorySlice';
import { createSession } from '@/testing/createPracticeRecords';
import { advanceTime, dispatchAction, renderApp } from '@/testing/renderApp';

async function renderOnMondayNight(dates) {
  jest.useFakeTimers({ now: new Date('2027-01-11T23:59:59') });
  const app = await renderApp('/streak');
  for (const date of dates) await dispatchAction(app.store, saveSession(createSession(date)));
  return app;
}

it('invites a first session', async () => {
  await renderOnMondayNight([]);

  expect(screen.getByRole('img', { name: '0 days in a row' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Start a session' })).toBeOnTheScreen();
});

it('shows the current streak and the totals', async () => {
  await renderOnMondayNight(['2027-01-01', '2027-01-02', '2027-01-03', '2027-01-11']);

  expect(screen.getByRole('img', { name: '1 day in a row' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Best: 3')).toBeOnTheScreen();
  expect(screen.getByLabelText('Total time: 1 h 20')).toBeOnTheScreen();
});

it('marks the active days among 30', async () => {
  await renderOnMondayNight(['2027-01-01', '2027-01-11']);

  expect(screen.getByRole('img', { name: 'Today: 1 session' })).toBeOnTheScreen();
  expect(screen.getByRole('img', { name: 'January 1, 2027: 1 session' })).toBeOnTheScreen();
  expect(screen.getAllByRole('img', { name: /no session$/ })).toHaveLength(28);
});

it('moves to the next day at midnight', async () => {
  await renderOnMondayNight(['2027-01-11']);

  await advanceTime(2000);

  expect(screen.getByRole('img', { name: 'Today: no session' })).toBeOnTheScreen();
});

it('follows the date on return from the background', async () => {
  const { store } = await renderOnMondayNight(['2027-01-11']);
  await dispatchAction(store, foregroundChanged(false));
  jest.setSystemTime(new Date('2027-01-13T08:00'));

  await dispatchAction(store, foregroundChanged(true));

  expect(screen.getByRole('img', { name: '0 days in a row' })).toBeOnTheScreen();
});
