import type { Problem } from './types';

/** No answer from the API: no connection, a timeout, or a page from a proxy or Wi-Fi login. */
export class NetworkError extends Error {}

/** The API answered with a problem document. */
export class ProblemError extends Error {
  constructor(readonly problem: Problem) {
    super(`API returned status ${problem.status} with code ${problem.code}`);
  }

  /** True when the same request can succeed later without a change. */
  get isTransient(): boolean {
    const { status } = this.problem;
    return status >= 500 || status === 401 || status === 408 || status === 429;
  }
}

/** The token endpoint refused the grant, or no tokens are stored. */
export class InvalidGrantError extends Error {}
