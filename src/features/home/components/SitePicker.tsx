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

// A longer name is set smaller, or the fixed header would fill half of a small screen.
const MAX_LARGE_NAME_LENGTH = 30;

export function SitePicker() {
  const { t } = useTranslation();
  const { sites } = useCurrentUser();
  const selectedSite = useSelectedSite();
  const hasChoice = sites.length > 1;
  const name = selectedSite?.name ?? t('home.noSite');
  const nameVariant = name.length > MAX_LARGE_NAME_LENGTH ? 'label' : 'subheading';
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
            <Text variant={nameVariant} color={colors.onPrimary}>
              {name}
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
