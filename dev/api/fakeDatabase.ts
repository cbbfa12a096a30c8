import type { FeedPost, LiveEvent, UsageEvent, UserProfile } from '@/src/api/generated';

export interface FakeAccount extends UserProfile {
  blockedUids: Set<string>;
}

type PostContent = Pick<FeedPost, 'text' | 'toneId' | 'toneHz' | 'toneWaveform' | 'createdAt'>;

export interface FakePost extends PostContent {
  id: string;
  author: FakeAccount;
  requestId: string | null;
  isHidden: boolean;
  likerUids: Set<string>;
  /** Everyone who has ever reported the post. `reportCount` omits the reports that Restore dismissed. */
  reporterUids: Set<string>;
  reportCount: number;
}

export interface LiveSubscriber {
  token: string;
  sendEvent: (event: LiveEvent) => void;
  closeAsUnauthenticated: () => void;
}

export interface FakeDatabase {
  lastId: number;
  accounts: FakeAccount[];
  accountByToken: Map<string, FakeAccount>;
  codeByEmail: Map<string, string>;
  /** Newest first. Ids rise with each insertion, so an id also serves as a cursor. */
  posts: FakePost[];
  usageEvents: (UsageEvent & { day: string })[];
  eventTimesByQuota: Map<string, number[]>;
  subscribers: Set<LiveSubscriber>;
}

export function createFakeDatabase(): FakeDatabase {
  return {
    lastId: 0,
    accounts: [],
    accountByToken: new Map(),
    codeByEmail: new Map(),
    posts: [],
    usageEvents: [],
    eventTimesByQuota: new Map(),
    subscribers: new Set(),
  };
}

/** Returns UUIDs in ascending order, and the same sequence in every run. */
function createId(database: FakeDatabase): string {
  database.lastId += 1;
  return `00000000-0000-4000-8000-${String(database.lastId).padStart(12, '0')}`;
}

export function addAccount(
  database: FakeDatabase,
  fields: Pick<UserProfile, 'email'> & Partial<UserProfile>,
): FakeAccount {
  const account: FakeAccount = {
    uid: createId(database),
    displayName: `Legato ${1000 + database.accounts.length}`,
    role: 'member',
    isSuspended: false,
    createdAt: new Date().toISOString(),
    blockedUids: new Set(),
    ...fields,
  };
  database.accounts.push(account);
  return account;
}

export function addToken(database: FakeDatabase, account: FakeAccount): string {
  const token = `fake-token-${createId(database)}`;
  database.accountByToken.set(token, account);
  return token;
}

export function revokeToken(database: FakeDatabase, token: string): void {
  database.accountByToken.delete(token);
  for (const subscriber of database.subscribers) {
    if (subscriber.token === token) subscriber.closeAsUnauthenticated();
  }
}

export function publishEvent(
  database: FakeDatabase,
  type: LiveEvent['type'],
  post: FakePost,
): void {
  for (const { token, sendEvent } of database.subscribers) {
    const isBlocked = database.accountByToken.get(token)?.blockedUids.has(post.author.uid);
    if (type === 'removed' || !isBlocked) sendEvent({ type, postId: post.id });
  }
}

export function addPost(
  database: FakeDatabase,
  fields: Pick<FakePost, 'author' | 'text'> & Partial<FakePost>,
): FakePost {
  const post: FakePost = {
    id: createId(database),
    toneId: null,
    toneHz: null,
    toneWaveform: null,
    createdAt: new Date().toISOString(),
    requestId: null,
    isHidden: false,
    likerUids: new Set(),
    reporterUids: new Set(),
    reportCount: 0,
    ...fields,
  };
  database.posts.unshift(post);
  publishEvent(database, 'created', post);
  return post;
}

export function deletePost(database: FakeDatabase, post: FakePost): void {
  database.posts = database.posts.filter((otherPost) => otherPost !== post);
  publishEvent(database, 'removed', post);
}
