// Set E2E_BASE_PORT to run a second set of tests beside the first.
const basePort = Number(process.env.E2E_BASE_PORT ?? 8200);

export const ports = { api: basePort, preview: basePort + 1, emptyApi: basePort + 2 };
export const API_URL = `http://127.0.0.1:${ports.api}`;
export const PREVIEW_URL = `http://localhost:${ports.preview}`;

/** The server that DATABASE_URL names, with a database of the tests' own. */
export const DATABASE_URL = (process.env.DATABASE_URL ?? 'postgresql:///').replace(
  /^(\w[\w+]*:\/\/[^/?]*)[^?]*/,
  `$1/beltround_e2e_${basePort}`,
);
