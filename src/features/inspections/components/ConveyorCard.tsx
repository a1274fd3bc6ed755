import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RowCard } from '../../../shared/components/Card';
import { ListRow } from '../../../shared/components/ListRow';
import { Logo } from '../../../shared/components/Logo';
import { Text } from '../../../shared/components/Text';
import type { StoredInspectionStatus } from '../../../shared/database/repositories/inspectionStatusRepository';
import { radius, tones } from '../../../shared/theme';
import { getDistinctConveyorName } from '../../../shared/utils/text';
import type { ConveyorGroup, TemplateRowData } from '../conveyorGroups';
import { TemplateRow } from './TemplateRow';

interface ConveyorCardProps {
  group: ConveyorGroup & { storedStatus: StoredInspectionStatus };
  onOpen: (row: TemplateRowData) => void;
}

export function ConveyorCard({
  group: { conveyor, rows, storedStatus },
  onOpen,
}: ConveyorCardProps) {
  const { t } = useTranslation();
  const name = getDistinctConveyorName(conveyor.code, conveyor.name);
  return (
    <RowCard>
      <ListRow
        leading={
          <View style={styles.logoTile}>
            <Logo size={44} />
          </View>
        }
      >
        <Text variant="title" role="heading">
          {conveyor.code}
        </Text>
        {name && <Text variant="secondary">{name}</Text>}
      </ListRow>
      {rows.map((row) => (
        <TemplateRow
          key={row.draft?.id ?? row.template.id}
          row={row}
          storedStatus={storedStatus}
          onPress={() => onOpen(row)}
        />
      ))}
      {rows.length === 0 && (
        <ListRow>
          <Text variant="secondary">{t('inspections.noTemplates')}</Text>
        </ListRow>
      )}
    </RowCard>
  );
}

const styles = StyleSheet.create({
  logoTile: { borderRadius: radius.thumbnail, backgroundColor: tones.ok.background },
});
