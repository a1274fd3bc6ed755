import { defineConfig } from '@playwright/test';
import which from 'which';

import { API_URL, DATABASE_URL, ports, PREVIEW_URL } from './test/e2e/support/environment';

const SERVER_COMMAND = 'poetry -C server run python -m dev';
const START_TIMEOUT_MS = 300_000;

function findChromium(): string {
  const path = [process.env.CHROMIUM_PATH, 'chromium', 'chromium-browser', 'google-chrome']
    .map((name) => name && which.sync(name, { nothrow: true }))
    .find(Boolean);
  if (!path) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  return path;
}

const serverProcess = {
  env: { DATABASE_URL, PUBLIC_URL: API_URL },
  timeout: START_TIMEOUT_MS,
  gracefulShutdown: { signal: 'SIGTERM', timeout: 5000 },
} as const;

export default defineConfig({
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  projects: [
    { name: 'e2e', testDir: 'test/e2e' },
    // The app's tours on the smallest screen with the largest font, without saving images.
    { name: 'large-font', testDir: 'test/screenshots', grep: /@large-font/, timeout: 300_000 },
    { name: 'screenshots', testDir: 'test/screenshots', timeout: 300_000 },
    { name: 'bench', testDir: 'test/bench', timeout: 1_200_000 },
  ],
  use: {
    viewport: { width: 390, height: 844 },
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  // Started in this order.
  webServer: [
    {
      ...serverProcess,
      command: `npm run build:portal && ${SERVER_COMMAND} drop && ${SERVER_COMMAND} prepare && ${SERVER_COMMAND} api --host 127.0.0.1 --port ${ports.api}`,
      url: `${API_URL}/health`,
    },
    { ...serverProcess, command: `${SERVER_COMMAND} worker` },
    {
      command: `npm run build && npm run serve -- --port ${ports.preview}`,
      cwd: 'dev/preview',
      url: PREVIEW_URL,
      timeout: START_TIMEOUT_MS,
    },
  ],
});
