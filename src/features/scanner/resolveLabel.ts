import type { RollerSlot } from '../../shared/api/types';
import type { Queries } from '../../shared/database/Database';
import { listConveyors } from '../../shared/database/repositories/bundleRepository';
import type { UserSession } from '../../shared/session/UserSession';
import { findStationDetail, getDefaultSlot } from '../idlers';
import { type LabelTarget, parseLabelLink } from './labelLinks';

export interface LabelDestination {
  siteId: string;
  conveyorId: string;
  /** Null for a conveyor's label. */
  station: { stationId: string; slot: RollerSlot } | null;
}

export type LabelProblem = 'unreadable' | 'otherSite' | 'notDownloaded' | 'unknown';

type LabelResolution =
  | { destination: LabelDestination; problem?: undefined }
  | { destination?: undefined; problem: LabelProblem };

async function findDestination(
  queries: Queries,
  { siteId, kind, id }: LabelTarget,
): Promise<LabelDestination | null> {
  if (kind === 'conveyor') {
    const isKnown = (await listConveyors(queries, siteId)).some((conveyor) => conveyor.id === id);
    return isKnown ? { siteId, conveyorId: id, station: null } : null;
  }
  const station = (await findStationDetail(queries, id, 'all'))?.station;
  if (station?.siteId !== siteId) return null;
  const slot = getDefaultSlot(station);
  return { siteId, conveyorId: station.conveyorId, station: { stationId: id, slot } };
}

/** Looks on the phone first. The server is asked only about a label that the phone lacks. */
export async function resolveLabel(
  { database, connection, bundleSync }: UserSession,
  userSiteIds: string[],
  link: string,
): Promise<LabelResolution> {
  const target = parseLabelLink(link);
  if (!target) return { problem: 'unreadable' };
  if (!userSiteIds.includes(target.siteId)) return { problem: 'otherSite' };

  const readDestination = () => database.read((queries) => findDestination(queries, target));
  const storedDestination = await readDestination();
  if (storedDestination) return { destination: storedDestination };
  if (!connection.isOnline) return { problem: 'notDownloaded' };

  await bundleSync.refreshSite(target.siteId);
  const hasFailed = bundleSync.statuses.getState()[target.siteId]?.phase === 'failed';
  const destination = await readDestination();
  if (destination) return { destination };
  return { problem: hasFailed ? 'notDownloaded' : 'unknown' };
}
