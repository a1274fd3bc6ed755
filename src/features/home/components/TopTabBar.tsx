import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { HomeTabParamList } from '../../../navigation/routes';
import { Icon, type IconName } from '../../../shared/components/Icon';
import { Text } from '../../../shared/components/Text';
import { Touchable } from '../../../shared/components/Touchable';
import { useTextLayout } from '../../../shared/hooks/useTextLayout';
import { colors, radius, spacing, touchTarget } from '../../../shared/theme';

export type TabName = keyof HomeTabParamList;

const TAB_ICONS: Record<TabName, IconName> = {
  Inspect: 'clipboard-check-outline',
  Idlers: 'circle-double',
  Events: 'bell-outline',
};

export interface TopTabBarProps {
  names: TabName[];
  selectedName: string | undefined;
  onSelect: (name: TabName) => void;
}

export function TopTabBar({ names, selectedName, onSelect }: TopTabBarProps) {
  const { t } = useTranslation();
  const { isStacked } = useTextLayout();
  return (
    <View role="tablist" style={styles.bar}>
      {names.map((name) => {
        const isSelected = name === selectedName;
        const color = isSelected ? colors.primary : colors.onPrimary;
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onSelect(name)}
            style={[styles.tab, !isStacked && styles.equalWidth, isSelected && styles.selected]}
          >
            {!isStacked && <Icon name={TAB_ICONS[name]} size={20} color={color} />}
            <Text variant="label" color={color}>
              {t(`home.tabs.${name}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 3,
    borderRadius: radius.sheet,
    backgroundColor: colors.headerTrack,
  },
  tab: {
    flexGrow: 1,
    minHeight: touchTarget.minimum,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radius.sheet - 3,
  },
  equalWidth: { flexBasis: 0, paddingHorizontal: spacing.xs },
  selected: { backgroundColor: colors.surface },
});
