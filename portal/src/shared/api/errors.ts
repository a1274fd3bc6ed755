import type { ErrorCode, Schemas } from './types';

/** The server answered with a problem document. */
export class ApiError extends Error {
  constructor(readonly problem: Schemas['Problem']) {
    super(problem.detail);
  }
}

/** No answer, or one that did not come from the API. */
export class NetworkError extends Error {}

export class SessionEndedError extends Error {}

export function hasErrorCode(error: unknown, code: ErrorCode): boolean {
  return error instanceof ApiError && error.problem.code === code;
}

export function isTransientError(error: unknown): boolean {
  return (
    error instanceof NetworkError || (error instanceof ApiError && error.problem.status >= 500)
  );
}

export function describeError(error: unknown): string {
  if (error instanceof ApiError) return error.problem.detail;
  if (error instanceof SessionEndedError) return 'Your session has ended. Sign in again.';
  if (error instanceof NetworkError) {
    return 'The server can’t be reached. Check your connection and try again.';
  }
  return 'Something went wrong. Reload the page and try again.';
}
