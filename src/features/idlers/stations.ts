import type { StationFilter } from '../../navigation/routes';
import type { Conveyor, RollerSlot } from '../../shared/api/types';
import type { Queries } from '../../shared/database/Database';
import {
  getBundleRevision,
  listConveyors,
  listParts,
} from '../../shared/database/repositories/bundleRepository';
import { listEffectiveLogs } from '../../shared/database/repositories/rollerLogRepository';
import {
  countStations,
  findAdjacentStation,
  findStation,
  getHeadChainage,
  listRollers,
  type StationScope,
} from '../../shared/database/repositories/stationRepository';
import type {
  LocalLog,
  StationRow,
  StationSnapshot,
  StationState,
} from '../../shared/database/schema';
import {
  applyPendingLogs,
  selectOpenFaults,
  selectPendingReplacements,
} from '../../shared/rules/rollerState';
import { compareNaturally } from '../../shared/utils/text';

const SLOT_ORDER: RollerSlot[] = ['left', 'inner_left', 'centre', 'inner_right', 'right', 'single'];

/** One conveyor's station list under one filter. */
export interface StationListId {
  siteId: string;
  conveyorId: string;
  filter: StationFilter;
}

export interface StationFault {
  log: LocalLog<'fault'>;
  station: StationRow;
}

export interface ConveyorSummary extends Conveyor {
  stationCount: number;
  headChainage: number;
  /** Worst first. */
  faults: StationFault[];
}

interface StationDetail extends StationSnapshot {
  previous: StationState | null;
  next: StationState | null;
}

async function listOpenFaults(queries: Queries, siteId: string): Promise<StationFault[]> {
  return selectOpenFaults(await listEffectiveLogs(queries, siteId));
}

/** Null until the site's first bundle has been stored. */
export async function listConveyorSummaries(
  queries: Queries,
  siteId: string,
): Promise<ConveyorSummary[] | null> {
  if ((await getBundleRevision(queries, siteId)) === null) return null;
  const faults = await listOpenFaults(queries, siteId);
  const summaries = [];
  for (const conveyor of await listConveyors(queries, siteId)) {
    summaries.push({
      ...conveyor,
      stationCount: await countStations(queries, { conveyorId: conveyor.id }),
      headChainage: await getHeadChainage(queries, conveyor.id),
      faults: faults.filter(({ station }) => station.conveyorId === conveyor.id),
    });
  }
  return summaries.sort((first, second) => compareNaturally(first.code, second.code));
}

export async function getStationScope(
  queries: Queries,
  { siteId, conveyorId, filter }: StationListId,
): Promise<StationScope> {
  if (filter === 'all') return { conveyorId };
  if (filter !== 'faulty') return { conveyorId, position: filter };
  const faults = await listOpenFaults(queries, siteId);
  return { conveyorId, stationIds: faults.map(({ station }) => station.id) };
}

/** Adds each station's rollers, as the user's own unsynced logs leave them. */
export async function loadStationStates(
  queries: Queries,
  stations: StationRow[],
): Promise<StationState[]> {
  const siteId = stations[0]?.siteId;
  if (siteId === undefined) return [];
  const rollers = await listRollers(
    queries,
    stations.map(({ id }) => id),
  );
  const rollerIds = rollers.map(({ id }) => id);
  const logs = await listEffectiveLogs(queries, siteId, rollerIds);
  const needsCatalogue = selectPendingReplacements(logs).length > 0;
  const catalogue = needsCatalogue ? await listParts(queries, siteId) : [];
  const states = rollers
    .sort((first, second) => SLOT_ORDER.indexOf(first.slot) - SLOT_ORDER.indexOf(second.slot))
    .map((roller) => {
      const ownLogs = logs.filter(({ log }) => log.rollerId === roller.id);
      return applyPendingLogs(roller, ownLogs, catalogue);
    });
  return stations.map((station) => ({
    ...station,
    rollers: states.filter((roller) => roller.stationId === station.id),
  }));
}

/** Null for a station that the phone lacks. */
export async function findStationDetail(
  queries: Queries,
  stationId: string,
  filter: StationFilter,
): Promise<StationDetail | null> {
  const row = await findStation(queries, stationId);
  if (!row) return null;
  const scope = await getStationScope(queries, { ...row, filter });
  const previous = await findAdjacentStation(queries, scope, row, 'previous');
  const next = await findAdjacentStation(queries, scope, row, 'next');
  const rows = [row, previous, next].filter((item) => item !== null);
  const states = await loadStationStates(queries, rows);
  const findState = (id?: string) => states.find((state) => state.id === id) ?? null;
  const station = findState(stationId);
  const conveyors = await listConveyors(queries, row.siteId);
  const conveyor = conveyors.find(({ id }) => id === row.conveyorId);
  if (!station || !conveyor) return null;
  return {
    conveyorCode: conveyor.code,
    station,
    previous: findState(previous?.id),
    next: findState(next?.id),
  };
}
