import { desc, eq } from 'drizzle-orm';

import type { Queries } from '../Database';
import { type SuggestionKind, suggestions } from '../schema';

const MAX_SUGGESTION_COUNT = 1000;

/** Ignores blank text. */
export async function saveSuggestion(
  queries: Queries,
  kind: SuggestionKind,
  text: string,
  lastUsedAt: string,
): Promise<void> {
  if (text.trim() === '') return;
  await queries
    .insert(suggestions)
    .values({ kind, text: text.trim(), lastUsedAt })
    .onConflictDoUpdate({ target: [suggestions.kind, suggestions.text], set: { lastUsedAt } });
}

/** Most recently used first. */
export async function listSuggestions(queries: Queries, kind: SuggestionKind): Promise<string[]> {
  const rows = await queries
    .select({ text: suggestions.text })
    .from(suggestions)
    .where(eq(suggestions.kind, kind))
    .orderBy(desc(suggestions.lastUsedAt))
    .limit(MAX_SUGGESTION_COUNT);
  return rows.map((row) => row.text);
}
