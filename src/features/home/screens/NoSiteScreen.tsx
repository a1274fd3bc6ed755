import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../shared/components/EmptyState';
import { Screen } from '../../../shared/components/Screen';
import { useCheckAgainAction } from '../../../shared/hooks/useCheckAgainAction';
import { HomeHeader } from '../components/HomeHeader';
import { HomeNotices } from '../components/HomeNotices';

export function NoSiteScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<HomeHeader />}>
      <HomeNotices />
      <EmptyState
        icon="map-marker-question-outline"
        title={t('home.noSiteTitle')}
        message={t('home.noSiteMessage')}
        action={useCheckAgainAction()}
      />
    </Screen>
  );
}
