import { concurrently } from 'concurrently';
import { existsSync } from 'node:fs';
import { networkInterfaces } from 'node:os';

import { copyCanvasKit, PREVIEW_ENVIRONMENT, REPOSITORY_ROOT, SERVER_PYTHON } from './environment';

const API_PORT = 8000;
const PHONE_BUNDLE_PORT = 8081;
const PREVIEW_PORT = 8082;

/** Returns the address at which a phone on the same network reaches this computer. */
function findLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flatMap((entries) => entries ?? []);
  const lanEntry = addresses.find(({ family, internal }) => family === 'IPv4' && !internal);
  return lanEntry?.address ?? '127.0.0.1';
}

function startDevelopment(): void {
  if (!existsSync(SERVER_PYTHON)) {
    console.error(
      "server/.venv is missing. Install the server's packages as the README describes.",
    );
    process.exit(1);
  }
  copyCanvasKit();

  const host = process.env.DEV_HOST ?? findLanAddress();
  const apiUrl = `http://${host}:${API_PORT}`;
  console.log(`
  Browser preview  http://localhost:${PREVIEW_PORT}
  Phone bundle     http://${host}:${PHONE_BUNDLE_PORT}
  API              ${apiUrl}

  Sign in as member@example.com or admin@example.com. The code is printed here.
  Press Ctrl-C to stop.
`);

  const { result } = concurrently(
    [
      {
        name: 'api',
        command: `"${SERVER_PYTHON}" dev/server/run.py develop --host ${process.env.DEV_HOST ?? '0.0.0.0'} --port ${API_PORT}`,
      },
      {
        name: 'phone',
        command: `expo start --dev-client --port ${PHONE_BUNDLE_PORT}`,
        env: { EXPO_PUBLIC_API_URL: apiUrl },
      },
      {
        name: 'preview',
        command: `expo start dev --port ${PREVIEW_PORT}`,
        env: { ...PREVIEW_ENVIRONMENT, EXPO_PUBLIC_API_URL: `http://127.0.0.1:${API_PORT}` },
      },
    ],
    { cwd: REPOSITORY_ROOT, killOthersOn: ['failure'], prefixColors: ['auto'] },
  );
  result.catch(() => {
    process.exitCode = 1;
  });
}

startDevelopment();
