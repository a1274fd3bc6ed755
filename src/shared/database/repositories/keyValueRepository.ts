import { eq, like } from 'drizzle-orm';

import type { Queries } from '../Database';
import { keyValues } from '../schema';

export async function getValue(queries: Queries, key: string): Promise<string | null> {
  const [row] = await queries.select().from(keyValues).where(eq(keyValues.key, key));
  return row?.value ?? null;
}

export async function setValue(queries: Queries, key: string, value: string): Promise<void> {
  await queries
    .insert(keyValues)
    .values({ key, value })
    .onConflictDoUpdate({ target: keyValues.key, set: { value } });
}

export async function deleteValue(queries: Queries, key: string): Promise<void> {
  await queries.delete(keyValues).where(eq(keyValues.key, key));
}

export async function listValues(queries: Queries, keyPrefix: string): Promise<[string, string][]> {
  const rows = await queries
    .select()
    .from(keyValues)
    .where(like(keyValues.key, `${keyPrefix}%`));
  return rows.map((row) => [row.key, row.value]);
}
