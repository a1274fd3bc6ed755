import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';
import { LoadState } from './LoadState';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';

/** The screen of a draft that is still loading, failed to load, or is gone. */
export function DraftPlaceholder({ title, query }: { title: string; query: UseQueryResult }) {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader title={title} />}>
      {query.data === undefined ? (
        <LoadState error={query.error} onRetry={query.refetch} />
      ) : (
        <EmptyState
          icon="clipboard-off-outline"
          tone="neutral"
          title={t('draft.missingTitle')}
          message={t('draft.missingMessage')}
        />
      )}
    </Screen>
  );
}
