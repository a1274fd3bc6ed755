import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { SiteEvent } from '../../../shared/api/types';
import { RowCard } from '../../../shared/components/Card';
import { Icon } from '../../../shared/components/Icon';
import { ListRow } from '../../../shared/components/ListRow';
import { RefreshFailedNotice } from '../../../shared/components/notices';
import { SectionLabel } from '../../../shared/components/SectionLabel';
import { OUTCOME_ICONS } from '../../../shared/components/statusPills';
import { Text } from '../../../shared/components/Text';
import { tones } from '../../../shared/theme';
import { useEventRepeats } from '../hooks/useEventRepeats';
import { useRepeatText } from '../hooks/useRepeatText';

/** The other unclosed events of the same question on the same conveyor. */
export function RepeatList({ event }: { event: SiteEvent }) {
  const { t } = useTranslation();
  const { data: repeats = [], error, refetch } = useEventRepeats(event);
  if (repeats.length === 0)
    return <RefreshFailedNotice error={error} onRetry={() => void refetch()} />;
  return (
    <>
      <SectionLabel label={t('events.repeats.label')} />
      <RowCard>
        {repeats.map(({ event: repeat }) => (
          <RepeatRow key={repeat.id} event={repeat} />
        ))}
      </RowCard>
    </>
  );
}

function RepeatRow({ event }: { event: SiteEvent }) {
  const navigation = useNavigation();
  const { label, description } = useRepeatText(event);
  return (
    <ListRow
      leading={<Icon name={OUTCOME_ICONS[event.priority]} color={tones[event.priority].text} />}
      onPress={() => navigation.dispatch(StackActions.push('EventDetail', { eventId: event.id }))}
    >
      <Text variant="row">{label}</Text>
      <Text variant="secondary">{description}</Text>
    </ListRow>
  );
}
