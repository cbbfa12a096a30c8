import moment from 'moment';

import { createSession } from '@/testing/createPracticeRecords';

import { openApp } from '../support/app';
import { defineScreenshots } from '../support/screenshots';

const EARLIER_DAYS_AGO = [14, 15, 17, 18, 19, 22, 23, 24, 25, 28, 29];

function createSessions(firstDaysAgo: number) {
  const recentDaysAgo = Array.from({ length: 12 }, (_, index) => firstDaysAgo + index);
  return [...recentDaysAgo, ...EARLIER_DAYS_AGO].map((daysAgo) =>
    createSession(moment().subtract(daysAgo, 'days').format('YYYY-MM-DD')),
  );
}

const SESSIONS_BY_SCREENSHOT = {
  streak: createSessions(0),
  'streak-pending': createSessions(1),
  'streak-first-use': [],
};

for (const [name, sessions] of Object.entries(SESSIONS_BY_SCREENSHOT)) {
  defineScreenshots(name, async ({ page, capture }) => {
    await openApp(page, '/streak', { records: { sessions } });
    await capture(name);
  });
}
