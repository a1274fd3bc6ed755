import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { NetworkError } from '../../../shared/api/errors';
import { Banner } from '../../../shared/components/Banner';
import { Button } from '../../../shared/components/Button';
import { Card, RowCard } from '../../../shared/components/Card';
import { SectionLabel } from '../../../shared/components/SectionLabel';
import { Text } from '../../../shared/components/Text';
import type { RollerState } from '../../../shared/database/schema';
import type { PagedQuery } from '../../../shared/hooks/usePagedQuery';
import { colors } from '../../../shared/theme';
import { useRollerHistory } from '../hooks/useRollerHistory';
import { HistoryRow } from './HistoryRow';

interface RollerHistoryProps {
  roller: RollerState;
  onClearFault: (faultId: string) => void;
}

export function RollerHistory({ roller, onClearFault }: RollerHistoryProps) {
  const { t } = useTranslation('translation', { keyPrefix: 'idlers.history' });
  const { items, serverQuery } = useRollerHistory(roller);
  return (
    <>
      <SectionLabel label={t('label')} />
      {items?.length === 0 && (
        <Card>
          <Text variant="secondary">{t(serverQuery.data ? 'empty' : 'emptyRecently')}</Text>
        </Card>
      )}
      {items && items.length > 0 && (
        <RowCard>
          {items.map((item) => (
            <HistoryRow
              key={item.log.id}
              item={item}
              siteId={roller.siteId}
              onClearFault={() => onClearFault(item.log.id)}
            />
          ))}
        </RowCard>
      )}
      <OlderHistoryState query={serverQuery} />
    </>
  );
}

function OlderHistoryState({ query }: { query: PagedQuery<unknown> }) {
  const { t } = useTranslation();
  const isComplete = query.data !== undefined && !query.hasMore;
  if (isComplete) return null;
  if (query.error instanceof NetworkError) {
    return <Banner tone="neutral" icon="cloud-off-outline" message={t('idlers.history.offline')} />;
  }
  if (query.error) {
    return (
      <Banner
        tone="corrective"
        icon="sync-alert"
        message={t('idlers.history.loadFailed')}
        action={{ label: t('actions.retry'), onPress: query.refetch }}
      />
    );
  }
  if (!query.data) return <ActivityIndicator color={colors.primary} aria-label={t('loading')} />;
  return (
    <Button
      variant="plain"
      isCompact
      label={t('idlers.history.loadMore')}
      isLoading={query.isLoadingMore}
      onPress={query.loadMore}
    />
  );
}
