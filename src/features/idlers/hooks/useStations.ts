import type { StationFilter } from '../../../navigation/routes';
import {
  countStations,
  listStations,
} from '../../../shared/database/repositories/stationRepository';
import { searchStations } from '../../../shared/database/repositories/stationSearchRepository';
import { rollerLogs, siteBundles, syncQueue } from '../../../shared/database/schema';
import { useLocalQuery } from '../../../shared/hooks/useLocalQuery';
import {
  findStationDetail,
  getStationScope,
  listConveyorSummaries,
  loadStationStates,
  type StationListId,
} from '../stations';

const PAGE_SIZE = 50;
const MAX_SEARCH_RESULT_COUNT = 6;

// Every change to the register arrives in a bundle, and the queue says which logs were rejected.
const tables = [siteBundles, rollerLogs, syncQueue];

export function useConveyorSummaries(siteId: string) {
  return useLocalQuery({
    key: ['conveyorSummaries', siteId],
    tables,
    read: (queries) => listConveyorSummaries(queries, siteId),
  });
}

export function useStationCount(listId: StationListId) {
  return useLocalQuery({
    key: ['stationCount', listId],
    tables,
    read: async (queries) => countStations(queries, await getStationScope(queries, listId)),
  });
}

/** Rows of one page share a query, and a page is dropped when its last row leaves the screen. */
export function useStationAt(listId: StationListId, index: number) {
  const offset = index - (index % PAGE_SIZE);
  const { data: page } = useLocalQuery({
    key: ['stationPage', listId, offset],
    tables,
    read: async (queries) => {
      const scope = await getStationScope(queries, listId);
      return loadStationStates(queries, await listStations(queries, scope, offset, PAGE_SIZE));
    },
  });
  return page?.[index - offset];
}

export function useStationSearch(conveyorId: string, input: string) {
  return useLocalQuery({
    key: ['stationSearch', conveyorId, input],
    tables,
    keepsPreviousData: true,
    read: async (queries) => {
      const matches = await searchStations(queries, conveyorId, input, MAX_SEARCH_RESULT_COUNT);
      return loadStationStates(queries, matches);
    },
  });
}

export function useStationDetail(stationId: string, filter: StationFilter) {
  return useLocalQuery({
    key: ['stationDetail', stationId, filter],
    tables,
    keepsPreviousData: true,
    read: (queries) => findStationDetail(queries, stationId, filter),
  });
}
