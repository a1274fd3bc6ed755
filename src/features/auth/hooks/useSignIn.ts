import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { NetworkError, ProblemError } from '../../../shared/api/errors';
import { useSessionManager } from '../../../shared/session/contexts';
import { describeError } from '../../../shared/utils/describeError';

export function useSignIn() {
  const { t } = useTranslation();
  const sessionManager = useSessionManager();
  const [isPending, setIsPending] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function signIn() {
    setIsPending(true);
    setErrorMessage(null);
    try {
      await sessionManager.signIn();
    } catch (error) {
      const hasKnownCause = error instanceof NetworkError || error instanceof ProblemError;
      setErrorMessage(hasKnownCause ? describeError(error) : t('auth.signInFailed'));
    }
    setIsPending(false);
  }

  return { isPending, errorMessage, signIn };
}
