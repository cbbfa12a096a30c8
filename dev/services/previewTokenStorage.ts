import type { TokenStorage } from '@/src/services/community';

export const PREVIEW_TOKEN_KEY = 'preview.token';

/** Stands in for expo-secure-store, which has no browser implementation. */
export const previewTokenStorage: TokenStorage = {
  readToken: async () => localStorage.getItem(PREVIEW_TOKEN_KEY),
  writeToken: async (token) => localStorage.setItem(PREVIEW_TOKEN_KEY, token),
  deleteToken: async () => localStorage.removeItem(PREVIEW_TOKEN_KEY),
};
