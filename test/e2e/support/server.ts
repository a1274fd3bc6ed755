import { createHash, randomUUID } from 'node:crypto';

import { API_URL, PREVIEW_URL } from './environment';

export interface Account {
  email: string;
  password: string;
}

type UserKey = 'technician' | 'secondTechnician' | 'planner' | 'secondPlanner' | 'admin';

export interface TestSite {
  siteId: string;
  conveyorId: string;
  templateId: string;
  /** By keys such as "C-0001 centre". */
  rollerIds: Record<string, string>;
  users: Record<UserKey, Account & { id: string; name: string; phone: string }>;
  recipients: { name: string; phone: string; email: string }[];
}

interface CallOptions {
  /** By default POST with a body, and GET without. */
  method?: string;
  body?: object;
  token?: string;
}

export async function callApi(path: string, options: CallOptions = {}) {
  const response = await fetch(`${API_URL}${path}`, {
    method: options.method ?? (options.body ? 'POST' : 'GET'),
    headers: { 'Content-Type': 'application/json', Authorization: `Bearer ${options.token}` },
    body: JSON.stringify(options.body),
  });
  if (!response.ok)
    throw new Error(`${path} returned ${response.status}: ${await response.text()}`);
  return response.status === 204 ? null : response.json();
}

/** A site with users of its own, so that tests can run side by side. */
export function createTestSite(options: object = {}): Promise<TestSite> {
  return callApi('/dev/test-sites', { body: options });
}

/** Signs in over HTTP, for a test to see what the server holds. */
export async function getAccessToken({ email, password }: Account): Promise<string> {
  const verifier = `${randomUUID()}${randomUUID()}`;
  const client = { client_id: 'beltround-app', redirect_uri: PREVIEW_URL };
  const query = new URLSearchParams({
    ...client,
    response_type: 'code',
    code_challenge_method: 'S256',
    code_challenge: createHash('sha256').update(verifier).digest('base64url'),
  });
  const redirect = await fetch(`${API_URL}/oauth/authorize?${query}`, {
    method: 'POST',
    body: new URLSearchParams({ email, password }),
    redirect: 'manual',
  });
  const code = new URL(redirect.headers.get('location')!).searchParams.get('code')!;
  const response = await fetch(`${API_URL}/oauth/token`, {
    method: 'POST',
    body: new URLSearchParams({
      ...client,
      grant_type: 'authorization_code',
      code,
      code_verifier: verifier,
    }),
  });
  return (await response.json()).access_token;
}

export async function callApiAs(account: Account, path: string, body?: object) {
  return callApi(path, { body, token: await getAccessToken(account) });
}

export async function listServerInspections(site: TestSite) {
  return (await callApiAs(site.users.technician, `/me/inspections?siteId=${site.siteId}`)).items;
}

/** Submits the site's template as its technician, with one choice label for each question. */
export async function submitInspection(site: TestSite, choiceLabels: string[], comment?: string) {
  const token = await getAccessToken(site.users.technician);
  const [template] = (await callApi(`/sites/${site.siteId}/bundle`, { token })).templates;
  const now = new Date().toISOString();
  const body = {
    id: randomUUID(),
    templateId: template.id,
    templateVersion: template.version,
    conveyorId: site.conveyorId,
    startedAt: now,
    submittedAt: now,
    lat: -22.69412,
    lng: 117.79305,
    answers: choiceLabels.map((label, index) => ({
      questionId: template.questions[index].id,
      choiceId: template.questions[index].choices.find((choice) => choice.label === label).id,
      comment: comment ?? null,
      photoIds: [],
    })),
  };
  return callApi('/inspections', { token, body });
}
