import type { MemberList, SignInCodeReceipt, SignInResult, UserProfile } from '@/src/api/generated';
import {
  zAccountUpdate,
  zSignInCodeRequest,
  zSignInVerification,
} from '@/src/api/generated/zod.gen';

import { addAccount, addToken, deletePost, revokeToken } from './fakeDatabase';
import { createMemberList, createProfile } from './fakeResponses';
import {
  consumeQuota,
  parseBody,
  requireAccount,
  requireMember,
  throwApiError,
} from './fakeRouting';
import type { RouteTable } from './fakeRouting';

const RESEND_SECONDS = 60;

export const ACCOUNT_ROUTES: RouteTable = {
  'POST /auth/code'(context): SignInCodeReceipt {
    const { database } = context;
    const email = parseBody(context, zSignInCodeRequest).email.toLowerCase();
    consumeQuota(database, { key: `mail ${email}`, limit: 1, windowSeconds: RESEND_SECONDS });
    const code = String(Math.floor(Math.random() * 1e6)).padStart(6, '0');
    database.codeByEmail.set(email, code);
    context.deliverCode(email, code);
    return { resendAfterSeconds: RESEND_SECONDS, expiresInSeconds: 600 };
  },

  'POST /auth/verify'(context): SignInResult {
    const { database } = context;
    const verification = parseBody(context, zSignInVerification);
    const email = verification.email.toLowerCase();
    if (database.codeByEmail.get(email) !== verification.code) throwApiError('invalid_code');
    database.codeByEmail.delete(email);
    const existingAccount = database.accounts.find((account) => account.email === email);
    const account = existingAccount ?? addAccount(database, { email });
    return {
      token: addToken(database, account),
      profile: createProfile(account),
      isNewAccount: existingAccount === undefined,
    };
  },

  'POST /auth/sign-out'(context) {
    requireMember(context);
    revokeToken(context.database, context.token ?? '');
  },

  'GET /account': (context): UserProfile => createProfile(requireMember(context)),

  'PATCH /account'(context): UserProfile {
    const account = requireMember(context);
    account.displayName = parseBody(context, zAccountUpdate).displayName.replace(/\s+/g, ' ');
    return createProfile(account);
  },

  'DELETE /account'(context) {
    const { database } = context;
    const account = requireMember(context);
    database.accounts = database.accounts.filter((otherAccount) => otherAccount !== account);
    for (const post of database.posts) {
      post.likerUids.delete(account.uid);
      if (post.author === account) deletePost(database, post);
    }
    for (const [token, owner] of database.accountByToken) {
      if (owner === account) revokeToken(database, token);
    }
  },

  'GET /account/blocks'(context): MemberList {
    const { blockedUids } = requireMember(context);
    return createMemberList(context.database.accounts.filter(({ uid }) => blockedUids.has(uid)));
  },

  'PUT /account/blocks/{id}'(context) {
    const account = requireMember(context);
    if (context.id === account.uid) throwApiError('cannot_block_self');
    account.blockedUids.add(requireAccount(context).uid);
  },

  'DELETE /account/blocks/{id}'(context) {
    requireMember(context).blockedUids.delete(context.id);
  },
};
