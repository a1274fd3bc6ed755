import { useTranslation } from 'react-i18next';

import { ListRow } from '../../../shared/components/ListRow';
import { Pill } from '../../../shared/components/Pill';
import { ProgressBar } from '../../../shared/components/ProgressBar';
import { Text } from '../../../shared/components/Text';
import type { InspectionRow } from '../../../shared/database/schema';
import { useNow } from '../../../shared/hooks/useNow';
import { useSiteTimezone } from '../../../shared/hooks/useSites';
import { countOutcomes } from '../../../shared/rules/answers';
import { formatDay } from '../../../shared/utils/dates';
import type { TemplateRowData } from '../conveyorGroups';
import { getAbandonedDayCount } from '../drafts';

export function TemplateRow({ row, onPress }: { row: TemplateRowData; onPress: () => void }) {
  const { t } = useTranslation();
  if (row.draft) return <DraftRow draft={row.draft} onPress={onPress} />;
  return (
    <ListRow onPress={onPress}>
      <Text variant="row">{row.template.name}</Text>
      <Text variant="secondary">
        {t('inspections.questionCount', { count: row.template.questions.length })}
      </Text>
    </ListRow>
  );
}

function DraftRow({ draft, onPress }: { draft: InspectionRow; onPress: () => void }) {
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
    </ListRow>
  );
}
