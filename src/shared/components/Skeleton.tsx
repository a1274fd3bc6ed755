import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radius, spacing } from '../theme';
import { Card } from './Card';

const CARD_KEYS = ['first', 'second', 'third'];

export function Skeleton() {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('loading')} style={styles.list}>
      {CARD_KEYS.map((key) => (
        <Card key={key}>
          <View style={[styles.line, { width: '40%' }]} />
          <View style={[styles.line, { width: '85%' }]} />
          <View style={[styles.line, { width: '60%' }]} />
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  line: { height: 14, borderRadius: radius.pill, backgroundColor: colors.divider },
});
