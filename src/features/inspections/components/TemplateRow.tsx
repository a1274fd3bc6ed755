import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ListRow } from '../../../shared/components/ListRow';
import { Pill } from '../../../shared/components/Pill';
import { ProgressBar } from '../../../shared/components/ProgressBar';
import { Text } from '../../../shared/components/Text';
import type { StoredInspectionStatus } from '../../../shared/database/repositories/inspectionStatusRepository';
import type { InspectionRow } from '../../../shared/database/schema';
import { useNow } from '../../../shared/hooks/useNow';
import { useSiteTimezone } from '../../../shared/hooks/useSites';
import { countOutcomes } from '../../../shared/rules/answers';
import { spacing } from '../../../shared/theme';
import { formatDay } from '../../../shared/utils/dates';
import type { TemplateRowData } from '../conveyorGroups';
import { getAbandonedDayCount } from '../drafts';
import { type DueState, getDueInfo } from '../dueDates';
import { describeDueInfo } from '../dueText';
import { DuePill } from './DuePill';

interface TemplateRowProps {
  row: TemplateRowData;
  storedStatus: StoredInspectionStatus;
  onPress: () => void;
}

export function TemplateRow({ row: { template, draft }, storedStatus, onPress }: TemplateRowProps) {
  const timezone = useSiteTimezone(template.siteId);
  const dueInfo = getDueInfo(storedStatus, template.id, timezone, useNow());
  const dueState = dueInfo.schedule?.state;
  if (draft) return <DraftRow draft={draft} dueState={dueState} onPress={onPress} />;
  return (
    <ListRow onPress={onPress} trailing={dueState && <DuePill state={dueState} />}>
      <Text variant="row">{template.name}</Text>
      <Text variant="secondary">
        {describeDueInfo(dueInfo, template.questions.length, timezone)}
      </Text>
    </ListRow>
  );
}

interface DraftRowProps {
  draft: InspectionRow;
  dueState: DueState | undefined;
  onPress: () => void;
}

function DraftRow({ draft, dueState, onPress }: DraftRowProps) {
  const { t } = useTranslation();
  const now = useNow();
  const timezone = useSiteTimezone(draft.siteId);
  const questionCount = draft.template.questions.length;
  const answeredCount = questionCount - countOutcomes(draft).unanswered;
  const dayCount = getAbandonedDayCount(draft.startedAt, now);
  return (
    <ListRow
      onPress={onPress}
      hasChevron={false}
      trailing={
        dayCount === null ? (
          <Pill tone="info" icon="play" label={t('inspections.resume')} />
        ) : (
          <Pill
            tone="corrective"
            icon="history"
            label={t('inspections.draftAge', { count: dayCount })}
          />
        )
      }
      footer={<ProgressBar fraction={answeredCount / questionCount} />}
    >
      <Text variant="row">{draft.template.name}</Text>
      <Text variant="secondary">
        {t(dayCount === null ? 'inspections.draftProgress' : 'inspections.draftFrom', {
          answeredCount,
          questionCount,
          day: formatDay(draft.startedAt, timezone, now),
        })}
      </Text>
      {dueState && dueState !== 'done' && (
        <View style={styles.duePill}>
          <DuePill state={dueState} />
        </View>
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({ duePill: { alignItems: 'flex-start', marginTop: spacing.xs } });
