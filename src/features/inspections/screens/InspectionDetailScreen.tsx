import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '../../../navigation/routes';
import { RowCard } from '../../../shared/components/Card';
import { InfoRow } from '../../../shared/components/InfoRow';
import { ListRow } from '../../../shared/components/ListRow';
import { LoadingScreen } from '../../../shared/components/LoadingScreen';
import { CriticalNotice } from '../../../shared/components/notices';
import { QueueEntryRow } from '../../../shared/components/QueueEntryRow';
import { Screen } from '../../../shared/components/Screen';
import { ScreenHeader } from '../../../shared/components/ScreenHeader';
import { getSyncStatus, SyncStatusPill } from '../../../shared/components/statusPills';
import { Text } from '../../../shared/components/Text';
import { useNow } from '../../../shared/hooks/useNow';
import { useRefreshControl } from '../../../shared/hooks/useRefreshControl';
import { useSiteTimezone } from '../../../shared/hooks/useSites';
import { formatDayAndTime } from '../../../shared/utils/dates';
import { describeConveyor, formatCoordinates, joinParts } from '../../../shared/utils/text';
import { type AnswerItem, selectAttentionItems } from '../answerItems';
import { AnswerSection } from '../components/AnswerSection';
import { OutcomeTiles } from '../components/OutcomeTiles';
import { SubmittedAnswerRow } from '../components/SubmittedAnswerRow';
import { useInspectionDetail } from '../hooks/useInspectionDetail';

export function InspectionDetailScreen({ route, navigation }: ScreenProps<'InspectionDetail'>) {
  const { t } = useTranslation();
  const { detail, queueEntry, error, refetch } = useInspectionDetail(route.params.inspectionId);
  const timezone = useSiteTimezone(detail?.siteId);
  const now = useNow();
  const refreshControl = useRefreshControl();
  const title = t('inspections.detail.title');
  if (!detail) return <LoadingScreen title={title} error={error} onRetry={refetch} />;

  const renderRow = (item: AnswerItem) => (
    <SubmittedAnswerRow
      item={item}
      event={detail.events.find((event) => event.questionId === item.question.id)}
    />
  );
  const submittedTime = formatDayAndTime(detail.submittedAt, timezone, now);

  return (
    <Screen
      refreshControl={refreshControl}
      header={<ScreenHeader title={title} subtitle={describeConveyor(detail)} />}
    >
      {queueEntry?.isCritical && <CriticalNotice />}
      {queueEntry && (
        <RowCard>
          <QueueEntryRow entry={queueEntry} onRemoved={() => navigation.popToTop()} />
        </RowCard>
      )}
      <RowCard>
        <ListRow trailing={<SyncStatusPill status={getSyncStatus(queueEntry)} />}>
          <Text variant="title" role="heading">
            {detail.templateName}
          </Text>
          <Text variant="secondary">
            {t('inspections.detail.version', { version: detail.templateVersion })}
          </Text>
        </ListRow>
        <InfoRow
          icon="account-outline"
          label={t('inspections.detail.submitted')}
          value={joinParts(detail.technicianName, submittedTime)}
        />
        <InfoRow
          icon="map-marker-outline"
          label={t('location.label')}
          value={formatCoordinates(detail) ?? t('location.missing')}
        />
      </RowCard>
      <OutcomeTiles items={detail.items} />
      <AnswerSection
        label={t('inspections.answers.findings')}
        items={selectAttentionItems(detail.items)}
        renderRow={renderRow}
      />
      <AnswerSection
        label={t('inspections.answers.ok')}
        items={detail.items.filter((item) => item.choice?.outcome === 'ok')}
        renderRow={renderRow}
      />
    </Screen>
  );
}
