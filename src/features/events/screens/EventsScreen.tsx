import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Site } from '../../../shared/api/types';
import { CountTiles } from '../../../shared/components/CountTiles';
import type { EmptyStateProps } from '../../../shared/components/EmptyState';
import { PagedTabList } from '../../../shared/components/PagedTabList';
import { useNow } from '../../../shared/hooks/useNow';
import { EventCard } from '../components/EventCard';
import { EventFilterBar } from '../components/EventFilterBar';
import { buildEventQuery, DEFAULT_FILTERS } from '../eventFilters';
import { useEventCounts, useEventList } from '../hooks/useEvents';

export function EventsScreen({ site }: { site: Site }) {
  const { t } = useTranslation();
  const now = useNow();
  const [filters, setFilters] = useState(DEFAULT_FILTERS);
  const events = useEventList(buildEventQuery(site.id, filters));
  const { data: counts } = useEventCounts(site.id);

  const isFiltered =
    filters.status !== DEFAULT_FILTERS.status || filters.priority !== DEFAULT_FILTERS.priority;
  const emptyState: EmptyStateProps = isFiltered
    ? {
        icon: 'filter-outline',
        tone: 'neutral',
        title: t('events.noMatchTitle'),
        message: t('events.noMatchMessage'),
        action: { label: t('events.resetFilters'), onPress: () => setFilters(DEFAULT_FILTERS) },
      }
    : {
        icon: 'bell-check-outline',
        title: t('events.emptyTitle'),
        message: t('events.emptyMessage'),
      };

  return (
    <PagedTabList
      query={events}
      emptyState={emptyState}
      renderItem={(event) => <EventCard event={event} timezone={site.timezone} now={now} />}
      header={
        <>
          <CountTiles
            tiles={[
              { label: t('outcomes.critical'), count: counts?.critical, tone: 'critical' },
              { label: t('outcomes.corrective'), count: counts?.corrective, tone: 'corrective' },
              { label: t('events.closedToday'), count: counts?.closedToday, tone: 'neutral' },
            ]}
          />
          <EventFilterBar filters={filters} onChange={setFilters} />
        </>
      }
    />
  );
}
