import { eq, notInArray } from 'drizzle-orm';

import type { Conveyor, IdlerStation, Part, Roller, SiteBundle, Template } from '../../api/types';
import { getStationKeys } from '../../rules/stationCodes';
import { matchIds, upsertRows } from '../bulkWrite';
import type { Queries } from '../Database';
import { conveyors, parts, rollers, siteBundles, stations, templates } from '../schema';
import { deleteSyncedLogs, storeServerLogs } from './rollerLogRepository';

// By the name of their field in the bundle.
const BUNDLE_TABLES = { conveyors, templates, stations, rollers, catalogue: parts };

async function deleteBundle(queries: Queries, siteId: string): Promise<void> {
  for (const table of [siteBundles, ...Object.values(BUNDLE_TABLES)]) {
    await queries.delete(table).where(eq(table.siteId, siteId));
  }
  await deleteSyncedLogs(queries, siteId);
}

async function deleteRows(queries: Queries, deletedIds: SiteBundle['deletedIds']): Promise<void> {
  for (const [name, table] of Object.entries(BUNDLE_TABLES)) {
    const ids = deletedIds[name as keyof typeof BUNDLE_TABLES];
    if (ids.length > 0) await queries.delete(table).where(matchIds(table.id, ids));
  }
}

/** `onProgress` receives the stored share of the stations and rollers, from 0 to 1. */
export async function applyBundle(
  queries: Queries,
  siteId: string,
  bundle: SiteBundle,
  onProgress?: (fraction: number) => void,
): Promise<void> {
  let storedCount = 0;
  function countRows(rowCount: number) {
    storedCount += rowCount;
    onProgress?.(storedCount / (bundle.stations.length + bundle.rollers.length));
  }
  const addSiteId = <Row extends Conveyor | Template | Part | Roller>(row: Row) => ({
    ...row,
    siteId,
  });
  const buildStationRow = (row: IdlerStation) => ({ ...row, ...getStationKeys(row.code), siteId });

  await (bundle.isFull ? deleteBundle(queries, siteId) : deleteRows(queries, bundle.deletedIds));
  await upsertRows(queries, conveyors, bundle.conveyors, addSiteId);
  await upsertRows(queries, templates, bundle.templates, addSiteId);
  await upsertRows(queries, parts, bundle.catalogue, addSiteId);
  await upsertRows(queries, stations, bundle.stations, buildStationRow, countRows);
  await upsertRows(queries, rollers, bundle.rollers, addSiteId, countRows);
  const logs = [...bundle.faults, ...bundle.faultClearances, ...bundle.replacements];
  await storeServerLogs(queries, siteId, logs);
  await queries
    .insert(siteBundles)
    .values({ siteId, revision: bundle.revision })
    .onConflictDoUpdate({ target: siteBundles.siteId, set: { revision: bundle.revision } });
}

export async function deleteOtherBundles(queries: Queries, siteIds: string[]): Promise<void> {
  const otherBundles = await queries
    .select()
    .from(siteBundles)
    .where(notInArray(siteBundles.siteId, siteIds));
  for (const { siteId } of otherBundles) await deleteBundle(queries, siteId);
}

/** Null until the site's first bundle has been stored. */
export async function getBundleRevision(queries: Queries, siteId: string): Promise<number | null> {
  const row = await queries.select().from(siteBundles).where(eq(siteBundles.siteId, siteId)).get();
  return row?.revision ?? null;
}

export function listConveyors(queries: Queries, siteId: string): Promise<Conveyor[]> {
  return queries.select().from(conveyors).where(eq(conveyors.siteId, siteId));
}

export function listTemplates(queries: Queries, siteId: string): Promise<Template[]> {
  return queries.select().from(templates).where(eq(templates.siteId, siteId));
}

export function listParts(queries: Queries, siteId: string): Promise<Part[]> {
  return queries.select().from(parts).where(eq(parts.siteId, siteId)).orderBy(parts.partNumber);
}
