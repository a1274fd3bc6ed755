import { sql } from 'drizzle-orm';

import type { Queries } from '../Database';

export async function getDatabaseSizeBytes(queries: Queries): Promise<number> {
  const [sizeBytes] = await queries.get<[number]>(
    sql`select page_count * page_size from pragma_page_count(), pragma_page_size()`,
  );
  return sizeBytes;
}
