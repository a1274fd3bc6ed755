import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { colors, radius, spacing, touchTarget } from '../theme';

/** `children`, with the scan button on their right. */
export function ScanRow({ isCompact, children }: PropsWithChildren<{ isCompact?: boolean }>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const size = isCompact ? touchTarget.minimum : touchTarget.button;
  return (
    <View style={styles.row}>
      <View style={styles.content}>{children}</View>
      <Touchable
        aria-label={t('scanner.title')}
        onPress={() => navigation.navigate('Scanner')}
        style={[styles.button, { width: size, height: size }]}
      >
        <Icon name="qrcode-scan" isFixedSize color={colors.primary} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  content: { flex: 1 },
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.input,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
});
