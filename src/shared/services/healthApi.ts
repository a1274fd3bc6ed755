import type { HttpClient } from '../api/HttpClient';

const HEALTH_TIMEOUT_MS = 15_000;

export async function checkHealth(http: HttpClient): Promise<void> {
  await http.request({ url: '/health', idleTimeoutMs: HEALTH_TIMEOUT_MS });
}
