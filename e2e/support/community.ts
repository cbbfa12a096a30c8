import type { Page } from '@playwright/test';

import { addSampleData } from '@/dev/api/addSampleData';
import type { SampleLogin } from '@/dev/api/addSampleData';
import { createFakeDatabase } from '@/dev/api/fakeDatabase';
import { PREVIEW_TOKEN_KEY } from '@/dev/services/previewTokenStorage';
import { createServerBackend } from '@/testing/community/serverAccounts';

import { openApp } from './app';
import type { LaunchState } from './app';
import { API_OUTPUT_DIRECTORY, API_URL } from './environment';

export const server = createServerBackend(API_URL, API_OUTPUT_DIRECTORY);

/** Valid in the preview while its `api` control is `fake`. */
export const SAMPLE_LOGINS = addSampleData(createFakeDatabase());

export async function openSignedIn(
  page: Page,
  route: string,
  { token, profile }: SampleLogin,
  { controls, records }: LaunchState = {},
) {
  await page.addInitScript(
    ([key, value]) => localStorage.setItem(key, value),
    [PREVIEW_TOKEN_KEY, token],
  );
  const account = [{ profile, rulesAcceptedByUid: null }];
  await openApp(page, route, { controls, records: { account, ...records } });
}

/** Screens under the current one stay in the page, hidden. */
export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).filter({ visible: true });
}

export function getPost(page: Page, text: string) {
  return page.getByTestId('post').filter({ hasText: text });
}
