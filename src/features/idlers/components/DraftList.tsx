import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { RowCard } from '../../../shared/components/Card';
import { ListRow } from '../../../shared/components/ListRow';
import { Pill } from '../../../shared/components/Pill';
import { Text } from '../../../shared/components/Text';
import type { LogDraft } from '../../../shared/database/schema';
import { joinParts } from '../../../shared/utils/text';
import { describeDraftRoller } from '../drafts';

/** Forms that the user started and left. Nobody else sees them until they are saved. */
export function DraftList({ drafts }: { drafts: LogDraft[] }) {
  const { t } = useTranslation('translation', { keyPrefix: 'idlers.drafts' });
  const navigation = useNavigation();
  if (drafts.length === 0) return null;
  return (
    <RowCard>
      {drafts.map((draft) => (
        <ListRow
          key={draft.id}
          hasChevron={false}
          trailing={<Pill tone="info" icon="play" label={t('resume')} />}
          onPress={() =>
            navigation.navigate('RollerLogForm', { draftId: draft.id, kind: draft.kind })
          }
        >
          <Text variant="row">{joinParts(t(`kinds.${draft.kind}`), t('label').toLowerCase())}</Text>
          <Text variant="secondary">{describeDraftRoller(draft)}</Text>
        </ListRow>
      ))}
    </RowCard>
  );
}
