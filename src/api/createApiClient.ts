import type { ZodType } from 'zod';

import { ApiError } from './ApiError';
import type * as Api from './generated';
import * as schemas from './generated/zod.gen';
import { parseJson } from './parseJson';
import type { ApiRequest } from './sendApiRequest';

/** Adds the token, sends the request and resolves the body of a 2xx response. */
export type RequestSender = (request: Omit<ApiRequest, 'token'>) => Promise<string>;

/** One function for each operation in server/openapi.json, under its operationId. */
export interface ApiClient {
  requestSignInCode: (body: Api.SignInCodeRequest) => Promise<Api.SignInCodeReceipt>;
  verifySignInCode: (body: Api.SignInVerification) => Promise<Api.SignInResult>;
  signOut: () => Promise<void>;

  getAccount: () => Promise<Api.UserProfile>;
  updateAccount: (body: Api.AccountUpdate) => Promise<Api.UserProfile>;
  deleteAccount: () => Promise<void>;
  listBlockedMembers: () => Promise<Api.MemberList>;
  blockMember: (uid: string) => Promise<void>;
  unblockMember: (uid: string) => Promise<void>;

  listPosts: (cursor: string | null) => Promise<Api.FeedPage>;
  createPost: (body: Api.PostDraft) => Promise<Api.FeedPost>;
  deletePost: (postId: string) => Promise<void>;
  likePost: (postId: string) => Promise<Api.LikeState>;
  unlikePost: (postId: string) => Promise<Api.LikeState>;
  reportPost: (postId: string) => Promise<Api.ReportState>;

  getKpis: () => Promise<Api.Kpis>;
  listReportedPosts: (cursor: string | null) => Promise<Api.ReportedPostPage>;
  removePost: (postId: string) => Promise<void>;
  restorePost: (postId: string) => Promise<void>;
  listSuspendedMembers: () => Promise<Api.MemberList>;
  suspendMember: (uid: string) => Promise<void>;
  unsuspendMember: (uid: string) => Promise<void>;

  recordUsage: (body: Api.UsageEvent) => Promise<void>;
  getHealth: () => Promise<Api.Health>;
}

type Method = ApiRequest['method'];

function appendCursor(path: string, cursor: string | null): string {
  return cursor === null ? path : `${path}?cursor=${encodeURIComponent(cursor)}`;
}

export function createApiClient(sendRequest: RequestSender): ApiClient {
  async function sendCommand(method: Method, path: string, body?: unknown): Promise<void> {
    await sendRequest({ method, path, body });
  }

  async function fetchJson<Value>(
    schema: ZodType<Value>,
    method: Method,
    path: string,
    body?: unknown,
  ): Promise<Value> {
    const value = parseJson(await sendRequest({ method, path, body }), schema);
    if (value !== undefined) return value;
    throw new ApiError('invalid_response', `The response to ${method} ${path} fails its schema`);
  }

  return {
    requestSignInCode: (body) => fetchJson(schemas.zSignInCodeReceipt, 'POST', '/auth/code', body),
    verifySignInCode: (body) => fetchJson(schemas.zSignInResult, 'POST', '/auth/verify', body),
    signOut: () => sendCommand('POST', '/auth/sign-out'),

    getAccount: () => fetchJson(schemas.zUserProfile, 'GET', '/account'),
    updateAccount: (body) => fetchJson(schemas.zUserProfile, 'PATCH', '/account', body),
    deleteAccount: () => sendCommand('DELETE', '/account'),
    listBlockedMembers: () => fetchJson(schemas.zMemberList, 'GET', '/account/blocks'),
    blockMember: (uid) => sendCommand('PUT', `/account/blocks/${uid}`),
    unblockMember: (uid) => sendCommand('DELETE', `/account/blocks/${uid}`),

    listPosts: (cursor) => fetchJson(schemas.zFeedPage, 'GET', appendCursor('/posts', cursor)),
    createPost: (body) => fetchJson(schemas.zFeedPost, 'POST', '/posts', body),
    deletePost: (postId) => sendCommand('DELETE', `/posts/${postId}`),
    likePost: (postId) => fetchJson(schemas.zLikeState, 'POST', `/posts/${postId}/like`),
    unlikePost: (postId) => fetchJson(schemas.zLikeState, 'DELETE', `/posts/${postId}/like`),
    reportPost: (postId) => fetchJson(schemas.zReportState, 'POST', `/posts/${postId}/report`),

    getKpis: () => fetchJson(schemas.zKpis, 'GET', '/admin/kpis'),
    listReportedPosts: (cursor) =>
      fetchJson(schemas.zReportedPostPage, 'GET', appendCursor('/admin/reported-posts', cursor)),
    removePost: (postId) => sendCommand('POST', `/admin/posts/${postId}/remove`),
    restorePost: (postId) => sendCommand('POST', `/admin/posts/${postId}/restore`),
    listSuspendedMembers: () => fetchJson(schemas.zMemberList, 'GET', '/admin/suspensions'),
    suspendMember: (uid) => sendCommand('PUT', `/admin/suspensions/${uid}`),
    unsuspendMember: (uid) => sendCommand('DELETE', `/admin/suspensions/${uid}`),

    recordUsage: (body) => sendCommand('POST', '/usage', body),
    getHealth: () => fetchJson(schemas.zHealth, 'GET', '/health'),
  };
}
