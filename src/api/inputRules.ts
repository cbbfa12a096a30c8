import { zAccountUpdate, zPostDraft } from './generated/zod.gen';

/** Both limits are in code points, after trimming. */
export const MAX_POST_LENGTH = Number(zPostDraft.shape.text.maxLength);
export const MAX_DISPLAY_NAME_LENGTH = Number(zAccountUpdate.shape.displayName.maxLength);

export const SIGN_IN_CODE_LENGTH = 6;

/** Counts as the server does: code points, without leading and trailing white space. */
export function measureTextLength(text: string): number {
  return Array.from(text.trim()).length;
}

export function isValidPostText(text: string): boolean {
  return zPostDraft.shape.text.safeParse(text.trim()).success;
}

export function isValidDisplayName(text: string): boolean {
  return zAccountUpdate.shape.displayName.safeParse(text.trim()).success;
}

/** The server decides whether the result is an address. */
export function normalizeEmail(text: string): string {
  return text.replace(/\s/g, '').toLowerCase();
}

/** Returns the first six-digit code in `text`, such as a pasted mail, or null if it has none. */
export function findSignInCode(text: string): string | null {
  const match = /(?:^|\D)(\d{3})[\s-]?(\d{3})(?!\d)/.exec(text.normalize('NFKC'));
  return match === null ? null : match[1] + match[2];
}

/** Returns the digits that the code field shows for typed or pasted `text`. */
export function parseCodeInput(text: string): string {
  const digits = text.normalize('NFKC').replace(/\D/g, '');
  return findSignInCode(text) ?? digits.slice(0, SIGN_IN_CODE_LENGTH);
}
