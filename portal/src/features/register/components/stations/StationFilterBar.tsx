import { ConveyorFilter, MenuFilter, SearchFilterBar } from '../../../../shared/components';
import {
  createEnumParser,
  parseId,
  parseText,
  useUrlFilters,
} from '../../../../shared/hooks/useUrlFilters';
import { POSITION_OPTIONS } from './stationFields';

export const STATION_FILTERS = {
  search: parseText,
  conveyorId: parseId,
  position: createEnumParser(['', 'carry', 'return', 'impact']),
  state: createEnumParser(['', 'faulty', 'replaced', 'undated', 'archived']),
};

export function StationFilterBar() {
  const urlFilters = useUrlFilters(STATION_FILTERS);
  const { filters, setFilters } = urlFilters;
  return (
    <SearchFilterBar label="Search station, part or item" urlFilters={urlFilters}>
      <ConveyorFilter
        value={filters.conveyorId}
        onChange={(conveyorId) => setFilters({ conveyorId })}
      />
      <MenuFilter
        name="Position"
        value={filters.position}
        options={[{ value: '', label: 'All positions' }, ...POSITION_OPTIONS]}
        onChange={(position) => setFilters({ position })}
      />
      <MenuFilter
        name="Status"
        value={filters.state}
        options={[
          { value: '', label: 'In service' },
          { value: 'faulty', label: 'With an open fault' },
          { value: 'replaced', label: 'With a replacement' },
          { value: 'undated', label: 'Install date unknown' },
          { value: 'archived', label: 'Archived' },
        ]}
        onChange={(state) => setFilters({ state })}
      />
    </SearchFilterBar>
  );
}
