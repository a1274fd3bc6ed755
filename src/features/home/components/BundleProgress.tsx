import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Card } from '../../../shared/components/Card';
import { ProgressBar } from '../../../shared/components/ProgressBar';
import { Text } from '../../../shared/components/Text';
import { useSession } from '../../../shared/session/contexts';
import { joinParts } from '../../../shared/utils/text';

/** Shown for any site's large bundle, because the screens wait while it is stored. */
export function BundleProgress() {
  const { t } = useTranslation();
  const status = useStore(useSession().bundleSync.statuses, (statuses) =>
    Object.values(statuses).find((item) => item?.phase === 'storing'),
  );
  if (!status) return null;
  return (
    <Card>
      <Text variant="label">
        {joinParts(
          t('home.storingBundle', { count: status.rollerCount }),
          t('home.percent', { value: status.fraction }),
        )}
      </Text>
      <ProgressBar fraction={status.fraction} />
    </Card>
  );
}
