import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';

import { SERVER_PYTHON } from '@/dev/scripts/environment';
import { createTokenClient } from '@/src/api/createTokenClient';
import type { ApiTransport } from '@/src/services/community';
import { createHttpTransport } from '@/src/services/createHttpTransport';

/** The real server in test mode, or the fake. */
export interface TestBackend {
  transport: ApiTransport;
  readCode: (email: string) => string;
  promoteToAdmin: (email: string) => Promise<unknown>;
}

/** `outputDirectory` is the server's `--output-directory`. */
export function createServerBackend(apiUrl: string, outputDirectory: string): TestBackend {
  const readOutput = (name: string) => readFileSync(path.join(outputDirectory, name), 'utf8');
  return {
    transport: createHttpTransport(apiUrl),
    readCode: (email) => readOutput(`codes/${email}`),
    promoteToAdmin: (email) =>
      promisify(execFile)(SERVER_PYTHON, ['-m', 'antinode.cli', 'set-role', email, 'admin'], {
        env: { ...process.env, DATABASE_URL: readOutput('database-url') },
      }),
  };
}

/** Each test needs its own addresses, because the server limits mails and posts by address. */
export function createEmail() {
  return `${randomUUID().slice(0, 8)}@example.com`;
}

/** Creates an account through the API, and returns its token, its profile and a client for it. */
export async function signUp(backend: TestBackend, role = 'member') {
  const email = createEmail();
  const anonymousApi = createTokenClient(backend.transport, null);
  await anonymousApi.requestSignInCode({ email });
  const { token } = await anonymousApi.verifySignInCode({ email, code: backend.readCode(email) });
  if (role === 'admin') await backend.promoteToAdmin(email);
  const api = createTokenClient(backend.transport, token);
  return { token, profile: await api.getAccount(), api };
}
