import { execFileSync } from 'node:child_process';
import { createServer } from 'node:http';
import path from 'node:path';
import serveStatic from 'sirv';

import { copyCanvasKit, PREVIEW_ENVIRONMENT, PREVIEW_ROOT } from './environment';

/** Exports the preview as a production bundle and serves it on `port`, for Playwright. */
function servePreviewBuild(port: number): void {
  copyCanvasKit();
  execFileSync('npx', ['expo', 'export', '--platform', 'web'], {
    cwd: PREVIEW_ROOT,
    env: { ...process.env, ...PREVIEW_ENVIRONMENT },
    stdio: 'inherit',
  });
  createServer(serveStatic(path.join(PREVIEW_ROOT, 'dist'), { single: true })).listen(
    port,
    '127.0.0.1',
  );
}

servePreviewBuild(Number(process.argv[2]));
