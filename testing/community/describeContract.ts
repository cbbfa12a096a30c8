import WebSocket from 'ws';

import { createFakeTransport } from '@/dev/api/createFakeTransport';
import { createFakeDatabase } from '@/dev/api/fakeDatabase';

import type { TestBackend } from './serverAccounts';
import { startTestServer } from './startTestServer';

// Node 20 has no global WebSocket.
Object.assign(globalThis, { WebSocket });

async function startFakeBackend() {
  const database = createFakeDatabase();
  return {
    transport: createFakeTransport(database),
    readCode: (email) => database.codeByEmail.get(email),
    async promoteToAdmin(email) {
      database.accounts.find((account) => account.email === email).role = 'admin';
    },
    stop: async () => undefined,
  };
}

/** Declares the same tests for the fake and the real server. `backend` is filled before they run. */
export function describeContract(declareTests: (backend: TestBackend) => void) {
  describe.each([
    ['fake API', startFakeBackend],
    ['real server', startTestServer],
  ])('%s', (_name, startBackend) => {
    const backend = {} as Awaited<ReturnType<typeof startTestServer>>;
    beforeAll(async () => void Object.assign(backend, await startBackend()));
    afterAll(() => backend.stop?.());
    declareTests(backend);
  });
}

export async function expectErrorCode(request: Promise<unknown>, code: string) {
  await expect(request).rejects.toMatchObject({ code });
}
