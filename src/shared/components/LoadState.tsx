import { useTranslation } from 'react-i18next';

import { NetworkError } from '../api/errors';
import { describeError } from '../utils/describeError';
import { EmptyState } from './EmptyState';
import { Skeleton } from './Skeleton';

export interface LoadStateProps {
  error: unknown;
  onRetry: () => unknown;
}

/** Stands in for data that is not there yet: a skeleton, or the error with a retry. */
export function LoadState({ error, onRetry }: LoadStateProps) {
  const { t } = useTranslation();
  if (!error) return <Skeleton />;
  const isOffline = error instanceof NetworkError;
  return (
    <EmptyState
      icon={isOffline ? 'cloud-off-outline' : 'alert-circle-outline'}
      tone={isOffline ? 'neutral' : 'critical'}
      title={t(isOffline ? 'errors.offlineTitle' : 'errors.loadTitle')}
      message={describeError(error)}
      action={{ label: t('actions.tryAgain'), onPress: () => void onRetry() }}
    />
  );
}
