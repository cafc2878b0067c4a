import { sql, type RawBuilder, type SqlBool } from 'kysely';

import { MAX_SUGGESTION_COUNT } from '@/constants/limits';
import { ITEM_TYPES } from '@/constants/records';
import { BRAND_SIZE_ITEM_TYPES, MAX_BRAND_SIZE_COUNT } from '@/constants/share-templates';
import { getBrandAdvice, type BrandAdvice } from '@/lib/brand-advice';
import { getNameKey } from '@/lib/search-text';
import { toBrandRecord, type BrandRecordFilter } from '@/services/brand-records';
import { selectBrandKeys, selectLatestBrandColumn } from '@/services/database/brand-keys';
import { PAGE_QUERY_LIMIT, toPage, type Page } from '@/services/database/pages';
import type { Database } from '@/services/database/tables';

/** Grouping only the newest records keeps the cost the same however many there are. */
const RECENT_RECORD_COUNT = 200;

/** Records with the same brandKey, which is the id, are one brand. */
export type Brand = { id: string; name: string };

export async function countBrands(db: Database, filter: BrandRecordFilter): Promise<number> {
  const { brandCount } = await db
    .selectFrom(selectBrandKeys(filter.profileId))
    .select(({ fn }) => fn.countAll<number>().as('brandCount'))
    .where(hasRecordOfTypes(filter))
    .executeTakeFirstOrThrow();
  return brandCount;
}

/** In alphabetical order, each spelled as in its latest record. */
export async function listBrands(
  db: Database,
  filter: BrandRecordFilter,
  cursor = '',
): Promise<Page<Brand>> {
  const rows = await db
    .selectFrom(selectBrandKeys(filter.profileId))
    .select(['brandKey as sortKey', selectLatestBrandColumn(filter.profileId, 'brand').as('brand')])
    .where('brandKey', '>', cursor)
    .where(hasRecordOfTypes(filter))
    .limit(PAGE_QUERY_LIMIT)
    .execute();
  return toPage(rows, ({ brand, sortKey }) => ({ id: sortKey, name: brand }));
}

/** Brands that contain text: those that start with it first, then the most recently used. */
export async function suggestBrands(
  db: Database,
  profileId: string,
  text: string,
): Promise<string[]> {
  const matchPosition = sql<number>`instr(brandKey, ${getNameKey(text)})`;
  const rows = await db
    .selectFrom(selectBrandKeys(profileId))
    .select(selectLatestBrandColumn(profileId, 'brand').as('brand'))
    .where(matchPosition, '>', 0)
    .orderBy(sql`${matchPosition} > 1`)
    .orderBy(selectLatestBrandColumn(profileId, 'sortKey'), 'desc')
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
  // In a query with one max(), SQLite takes the other columns from the row that has the maximum.
  const latestByType = db
    .selectFrom('brandRecords')
    .selectAll()
    .select(({ fn }) => fn.max('sortKey').as('sortKey'))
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

/** One advice for each pair of brand and item type, most recently bought first, without the cut. */
export async function listRecentBrandAdvice(
  db: Database,
  profileId: string,
): Promise<BrandAdvice[]> {
  const recentRecords = db
    .selectFrom('brandRecords')
    .selectAll()
    .where('profileId', '=', profileId)
    .where('itemType', 'in', BRAND_SIZE_ITEM_TYPES)
    .orderBy('sortKey', 'desc')
    .limit(RECENT_RECORD_COUNT);
  // With one max(), SQLite takes the other columns from the row that has the maximum.
  const rows = await db
    .selectFrom(recentRecords.as('recentRecords'))
    .selectAll()
    .select(sql<string>`max(sortKey)`.as('latestSortKey'))
    .groupBy(['brandKey', 'itemType'])
    .orderBy('latestSortKey', 'desc')
    .limit(MAX_BRAND_SIZE_COUNT)
    .execute();
  return rows.map(({ latestSortKey, ...row }) => getBrandAdvice(toBrandRecord(row), null));
}

function hasRecordOfTypes({ profileId, itemTypes }: BrandRecordFilter): RawBuilder<SqlBool> {
  return sql`exists (
    select 1 from brandRecords
    where profileId = ${profileId} and brandKey = brands.brandKey
      and itemType in (${sql.join(itemTypes)})
  )`;
}
