import { eq, notInArray } from 'drizzle-orm';

import type { Conveyor, SiteBundle, Template } from '../../api/types';
import type { Queries } from '../Database';
import { conveyors, siteBundles, templates } from '../schema';

export async function applyBundle(
  queries: Queries,
  siteId: string,
  bundle: SiteBundle,
): Promise<void> {
  await queries.delete(conveyors).where(eq(conveyors.siteId, siteId));
  await queries.delete(templates).where(eq(templates.siteId, siteId));
  for (const conveyor of bundle.conveyors) await queries.insert(conveyors).values(conveyor);
  for (const template of bundle.templates) await queries.insert(templates).values(template);
  await queries
    .insert(siteBundles)
    .values({ siteId, revision: bundle.revision })
    .onConflictDoUpdate({ target: siteBundles.siteId, set: { revision: bundle.revision } });
}

export async function deleteOtherBundles(queries: Queries, siteIds: string[]): Promise<void> {
  for (const table of [siteBundles, conveyors, templates]) {
    await queries.delete(table).where(notInArray(table.siteId, siteIds));
  }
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
