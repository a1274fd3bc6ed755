import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../../shared/components/Text';
import { Touchable } from '../../../shared/components/Touchable';
import { colors, spacing, touchTarget } from '../../../shared/theme';

const SECTIONS = ['conveyors', 'history'] as const;

export type InspectSection = (typeof SECTIONS)[number];

interface SectionTabsProps {
  selected: InspectSection;
  onSelect: (section: InspectSection) => void;
}

export function SectionTabs({ selected, onSelect }: SectionTabsProps) {
  const { t } = useTranslation();
  return (
    <View role="tablist" style={styles.bar}>
      {SECTIONS.map((section) => (
        <Touchable
          key={section}
          role="tab"
          aria-selected={section === selected}
          onPress={() => onSelect(section)}
          style={[styles.tab, section === selected && styles.selected]}
        >
          <Text variant="row" color={section === selected ? colors.primary : colors.textSecondary}>
            {t(`inspections.sections.${section}`)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.lg,
    marginTop: -spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  tab: {
    minHeight: touchTarget.minimum,
    justifyContent: 'center',
    marginBottom: -1,
    paddingHorizontal: spacing.xs,
    borderBottomWidth: 2,
    borderBottomColor: colors.transparent,
  },
  selected: { borderBottomColor: colors.primary },
});
