import type { EventStatus } from '../../shared/api/types';
import type { EventQuery } from '../../shared/services/eventApi';

export const STATUS_FILTERS = ['active', 'open', 'acknowledged', 'closed', 'all'] as const;
export const PRIORITY_FILTERS = ['all', 'critical', 'corrective'] as const;

export interface EventFilters {
  status: (typeof STATUS_FILTERS)[number];
  priority: (typeof PRIORITY_FILTERS)[number];
}

export const DEFAULT_FILTERS: EventFilters = { status: 'active', priority: 'all' };

const STATUSES_BY_FILTER: Record<EventFilters['status'], EventStatus[] | undefined> = {
  active: ['open', 'acknowledged'],
  open: ['open'],
  acknowledged: ['acknowledged'],
  closed: ['closed'],
  all: undefined,
};

export function buildEventQuery(siteId: string, { status, priority }: EventFilters): EventQuery {
  return {
    siteId,
    status: STATUSES_BY_FILTER[status],
    priority: priority === 'all' ? undefined : priority,
  };
}
