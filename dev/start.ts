// `npm run dev`: prepares the database, then runs every process until Ctrl-C.
import { spawnSync } from 'node:child_process';
import { networkInterfaces } from 'node:os';

import { concurrently } from 'concurrently';

const API_PORT = 8000;
const EXPO_PORT = 8081;
const PREVIEW_PORT = 8082;
const PORTAL_PORT = 8083;
const PORTAL_ORIGIN = `http://localhost:${PORTAL_PORT}`;
const SERVER_COMMAND = 'poetry -C server run python -m dev';

function requireCommand(command: string, failureMessage: string): void {
  if (spawnSync(command, { shell: true, stdio: 'ignore' }).status === 0) return;
  console.error(failureMessage);
  process.exit(1);
}

/** This computer's address on the local network, where a phone can reach it. */
function getLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flatMap((entries) => entries ?? []);
  return (
    addresses.find(({ family, internal }) => family === 'IPv4' && !internal)?.address ?? 'localhost'
  );
}

requireCommand('poetry --version', 'Poetry is missing. Install Poetry 2.');
requireCommand(
  'poetry -C server run python -c "import fastapi"',
  'The server’s packages are missing. Run: poetry -C server install',
);
if (spawnSync(`${SERVER_COMMAND} prepare`, { shell: true, stdio: 'inherit' }).status !== 0) {
  process.exit(1);
}

const host = process.env.REACT_NATIVE_PACKAGER_HOSTNAME ?? getLanAddress();
const phoneApiUrl = process.env.EXPO_PUBLIC_API_URL ?? `http://${host}:${API_PORT}`;

console.log(`
  Phone (Expo Go)   exp://${host}:${EXPO_PORT}, using the API at ${phoneApiUrl}
  Browser preview   http://localhost:${PREVIEW_PORT}
  Portal            ${PORTAL_ORIGIN}/portal/
  API               http://localhost:${API_PORT}
  Messages sent     http://localhost:${API_PORT}/dev/messages
  Test logins       dev/accounts.json
`);

// Links in alerts and invitations open the portal's dev server, which passes the API's paths on.
const serverEnv = { PUBLIC_URL: process.env.PUBLIC_URL ?? PORTAL_ORIGIN };

const { result } = concurrently(
  [
    { name: 'api', command: `${SERVER_COMMAND} api --port ${API_PORT} --reload`, env: serverEnv },
    { name: 'worker', command: `${SERVER_COMMAND} worker`, env: serverEnv },
    {
      name: 'portal',
      command: `npm start --silent --workspace portal -- --port ${PORTAL_PORT} --logLevel warn`,
      env: { API_URL: `http://127.0.0.1:${API_PORT}` },
    },
    {
      name: 'preview',
      command: `npm start --silent --workspace dev/preview -- --localhost --port ${PREVIEW_PORT}`,
      env: { EXPO_PUBLIC_API_URL: `http://localhost:${API_PORT}`, BROWSER: 'none' },
    },
    {
      name: 'phone',
      command: `expo start --go --port ${EXPO_PORT}`,
      env: { EXPO_PUBLIC_API_URL: phoneApiUrl, REACT_NATIVE_PACKAGER_HOSTNAME: host },
      // Expo needs the terminal for its QR code and keyboard commands.
      raw: true,
    },
  ],
  { killOthersOn: ['failure', 'success'], successCondition: 'first' },
);
result.catch(() => process.exit(1));
