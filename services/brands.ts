import { sql } from 'kysely';

import { ITEM_TYPES } from '@/constants/records';
import { getBrandAdvice, type BrandAdvice } from '@/lib/brand-advice';
import { getNameKey } from '@/lib/search-text';
import { toBrandRecord, type BrandRecordFilter } from '@/services/brand-records';
import { PAGE_QUERY_LIMIT, toPage, type Page } from '@/services/database/pages';
import type { Database } from '@/services/database/tables';

// Records whose brands have the same brandKey are one brand. In a query with one max(), SQLite
// takes the other columns from the row that has the maximum: here, the brand's latest record.
const latestSortKey = sql<string>`max(sortKey)`.as('latestSortKey');

const MAX_SUGGESTION_COUNT = 6;

export type Brand = { id: string; name: string };

export async function countBrands(
  db: Database,
  { profileId, itemTypes }: BrandRecordFilter,
): Promise<number> {
  const { brandCount } = await db
    .selectFrom('brandRecords')
    .select(({ fn }) => fn.count<number>('brandKey').distinct().as('brandCount'))
    .where('profileId', '=', profileId)
    .where('itemType', 'in', itemTypes)
    .executeTakeFirstOrThrow();
  return brandCount;
}

/** In alphabetical order, each spelled as in its latest record. */
export async function listBrands(
  db: Database,
  { profileId, itemTypes }: BrandRecordFilter,
  cursor = '',
): Promise<Page<Brand>> {
  const rows = await db
    .selectFrom('brandRecords')
    .select(['brand', 'brandKey', latestSortKey])
    .where('profileId', '=', profileId)
    .where('itemType', 'in', itemTypes)
    .where('brandKey', '>', cursor)
    .groupBy('brandKey')
    .orderBy('brandKey')
    .limit(PAGE_QUERY_LIMIT)
    .execute();
  return toPage(
    rows.map(({ brand, brandKey }) => ({ brand, sortKey: brandKey })),
    ({ brand, sortKey }) => ({ id: sortKey, name: brand }),
  );
}

/** Brands that contain text: those that start with it first, then the most recently used. */
export async function suggestBrands(
  db: Database,
  profileId: string,
  text: string,
): Promise<string[]> {
  const matchPosition = sql<number>`instr(brandKey, ${getNameKey(text)})`;
  const rows = await db
    .selectFrom('brandRecords')
    .select(['brand', latestSortKey])
    .where('profileId', '=', profileId)
    .where(matchPosition, '>', 0)
    .groupBy('brandKey')
    .orderBy(sql`${matchPosition} > 1`)
    .orderBy('latestSortKey', 'desc')
    .limit(MAX_SUGGESTION_COUNT)
    .execute();
  return rows.map(({ brand }) => brand);
}

/** One advice for each item type that the brand has a record of. */
export async function listBrandAdvice(
  db: Database,
  profileId: string,
  brand: string,
): Promise<BrandAdvice[]> {
  const latestByType = db
    .selectFrom('brandRecords')
    .selectAll()
    .select(latestSortKey)
    .where((where) => where.and({ profileId, brandKey: getNameKey(brand) }))
    .groupBy('itemType');
  const [latestRows, latestRowsWithCut] = await Promise.all([
    latestByType.execute(),
    latestByType.where('cutTendency', 'is not', null).execute(),
  ]);

  return ITEM_TYPES.flatMap((itemType) => {
    const row = latestRows.find((candidate) => candidate.itemType === itemType);
    const rowWithCut = latestRowsWithCut.find((candidate) => candidate.itemType === itemType);
    return row ? getBrandAdvice(toBrandRecord(row), rowWithCut?.cutTendency ?? null) : [];
  });
}
