import { defineConfig } from '@playwright/test';

import {
  API_OUTPUT_DIRECTORY,
  API_PORT,
  API_URL,
  LAUNCH_OPTIONS,
  PREVIEW_PORT,
} from './e2e/support/environment';

const PREVIEW_URL = `http://127.0.0.1:${PREVIEW_PORT}`;

export default defineConfig({
  fullyParallel: true,
  forbidOnly: true,
  // Each browser renders Skia in software and must keep up with real-time audio.
  workers: '50%',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    actionTimeout: 30_000,
    launchOptions: LAUNCH_OPTIONS,
    locale: 'en-US',
    viewport: { width: 390, height: 844 },
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'acceptance', testDir: 'e2e/acceptance' },
    { name: 'screenshots', testDir: 'e2e/screenshots' },
    { name: 'timing', testDir: 'e2e/timing', workers: 1, timeout: 900_000 },
  ],
  // Outside CI, servers that are already running are reused, which shortens the edit loop.
  webServer: [
    {
      command: `server/.venv/bin/python dev/server/run.py test --port ${API_PORT} --output-directory "${API_OUTPUT_DIRECTORY}"`,
      url: `${API_URL}/health`,
      reuseExistingServer: !process.env.CI,
      // The server drops its temporary database on SIGTERM.
      gracefulShutdown: { signal: 'SIGTERM', timeout: 10_000 },
    },
    {
      command: `tsx dev/scripts/servePreviewBuild.ts ${PREVIEW_PORT}`,
      url: PREVIEW_URL,
      env: { EXPO_PUBLIC_API_URL: API_URL },
      reuseExistingServer: !process.env.CI,
      timeout: 600_000,
    },
  ],
});
