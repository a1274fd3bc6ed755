import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RowCard } from '../../../shared/components/Card';
import { ListRow } from '../../../shared/components/ListRow';
import { Text } from '../../../shared/components/Text';
import { useCurrentUser } from '../../../shared/session/contexts';
import { radius, tones } from '../../../shared/theme';
import { joinParts } from '../../../shared/utils/text';

function getInitials(name: string): string {
  const initials = name.split(/\s+/).map((word) => [...word][0]);
  return initials.slice(0, 2).join('').toUpperCase();
}

export function ProfileCard() {
  const { t } = useTranslation();
  const { name, role, email, sites } = useCurrentUser();
  return (
    <RowCard>
      <ListRow
        leading={
          <View aria-hidden style={styles.avatar}>
            <Text variant="subheading" color={tones.ok.text}>
              {getInitials(name)}
            </Text>
          </View>
        }
      >
        <Text variant="title">{name}</Text>
        <Text variant="secondary">
          {joinParts(t(`settings.roles.${role}`), t('settings.siteCount', { count: sites.length }))}
        </Text>
        <Text variant="secondary">{email}</Text>
      </ListRow>
    </RowCard>
  );
}

const styles = StyleSheet.create({
  avatar: {
    minWidth: 56,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: tones.ok.background,
  },
});
