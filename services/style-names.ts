import { sql } from 'kysely';

import type { StyleCategory } from '@/constants/records';
import type { Database } from '@/services/database/tables';

/** Bounds the read, so that its cost does not grow with the number of records. */
const RECENT_RECORD_COUNT = 500;

export type StyleNameFilter = {
  profileId: string;
  column: 'shop' | 'stylist';
  /** The names used with this category come first. */
  category: StyleCategory | undefined;
};

/** The shops or the stylists of a profile's recent records, most recently used first. */
export async function listStyleNames(
  db: Database,
  { profileId, column, category }: StyleNameFilter,
): Promise<string[]> {
  const recentRecords = db
    .selectFrom('styleRecords')
    .select([`${column} as name`, 'category', 'sortKey'])
    .where('profileId', '=', profileId)
    .orderBy('sortKey', 'desc')
    .limit(RECENT_RECORD_COUNT);
  const rows = await db
    .selectFrom(recentRecords.as('recentRecords'))
    .select('name')
    .groupBy('name')
    .orderBy(sql`max(category = ${category ?? null})`, 'desc')
    .orderBy(sql`max(sortKey)`, 'desc')
    .execute();
  return rows.flatMap(({ name }) => name ?? []);
}
