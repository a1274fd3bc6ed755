import { t } from 'i18next';

import { InvalidGrantError, NetworkError, ProblemError } from '../api/errors';

/** The cause of `error` in the user's words. */
export function describeError(error: unknown): string {
  if (error instanceof NetworkError) return t('errors.network');
  if (error instanceof InvalidGrantError) return t('errors.signInAgain');
  if (error instanceof ProblemError) {
    return error.problem.status >= 500 ? t('errors.server') : error.problem.detail;
  }
  return t('errors.device');
}
