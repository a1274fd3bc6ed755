import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Site } from '../../../shared/api/types';
import { PagedTabList } from '../../../shared/components/PagedTabList';
import { useNow } from '../../../shared/hooks/useNow';
import { useOwnEventList } from '../hooks/useEvents';
import { EventCard } from './EventCard';

/** The events that the user's own records raised. */
export function OwnEventList({ site, header }: { site: Site; header: ReactNode }) {
  const { t } = useTranslation();
  const now = useNow();
  return (
    <PagedTabList
      query={useOwnEventList(site.id)}
      header={header}
      renderItem={(event) => <EventCard event={event} timezone={site.timezone} now={now} />}
      emptyState={{
        icon: 'bell-outline',
        title: t('events.ownEmptyTitle'),
        message: t('events.ownEmptyMessage'),
      }}
    />
  );
}
