import type { SiteEvent } from '../../shared/api/types';
import {
  createEnumParser,
  type FilterValues,
  omitEmptyFilters,
  parseDate,
  parseId,
  parseText,
} from '../../shared/hooks/useUrlFilters';
import type { EventListParameters } from './eventApi';

export const EVENT_FILTERS = {
  search: parseText,
  status: createEnumParser(['active', 'open', 'acknowledged', 'closed', 'all']),
  priority: createEnumParser(['', 'critical', 'corrective']),
  conveyorId: parseId,
  from: parseDate,
  to: parseDate,
};

export type EventFilters = FilterValues<typeof EVENT_FILTERS>;

const STATUSES: Record<EventFilters['status'], SiteEvent['status'][]> = {
  active: ['open', 'acknowledged'],
  open: ['open'],
  acknowledged: ['acknowledged'],
  closed: ['closed'],
  all: [],
};

export function buildListParameters(filters: EventFilters): EventListParameters {
  return { ...omitEmptyFilters(filters), status: STATUSES[filters.status] };
}
