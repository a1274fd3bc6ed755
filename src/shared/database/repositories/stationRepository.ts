import { and, asc, count, desc, eq, inArray, lt, max, sql } from 'drizzle-orm';

import type { StationPosition } from '../../api/types';
import { matchIds } from '../bulkWrite';
import type { Queries } from '../Database';
import { type RollerRow, rollers, type StationRow, stations } from '../schema';

/** The stations of a conveyor, or some of them. */
export interface StationScope {
  conveyorId: string;
  position?: StationPosition;
  stationIds?: string[];
}

const WALKING_ORDER = [stations.chainage, stations.sortKey, stations.id];

function matchScope({ conveyorId, position, stationIds }: StationScope) {
  return and(
    eq(stations.conveyorId, conveyorId),
    position && eq(stations.position, position),
    stationIds && matchIds(stations.id, stationIds),
  );
}

export async function findStation(queries: Queries, stationId: string): Promise<StationRow | null> {
  const [row] = await queries.select().from(stations).where(eq(stations.id, stationId));
  return row ?? null;
}

/** With `beforeChainage`, the count is the list index of the first station from there on. */
export async function countStations(
  queries: Queries,
  scope: StationScope,
  beforeChainage?: number,
): Promise<number> {
  const isBefore = beforeChainage === undefined ? undefined : lt(stations.chainage, beforeChainage);
  const [row] = await queries
    .select({ stationCount: count() })
    .from(stations)
    .where(and(matchScope(scope), isBefore));
  return row?.stationCount ?? 0;
}

export async function getHeadChainage(queries: Queries, conveyorId: string): Promise<number> {
  const [row] = await queries
    .select({ chainage: max(stations.chainage) })
    .from(stations)
    .where(matchScope({ conveyorId }));
  return row?.chainage ?? 0;
}

/** In walking order. The offset is skipped within the index, without reading the table. */
export function listStations(
  queries: Queries,
  scope: StationScope,
  offset: number,
  limit: number,
): Promise<StationRow[]> {
  const pageIds = queries
    .select({ id: stations.id })
    .from(stations)
    .where(matchScope(scope))
    .orderBy(...WALKING_ORDER)
    .limit(limit)
    .offset(offset);
  return queries
    .select()
    .from(stations)
    .where(inArray(stations.id, pageIds))
    .orderBy(...WALKING_ORDER);
}

export async function findAdjacentStation(
  queries: Queries,
  scope: StationScope,
  { chainage, sortKey, id }: StationRow,
  direction: 'previous' | 'next',
): Promise<StationRow | null> {
  const key = sql`(${sql.join(WALKING_ORDER, sql`, `)})`;
  const operator = sql.raw(direction === 'next' ? '>' : '<');
  const [row] = await queries
    .select()
    .from(stations)
    .where(and(matchScope(scope), sql`${key} ${operator} (${chainage}, ${sortKey}, ${id})`))
    .orderBy(...WALKING_ORDER.map(direction === 'next' ? asc : desc))
    .limit(1);
  return row ?? null;
}

export function listRollers(queries: Queries, stationIds: string[]): Promise<RollerRow[]> {
  return queries.select().from(rollers).where(matchIds(rollers.stationId, stationIds));
}
