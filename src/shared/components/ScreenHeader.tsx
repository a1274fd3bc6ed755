import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTextLayout } from '../hooks/useTextLayout';
import { colors, spacing, touchTarget } from '../theme';
import { HeaderButton, type HeaderButtonProps } from './HeaderButton';
import { HeaderFrame } from './HeaderFrame';
import { Text } from './Text';

interface ScreenHeaderProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  backLabel?: string;
  action?: HeaderButtonProps;
}

export function ScreenHeader({ title, subtitle, backLabel, action, children }: ScreenHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isStacked } = useTextLayout();
  const align = isStacked ? 'left' : 'center';
  const titles = (
    <View style={!isStacked && styles.titles}>
      <Text variant="title" role="heading" color={colors.onPrimary} align={align}>
        {title}
      </Text>
      {subtitle !== undefined && (
        <Text variant="caption" color={colors.onPrimary} align={align}>
          {subtitle}
        </Text>
      )}
    </View>
  );
  return (
    <HeaderFrame>
      <View style={styles.row}>
        <HeaderButton
          icon="arrow-left"
          label={backLabel ?? t('actions.goBack')}
          onPress={() => navigation.goBack()}
        />
        {!isStacked && titles}
        {action ? <HeaderButton {...action} /> : <View style={styles.spacer} />}
      </View>
      {isStacked && titles}
      {children}
    </HeaderFrame>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  titles: { flex: 1 },
  spacer: { width: touchTarget.minimum },
});
