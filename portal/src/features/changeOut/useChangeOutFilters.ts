import { useQuery } from '@tanstack/react-query';

import { createEnumParser, parseId, useUrlFilters } from '../../shared/hooks/useUrlFilters';
import { getConveyorsQuery } from '../../shared/services/conveyorApi';
import { useSite } from '../../shared/session/workspace';

const splitIds = (text: string | null) => (text ?? '').split(',').filter(parseId);

const FILTERS = {
  conveyorIds: (parameter: string | null) => splitIds(parameter).join(','),
  include: createEnumParser(['', 'past-rated-life']),
};

export function useChangeOutFilters() {
  const { filters, setFilters } = useUrlFilters(FILTERS);
  const { data: conveyors = [] } = useQuery(getConveyorsQuery(useSite().id));
  const parameters = {
    conveyorId: splitIds(filters.conveyorIds),
    includePastRatedLife: filters.include === 'past-rated-life',
  };
  const chosenCodes = conveyors
    .filter(({ id }) => parameters.conveyorId.includes(id))
    .map(({ code }) => code);
  return {
    parameters,
    conveyors: conveyors.filter(({ archivedAt }) => !archivedAt),
    conveyorSummary: chosenCodes.join(', ') || 'All conveyors',
    setConveyorIds: (ids: string[]) => setFilters({ conveyorIds: ids.join(',') }),
    setIncludePastRatedLife: (isIncluded: boolean) =>
      setFilters({ include: isIncluded ? 'past-rated-life' : '' }),
    resetFilters: () => setFilters({ conveyorIds: '', include: '' }),
  };
}
