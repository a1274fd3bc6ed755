import { useTranslation } from 'react-i18next';

import { Button } from '../../../shared/components/Button';
import { RowCard } from '../../../shared/components/Card';
import { IconTile } from '../../../shared/components/IconTile';
import { ListRow } from '../../../shared/components/ListRow';
import { Screen } from '../../../shared/components/Screen';
import { ScreenHeader } from '../../../shared/components/ScreenHeader';
import { Text } from '../../../shared/components/Text';
import { useAction } from '../../../shared/hooks/useAction';
import { SYNCED_PHOTO_RETENTION_DAYS } from '../../../shared/photos/PhotoStore';
import { useDevice } from '../../../shared/session/contexts';
import { colors } from '../../../shared/theme';

const TOPICS = [
  { key: 'contact', icon: 'card-account-details-outline' },
  { key: 'content', icon: 'clipboard-text-outline' },
  { key: 'location', icon: 'map-marker-outline' },
  { key: 'phone', icon: 'cellphone-lock' },
] as const;

export function DataCollectionScreen() {
  const { t } = useTranslation('translation', { keyPrefix: 'settings.dataCollection' });
  const { systemUi } = useDevice();
  const openSettings = useAction(() => systemUi.openSettings());
  return (
    <Screen header={<ScreenHeader title={t('title')} />}>
      <Text color={colors.textSecondary}>{t('introduction')}</Text>
      <RowCard>
        {TOPICS.map(({ key, icon }) => (
          <ListRow key={key} isTopAligned leading={<IconTile icon={icon} tone="ok" />}>
            <Text variant="row" role="heading">
              {t(`${key}.title`)}
            </Text>
            <Text variant="secondary">
              {t(`${key}.text`, { dayCount: SYNCED_PHOTO_RETENTION_DAYS })}
            </Text>
          </ListRow>
        ))}
      </RowCard>
      <Button
        variant="secondary"
        icon="cog-outline"
        label={t('permissions')}
        onPress={openSettings.run}
      />
    </Screen>
  );
}
