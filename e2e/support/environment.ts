import { tmpdir } from 'node:os';
import path from 'node:path';
import which from 'which';

export const PREVIEW_PORT = 8090;
export const API_PORT = 8100;
export const API_URL = `http://127.0.0.1:${API_PORT}`;

/** The test server writes sign-in codes and its database address here. */
export const API_OUTPUT_DIRECTORY = path.join(tmpdir(), `antinode-e2e-${API_PORT}`);

export const LAUNCH_OPTIONS = {
  executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
  args: [
    // Skia needs WebGL, which headless Chromium has only in software.
    '--use-angle=swiftshader',
    '--enable-unsafe-swiftshader',
    '--autoplay-policy=no-user-gesture-required',
    '--use-fake-ui-for-media-stream',
    '--use-fake-device-for-media-stream',
  ],
};
