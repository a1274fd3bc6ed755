import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '../../../navigation/routes';
import { Button } from '../../../shared/components/Button';
import { RowCard } from '../../../shared/components/Card';
import { Icon } from '../../../shared/components/Icon';
import { ListRow } from '../../../shared/components/ListRow';
import { OfflineNotice } from '../../../shared/components/notices';
import { Screen } from '../../../shared/components/Screen';
import { ScreenHeader } from '../../../shared/components/ScreenHeader';
import { Text } from '../../../shared/components/Text';
import { ProfileCard } from '../components/ProfileCard';
import { UploadSection } from '../components/UploadSection';
import { useSignOut } from '../hooks/useSignOut';
import { useStorageMegabytes } from '../hooks/useStorageMegabytes';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const { t } = useTranslation();
  const megabytes = useStorageMegabytes();
  const signOut = useSignOut();
  return (
    <Screen header={<ScreenHeader title={t('settings.title')} />}>
      <OfflineNotice />
      <ProfileCard />
      <UploadSection />
      <RowCard>
        <ListRow
          leading={<Icon name="harddisk" />}
          trailing={
            <Text variant="secondary">
              {megabytes === undefined
                ? '–'
                : t('settings.megabytes', { size: megabytes.toFixed(1) })}
            </Text>
          }
        >
          <Text variant="row">{t('settings.storage')}</Text>
        </ListRow>
        <ListRow
          leading={<Icon name="shield-lock-outline" />}
          onPress={() => navigation.navigate('DataCollection')}
        >
          <Text variant="row">{t('settings.dataCollection.title')}</Text>
        </ListRow>
      </RowCard>
      <Button variant="danger" icon="logout" label={t('settings.signOut')} onPress={signOut.run} />
      <Text variant="caption" align="center">
        {t('settings.version', { version: Constants.expoConfig?.version })}
      </Text>
    </Screen>
  );
}
