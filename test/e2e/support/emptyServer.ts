import { execFile, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { promisify } from 'node:util';

import { expect } from '@playwright/test';

import { DATABASE_URL, ports } from './environment';
import { test as base } from './fixtures';

const url = `http://127.0.0.1:${ports.emptyApi}`;
const POETRY_RUN = ['-C', 'server', 'run'];
const DEV_ENTRY_POINT = ['python', '-m', 'dev'];

interface EmptyServer {
  url: string;
  /** Runs the `beltround` command with the server's settings, and resolves to its output. */
  runCli: (...commandArguments: string[]) => Promise<string>;
}

/** Adds a second API and worker, on a database without a single row. One test at a time may use it. */
export const test = base.extend<{ emptyServer: EmptyServer }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern
  emptyServer: async ({}, provide, testInfo) => {
    const env = {
      ...process.env,
      DATABASE_URL: DATABASE_URL.replace('beltround_e2e', 'beltround_e2e_empty'),
      PUBLIC_URL: url,
      SECRET_KEY: randomUUID(),
      MEDIA_DIRECTORY: testInfo.outputPath('media'),
      AUTHLIB_INSECURE_TRANSPORT: '1',
    };
    const run = async (command: string[], extraEnv = {}) => {
      const options = { env: { ...env, ...extraEnv } };
      return (await promisify(execFile)('poetry', [...POETRY_RUN, ...command], options)).stdout;
    };

    await run([...DEV_ENTRY_POINT, 'drop']);
    await run([...DEV_ENTRY_POINT, 'prepare', '--no-demo-data']);
    const commands = [['api', '--host', '127.0.0.1', '--port', `${ports.emptyApi}`], ['worker']];
    const processes = commands.map((command) =>
      spawn('poetry', [...POETRY_RUN, ...DEV_ENTRY_POINT, ...command], { env, stdio: 'ignore' }),
    );
    const exits = processes.map((child) => once(child, 'exit'));
    try {
      await expect(() => fetch(`${url}/health`)).toPass({ timeout: 60_000 });
      await provide({
        url,
        runCli: (...commandArguments) =>
          run(['beltround', ...commandArguments], { BROKER_URL: 'memory://' }),
      });
    } finally {
      for (const child of processes) child.kill();
      await Promise.all(exits);
      await run([...DEV_ENTRY_POINT, 'drop']);
    }
  },
});
