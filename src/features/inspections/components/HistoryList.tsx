import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Site } from '../../../shared/api/types';
import { RowCard } from '../../../shared/components/Card';
import { ListRow } from '../../../shared/components/ListRow';
import { PagedTabList } from '../../../shared/components/PagedTabList';
import { WrapRow } from '../../../shared/components/Stack';
import { OutcomePill, SyncStatusPill } from '../../../shared/components/statusPills';
import { Text } from '../../../shared/components/Text';
import { useNow } from '../../../shared/hooks/useNow';
import { formatDayAndTime } from '../../../shared/utils/dates';
import { joinParts } from '../../../shared/utils/text';
import type { HistoryItem } from '../history';
import { useHistory } from '../hooks/useHistory';

export function HistoryList({ site, header }: { site: Site; header: ReactNode }) {
  const { t } = useTranslation();
  const now = useNow();
  return (
    <PagedTabList
      query={useHistory(site.id)}
      header={header}
      renderItem={(item) => (
        <HistoryCard item={item} time={formatDayAndTime(item.submittedAt, site.timezone, now)} />
      )}
      emptyState={{
        icon: 'history',
        title: t('inspections.history.emptyTitle'),
        message: t('inspections.history.emptyMessage'),
      }}
    />
  );
}

function HistoryCard({ item, time }: { item: HistoryItem; time: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { criticalCount, correctiveCount } = item;
  return (
    <RowCard>
      <ListRow
        onPress={() => navigation.navigate('InspectionDetail', { inspectionId: item.id })}
        footer={
          <WrapRow>
            <SyncStatusPill status={item.status} />
            {criticalCount > 0 && (
              <OutcomePill
                outcome="critical"
                label={t('inspections.history.criticalCount', { count: criticalCount })}
              />
            )}
            {correctiveCount > 0 && (
              <OutcomePill
                outcome="corrective"
                label={t('inspections.history.correctiveCount', { count: correctiveCount })}
              />
            )}
            {criticalCount + correctiveCount === 0 && (
              <Text variant="caption">{t('inspections.history.noFindings')}</Text>
            )}
          </WrapRow>
        }
      >
        <Text variant="row">{joinParts(item.conveyorCode, item.templateName)}</Text>
        <Text variant="secondary">{time}</Text>
      </ListRow>
    </RowCard>
  );
}
