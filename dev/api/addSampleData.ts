import type { SignInResult } from '@/src/api/generated';

import { getUtcDay, KPI_DAY_COUNT } from './adminRoutes';
import { addAccount, addPost, addToken } from './fakeDatabase';
import type { FakeAccount, FakeDatabase, FakePost } from './fakeDatabase';
import { createProfile } from './fakeResponses';

export const SAMPLE_POST_COUNT = 2000;

const AUTHOR_NAMES = ['Low B', 'Evening bath', 'Studio 3', 'Sample Member', 'Slow drone'];

const SAMPLE_POSTS: (Pick<FakePost, 'text'> & Partial<FakePost>)[] = [
  {
    text: 'Measured my largest bowl and saved it. It sits just under C♯.',
    toneHz: 136.1,
    toneWaveform: 'sine',
  },
  {
    text: 'Twenty minutes with this one before sleep, fading out slowly.',
    toneId: 'solfeggio-528',
    toneHz: 528,
  },
  { text: 'Found the hum with the waterfall. It was the dimmer.' },
  { text: 'Seven days of box breathing before bed. The streak helps.' },
  { text: 'I can’t hear this one at all. Can you?', toneId: 'mosquito-18000', toneHz: 18_000 },
  { text: 'A soft drone to practise scales over.', toneHz: 146.8, toneWaveform: 'triangle' },
  { text: 'How I open a sound bath:\n' + '\nOne bowl, struck once, left to fade.'.repeat(12) },
  { text: 'Both layers, very quietly, while I read.', toneId: 'dna-layered', toneHz: 1420 },
  { text: 'Tuned the whole guitar to this one tonight.', toneId: 'mood-432', toneHz: 432 },
  { text: 'My favorite for slow mornings.', toneId: 'solfeggio-528', toneHz: 528 },
  { text: 'Low B finally reads steady on the five-string.' },
];

export type SampleLogin = Pick<SignInResult, 'token' | 'profile'>;

function addSamplePosts(database: FakeDatabase, authors: FakeAccount[]): void {
  for (let index = SAMPLE_POST_COUNT - 1; index >= 0; index -= 1) {
    const ageMinutes = 4 + 75 * index + 500 * (1 - Math.cos(index / 9));
    addPost(database, {
      ...SAMPLE_POSTS[index % SAMPLE_POSTS.length],
      author: authors[index % authors.length],
      createdAt: new Date(Date.now() - 60_000 * ageMinutes).toISOString(),
      likerUids: new Set(Array.from({ length: (14 + 23 * index) % 31 }, (_, uid) => String(uid))),
    });
  }
  database.posts[10].reportCount = 1;
  addPost(database, {
    author: addAccount(database, { email: 'deals@example.com', displayName: 'Best deals' }),
    text: 'Cheap followers for sale, message me.',
    reportCount: 3,
    isHidden: true,
  });
}

function addSampleUsage(database: FakeDatabase): void {
  for (let ageDays = 0; ageDays < KPI_DAY_COUNT; ageDays += 1) {
    const openCount = 140 - 3 * ageDays + ((ageDays * 19) % 7) * 5;
    const event = { event: 'open', day: getUtcDay(ageDays) } as const;
    database.usageEvents.push(...Array.from({ length: openCount }, () => event));
  }
}

/** Fills an empty database, and returns two logins whose tokens are the same in every run. */
export function addSampleData(database: FakeDatabase): Record<'member' | 'admin', SampleLogin> {
  const authors = AUTHOR_NAMES.map((displayName, index) =>
    addAccount(database, { email: `author${index}@example.com`, displayName }),
  );
  const member = Object.assign(authors[AUTHOR_NAMES.indexOf('Sample Member')], {
    email: 'member@example.com',
  });
  const admin = addAccount(database, {
    email: 'admin@example.com',
    displayName: 'Sample Admin',
    role: 'admin',
  });
  addSamplePosts(database, authors);
  addSampleUsage(database);
  return {
    member: { token: addToken(database, member), profile: createProfile(member) },
    admin: { token: addToken(database, admin), profile: createProfile(admin) },
  };
}
