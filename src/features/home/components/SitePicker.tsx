import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../shared/components/Icon';
import { Select } from '../../../shared/components/Select';
import { Text } from '../../../shared/components/Text';
import { Touchable } from '../../../shared/components/Touchable';
import { useSelectedSite } from '../../../shared/hooks/useSites';
import { useCurrentUser } from '../../../shared/session/contexts';
import { colors, spacing, touchTarget } from '../../../shared/theme';
import { selectSite } from '../../../store/useSettingsStore';

export function SitePicker() {
  const { t } = useTranslation();
  const { sites } = useCurrentUser();
  const selectedSite = useSelectedSite();
  const hasChoice = sites.length > 1;
  return (
    <Select
      label={t('home.site')}
      options={sites.map((site) => ({ value: site.id, label: site.name }))}
      value={selectedSite?.id ?? null}
      onChange={selectSite}
      renderTrigger={(open) => (
        <Touchable disabled={!hasChoice} onPress={open} style={styles.trigger}>
          <Text variant="caption" color={colors.onPrimary}>
            {t('home.site')}
          </Text>
          <View style={styles.name}>
            <Text variant="subheading" color={colors.onPrimary}>
              {selectedSite?.name ?? t('home.noSite')}
            </Text>
            {hasChoice && <Icon name="chevron-down" color={colors.onPrimary} />}
          </View>
        </Touchable>
      )}
    />
  );
}

const styles = StyleSheet.create({
  trigger: { minHeight: touchTarget.minimum, justifyContent: 'center' },
  name: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
