import { useTranslation } from 'react-i18next';

import { Banner } from '../../../shared/components/Banner';
import { useIsOnline } from '../../../shared/hooks/useSyncState';

export function ConnectionNeededNotice() {
  const { t } = useTranslation();
  if (useIsOnline()) return null;
  return <Banner tone="neutral" icon="cloud-off-outline" message={t('events.needsConnection')} />;
}
