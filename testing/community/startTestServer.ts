import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { createServer } from 'node:net';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { REPOSITORY_ROOT, SERVER_PYTHON } from '@/dev/scripts/environment';

import { createServerBackend } from './serverAccounts';

async function findFreePort() {
  const listener = createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address() as AddressInfo;
  await once(listener.close(), 'close');
  return port;
}

/** Starts the real server on a temporary PostgreSQL database. `stop` drops that database. */
export async function startTestServer() {
  const port = await findFreePort();
  const apiUrl = `http://127.0.0.1:${port}`;
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'antinode-contract-'));
  const serverProcess = spawn(
    SERVER_PYTHON,
    ['dev/server/run.py', 'test', '--port', String(port), '--output-directory', outputDirectory],
    { cwd: REPOSITORY_ROOT, stdio: ['ignore', 'ignore', 'pipe'] },
  );
  let errorOutput = '';
  serverProcess.stderr.on('data', (chunk) => (errorOutput += chunk));
  await once(serverProcess, 'spawn');

  while (!(await fetch(`${apiUrl}/health`).catch(() => null))?.ok) {
    if (serverProcess.exitCode !== null) throw new Error(`The test server exited: ${errorOutput}`);
    await sleep(200);
  }

  return {
    ...createServerBackend(apiUrl, outputDirectory),
    async stop() {
      serverProcess.kill('SIGTERM');
      await once(serverProcess, 'exit');
      rmSync(outputDirectory, { recursive: true });
    },
  };
}
