export interface FakeRequest {
  method: string;
  path: string;
  params: Record<string, unknown>;
  // eslint-disable-next-line @typescript-eslint/no-explicit-any -- each route knows its own body
  body: any;
  accessToken: string | undefined;
}

export interface FakeResponse {
  status: number;
  contentType: string;
  data: unknown;
}

export function createJsonResponse(data: unknown, status = 200): FakeResponse {
  return { status, contentType: 'application/json', data };
}

export function createProblemResponse(status: number, code = 'error', fields = {}): FakeResponse {
  const data = { status, code, detail: 'The server’s reason.', photoIds: null, ...fields };
  return { status, contentType: 'application/problem+json', data };
}

export function createLoginPageResponse(status: number): FakeResponse {
  return { status, contentType: 'text/html', data: '<html>Accept the Wi-Fi terms</html>' };
}

/** The server accepts the connection and never answers. */
export function createStalledResponse(): Promise<FakeResponse> {
  return new Promise(() => {});
}
