import { primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export type SuggestionKind = 'comment' | 'note' | 'faultComment' | 'clearanceNote' | 'reason';

/** Text that the user has entered before, for autocomplete. */
export const suggestions = sqliteTable(
  'suggestions',
  {
    kind: text('kind').$type<SuggestionKind>().notNull(),
    text: text('text').notNull(),
    lastUsedAt: text('last_used_at').notNull(),
  },
  (table) => [primaryKey({ columns: [table.kind, table.text] })],
);
