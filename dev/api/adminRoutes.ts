import type { DailyCount, Kpis, MemberList, ReportedPostPage } from '@/src/api/generated';
import { zUsageEvent } from '@/src/api/generated/zod.gen';

import { deletePost, publishEvent } from './fakeDatabase';
import type { FakeDatabase, FakePost } from './fakeDatabase';
import { createFeedPost, createMemberList, createReportState, selectPage } from './fakeResponses';
import { parseBody, requireAccount, requireAdmin, requirePost, throwApiError } from './fakeRouting';
import type { RouteTable } from './fakeRouting';

export const KPI_DAY_COUNT = 30;

export function getUtcDay(ageDays: number): string {
  return new Date(Date.now() - ageDays * 86_400_000).toISOString().slice(0, 10);
}

/** Groups equal items, and returns each with its count, most frequent first. */
function countItems<Item extends object>(items: Item[]): (Item & { count: number })[] {
  const groups = new Map<string, Item & { count: number }>();
  for (const item of items) {
    const key = JSON.stringify(item);
    groups.set(key, { ...item, count: (groups.get(key)?.count ?? 0) + 1 });
  }
  return [...groups.values()].sort((a, b) => b.count - a.count);
}

function countByDay(timestamps: string[]): DailyCount[] {
  return Array.from({ length: KPI_DAY_COUNT }, (_, index) => {
    const day = getUtcDay(KPI_DAY_COUNT - 1 - index);
    return { day, count: timestamps.filter((timestamp) => timestamp.startsWith(day)).length };
  });
}

function listQueuedPosts(database: FakeDatabase): FakePost[] {
  return database.posts.filter((post) => post.isHidden || post.reportCount > 0);
}

function computeKpis(database: FakeDatabase): Kpis {
  const { usageEvents } = database;
  const posts = database.posts.filter((post) => post.createdAt >= getUtcDay(KPI_DAY_COUNT - 1));
  const sharedTones = posts.flatMap(({ toneId }) => (toneId === null ? [] : [{ toneId }]));
  const openDays = usageEvents.filter(({ event }) => event === 'open').map(({ day }) => day);
  const queuedPosts = listQueuedPosts(database);
  return {
    dailyActiveUsers: countByDay(openDays),
    postsPerDay: countByDay(posts.map((post) => post.createdAt)),
    mostSharedTones: countItems(sharedTones).slice(0, 10),
    usageTotals: countItems(usageEvents.map(({ event, toneId = null }) => ({ event, toneId }))),
    reportedPostCount: queuedPosts.length,
    hiddenPostCount: queuedPosts.filter((post) => post.isHidden).length,
    reportedPosts: selectPage(queuedPosts, null).posts.map(createReportState),
  };
}

export const ADMIN_ROUTES: RouteTable = {
  'POST /usage'(context) {
    context.database.usageEvents.push({ ...parseBody(context, zUsageEvent), day: getUtcDay(0) });
  },

  'GET /admin/kpis'(context): Kpis {
    requireAdmin(context);
    return computeKpis(context.database);
  },

  'GET /admin/reported-posts'(context): ReportedPostPage {
    const admin = requireAdmin(context);
    const { posts, nextCursor } = selectPage(listQueuedPosts(context.database), context.cursor);
    return {
      posts: posts.map((post) => ({
        ...createFeedPost(post, admin),
        isAuthorSuspended: post.author.isSuspended,
      })),
      nextCursor,
    };
  },

  'POST /admin/posts/{id}/remove'(context) {
    requireAdmin(context);
    deletePost(context.database, requirePost(context));
  },

  'POST /admin/posts/{id}/restore'(context) {
    requireAdmin(context);
    Object.assign(requirePost(context), { isHidden: false, reportCount: 0 });
  },

  'GET /admin/suspensions'(context): MemberList {
    requireAdmin(context);
    return createMemberList(context.database.accounts.filter((account) => account.isSuspended));
  },

  'PUT /admin/suspensions/{id}'(context) {
    requireAdmin(context);
    const account = requireAccount(context);
    if (account.role === 'admin') throwApiError('cannot_suspend_admin');
    account.isSuspended = true;
    for (const post of context.database.posts) {
      if (post.author === account) publishEvent(context.database, 'removed', post);
    }
  },

  'DELETE /admin/suspensions/{id}'(context) {
    requireAdmin(context);
    requireAccount(context).isSuspended = false;
  },
};
