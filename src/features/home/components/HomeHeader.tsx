import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { HeaderButton } from '../../../shared/components/HeaderButton';
import { HeaderFrame } from '../../../shared/components/HeaderFrame';
import { useTextLayout } from '../../../shared/hooks/useTextLayout';
import { spacing } from '../../../shared/theme';
import { SitePicker } from './SitePicker';
import { SyncBadge } from './SyncBadge';
import { TopTabBar, type TopTabBarProps } from './TopTabBar';

export function HomeHeader({ tabs }: { tabs?: TopTabBarProps }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isStacked } = useTextLayout();
  const openSettings = () => navigation.navigate('Settings');
  return (
    <HeaderFrame>
      <View style={isStacked ? styles.stacked : styles.row}>
        <SitePicker />
        <View style={styles.buttons}>
          <SyncBadge onPress={openSettings} />
          <HeaderButton icon="cog-outline" label={t('home.settings')} onPress={openSettings} />
        </View>
      </View>
      {tabs && tabs.names.length > 1 && <TopTabBar {...tabs} />}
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
  stacked: { flexDirection: 'column-reverse' },
  buttons: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
  },
});
