import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { Text } from './Text';

export function SectionLabel({ label, detail }: { label: string; detail?: string }) {
  return (
    <View style={styles.row}>
      <Text variant="section" role="heading">
        {label}
      </Text>
      {detail !== undefined && <Text variant="secondary">{detail}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    marginTop: spacing.xs,
  },
});
