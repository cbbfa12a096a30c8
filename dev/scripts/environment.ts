import { cpSync } from 'node:fs';
import path from 'node:path';

export const REPOSITORY_ROOT = path.resolve(__dirname, '../..');
export const PREVIEW_ROOT = path.join(REPOSITORY_ROOT, 'dev');
export const SERVER_PYTHON = path.join(REPOSITORY_ROOT, 'server/.venv/bin/python');

/** Makes expo-router draw form sheets in a browser. */
export const PREVIEW_ENVIRONMENT = { EXPO_UNSTABLE_WEB_MODAL: '1' };

/** Skia's browser build fetches CanvasKit from the preview's public directory. */
export function copyCanvasKit(): void {
  cpSync(
    require.resolve('canvaskit-wasm/bin/full/canvaskit.wasm'),
    path.join(PREVIEW_ROOT, 'public/canvaskit.wasm'),
  );
}
