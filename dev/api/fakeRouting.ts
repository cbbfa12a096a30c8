import type { ZodType } from 'zod';

import { ApiError } from '@/src/api/ApiError';
import type { ErrorCode } from '@/src/api/generated';

import type { FakeAccount, FakeDatabase, FakePost } from './fakeDatabase';

export interface RouteContext {
  database: FakeDatabase;
  token: string | null;
  body: unknown;
  /** The value of the path's `{id}`. */
  id: string;
  cursor: string | null;
  deliverCode: (email: string, code: string) => void;
}

/** Keys are a method and a path, such as `POST /posts/{id}/like`. No result means status 204. */
export type RouteTable = Record<string, (context: RouteContext) => object | void>;

export function throwApiError(code: ErrorCode, retryAfterSeconds: number | null = null): never {
  throw new ApiError(code, `The fake API answered ${code}`, retryAfterSeconds);
}

/** Passes the body through JSON, trims its strings as the server does, and validates it. */
export function parseBody<Body>({ body }: RouteContext, schema: ZodType<Body>): Body {
  const entries = Object.entries(JSON.parse(JSON.stringify(body ?? {}))).map(([name, value]) => [
    name,
    typeof value === 'string' ? value.trim() : value,
  ]);
  return schema.safeParse(Object.fromEntries(entries)).data ?? throwApiError('validation_failed');
}

export function requireMember({ database, token }: RouteContext): FakeAccount {
  return database.accountByToken.get(token ?? '') ?? throwApiError('unauthenticated');
}

export function requireUnsuspendedMember(context: RouteContext): FakeAccount {
  const account = requireMember(context);
  return account.isSuspended ? throwApiError('account_suspended') : account;
}

export function requireAdmin(context: RouteContext): FakeAccount {
  const account = requireMember(context);
  return account.role === 'admin' ? account : throwApiError('access_denied');
}

export function requirePost({ database, id }: RouteContext): FakePost {
  return database.posts.find((post) => post.id === id) ?? throwApiError('post_not_found');
}

export function requireAccount({ database, id }: RouteContext): FakeAccount {
  return database.accounts.find(({ uid }) => uid === id) ?? throwApiError('account_not_found');
}

export interface Quota {
  key: string;
  limit: number;
  windowSeconds: number;
}

export function consumeQuota(database: FakeDatabase, { key, limit, windowSeconds }: Quota): void {
  const windowStartMs = Date.now() - 1000 * windowSeconds;
  const timesMs = (database.eventTimesByQuota.get(key) ?? []).filter((ms) => ms > windowStartMs);
  if (timesMs.length >= limit) {
    throwApiError('rate_limited', Math.ceil((timesMs[0] - windowStartMs) / 1000));
  }
  database.eventTimesByQuota.set(key, [...timesMs, Date.now()]);
}
