import {
  ConveyorFilter,
  MenuFilter,
  PeriodFilter,
  SearchFilterBar,
} from '../../../shared/components';
import { useUrlFilters } from '../../../shared/hooks/useUrlFilters';
import { EVENT_FILTERS } from '../eventFilters';

export function EventFilterBar() {
  const urlFilters = useUrlFilters(EVENT_FILTERS);
  const { filters, setFilters } = urlFilters;
  return (
    <SearchFilterBar label="Search events" urlFilters={urlFilters}>
      <MenuFilter
        name="Status"
        value={filters.status}
        onChange={(status) => setFilters({ status })}
        options={[
          { value: 'active', label: 'Not closed' },
          { value: 'open', label: 'Open' },
          { value: 'acknowledged', label: 'Acknowledged' },
          { value: 'closed', label: 'Closed' },
          { value: 'all', label: 'Any status' },
        ]}
      />
      <MenuFilter
        name="Priority"
        value={filters.priority}
        onChange={(priority) => setFilters({ priority })}
        options={[
          { value: '', label: 'Any priority' },
          { value: 'critical', label: 'Critical' },
          { value: 'corrective', label: 'Corrective' },
        ]}
      />
      <ConveyorFilter
        value={filters.conveyorId}
        onChange={(conveyorId) => setFilters({ conveyorId })}
      />
      <PeriodFilter value={filters} onChange={setFilters} />
    </SearchFilterBar>
  );
}
