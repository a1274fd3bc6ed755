import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { BrandGradient } from '../../../shared/components/BrandGradient';
import { Logo } from '../../../shared/components/Logo';
import { Text } from '../../../shared/components/Text';
import { colors, spacing, useGutter } from '../../../shared/theme';
import { styles } from './AuthLayout.styles';

// Below this, the full-size logo pushes the button off the screen when the card holds a banner.
const MIN_HEIGHT_FOR_LARGE_LOGO = 700;

/** The logo on the full gradient, above a card that holds `children`. */
export function AuthLayout({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const gutter = useGutter();
  const { height } = useWindowDimensions();
  return (
    <BrandGradient style={styles.fill}>
      <SafeAreaView style={styles.fill}>
        <ScrollView contentContainerStyle={[styles.content, { paddingHorizontal: gutter }]}>
          <View style={styles.brand}>
            <View style={styles.logoTile}>
              <Logo size={height < MIN_HEIGHT_FOR_LARGE_LOGO ? 72 : 112} />
            </View>
            <Text variant="display" role="heading" color={colors.onPrimary} align="center">
              {t('appName')}
            </Text>
            <Text color={colors.onPrimary} align="center">
              {t('auth.tagline')}
            </Text>
          </View>
          <View style={[styles.card, { paddingHorizontal: gutter + spacing.xs }]}>{children}</View>
        </ScrollView>
      </SafeAreaView>
    </BrandGradient>
  );
}
