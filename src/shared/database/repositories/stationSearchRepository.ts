import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';

import { getStationKeys } from '../../rules/stationCodes';
import type { Queries } from '../Database';
import { type StationRow, stations } from '../schema';

const MAX_CODE_POINT = '\u{10FFFF}';
// SQLite uses the index `stations_number` only for this exact expression.
const CODE_WITHOUT_LETTER_PREFIX = sql`ltrim(${stations.shortCode}, 'abcdefghijklmnopqrstuvwxyz')`;

/** A range, because `like` with a parameter cannot use an index here. */
function matchPrefix(value: SQLWrapper, prefix: string): SQL {
  return sql`${value} between ${prefix} and ${prefix + MAX_CODE_POINT}`;
}

/** One condition for each rank, best first. All but the last are answered from an index range. */
function buildRankConditions(compactCode: string, shortCode: string): SQL[] {
  const shortValue = /^[a-z]/.test(shortCode) ? stations.shortCode : CODE_WITHOUT_LETTER_PREFIX;
  return [
    sql`${stations.compactCode} = ${compactCode}`,
    sql`${shortValue} = ${shortCode}`,
    matchPrefix(stations.compactCode, compactCode),
    matchPrefix(shortValue, shortCode),
    sql`(instr(${stations.compactCode}, ${compactCode}) or instr(${stations.shortCode}, ${shortCode}))`,
  ];
}

/** Ranked: the same code, the same number, codes that start with `input`, codes that contain it. */
export async function searchStations(
  queries: Queries,
  conveyorId: string,
  input: string,
  limit: number,
): Promise<StationRow[]> {
  const { compactCode, shortCode } = getStationKeys(input);
  if (compactCode === '') return [];
  const conditions = buildRankConditions(compactCode, shortCode);
  const idsByRank = conditions.map(
    (condition) => sql`select id from (
      select id from ${stations} where ${stations.conveyorId} = ${conveyorId} and ${condition}
      order by ${stations.sortKey} limit ${limit})`,
  );
  // SQLite runs the parts of a `union all` in order, and skips those that `limit` does not reach.
  const bestIds = sql`select distinct id from (${sql.join(idsByRank, sql` union all `)}) limit ${limit}`;
  const rankCases = conditions.map((condition, rank) => sql`when ${condition} then ${rank}`);
  return queries
    .select()
    .from(stations)
    .where(sql`${stations.id} in (${bestIds})`)
    .orderBy(sql`case ${sql.join(rankCases, sql` `)} end`, stations.sortKey);
}
