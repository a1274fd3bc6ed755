import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTextLayout } from '../hooks/useTextLayout';
import { colors, radius, spacing, touchTarget } from '../theme';
import { Button } from './Button';
import { Icon } from './Icon';
import { Stack } from './Stack';
import { Touchable } from './Touchable';

/** `children`, with the scan button on their right, or below them when text is large. */
export function ScanRow({ isCompact, children }: PropsWithChildren<{ isCompact?: boolean }>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isStacked } = useTextLayout();
  const openScanner = () => navigation.navigate('Scanner');
  if (isStacked) {
    return (
      <Stack>
        {children}
        <Button variant="secondary" label={t('scanner.title')} onPress={openScanner} />
      </Stack>
    );
  }

  const size = isCompact ? touchTarget.minimum : touchTarget.button;
  return (
    <View style={styles.row}>
      <View style={styles.content}>{children}</View>
      <Touchable
        aria-label={t('scanner.title')}
        onPress={openScanner}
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
