import { sql, type RawBuilder, type SqlBool } from 'kysely';

import type { BrandRecord } from '@/lib/schemas/brand-record';
import type { StyleRecord } from '@/lib/schemas/style-record';
import { getGroupLimit, type GroupLimits, type RecordMatches } from '@/lib/search/groups';
import type { TermFilter } from '@/lib/search/query';
import { toBrandRecord } from '@/services/brand-records';
import { selectBrandKeys, selectLatestBrandColumn } from '@/services/database/brand-keys';
import type { Database } from '@/services/database/tables';
import { toStyleRecord } from '@/services/style-records';

export type SearchRequest = { profileId: string; filters: TermFilter[]; limits: GroupLimits };

/** Searches the tables that grow without bound. Records are newest first. */
export async function searchRecords(db: Database, request: SearchRequest): Promise<RecordMatches> {
  const [brandRecords, styleRecords] = await Promise.all([
    searchBrandRecords(db, request),
    searchStyleRecords(db, request),
  ]);
  // The records of a matching brand match too, so there is no brand without a record.
  const brands = brandRecords.length > 0 ? await searchBrands(db, request) : [];
  const terms = request.filters.map(({ term }) => term);
  return { terms, limits: request.limits, brands, brandRecords, styleRecords };
}

async function searchBrandRecords(
  db: Database,
  { profileId, filters, limits }: SearchRequest,
): Promise<BrandRecord[]> {
  const conditions = filters.map(({ term, itemTypes, fits, cutTendencies }) =>
    matchesTerm(term, { itemType: itemTypes, fit: fits, cutTendency: cutTendencies }),
  );
  const rows = await db
    .selectFrom('brandRecords')
    .selectAll()
    .where('profileId', '=', profileId)
    .where((where) => where.and(conditions))
    .orderBy('sortKey', 'desc')
    .limit(getGroupLimit(limits, 'brandRecords') + 1)
    .execute();
  return rows.map(toBrandRecord);
}

async function searchStyleRecords(
  db: Database,
  { profileId, filters, limits }: SearchRequest,
): Promise<StyleRecord[]> {
  const conditions = filters.map(({ term, styleCategories }) =>
    matchesTerm(term, { category: styleCategories }),
  );
  const rows = await db
    .selectFrom('styleRecords')
    .selectAll()
    .where('profileId', '=', profileId)
    .where((where) => where.and(conditions))
    .orderBy('sortKey', 'desc')
    .limit(getGroupLimit(limits, 'styleRecords') + 1)
    .execute();
  return rows.map(toStyleRecord);
}

/** Brands that start with the first term come first. */
async function searchBrands(
  db: Database,
  { profileId, filters, limits }: SearchRequest,
): Promise<string[]> {
  const rows = await db
    .selectFrom(selectBrandKeys(profileId))
    .select(selectLatestBrandColumn(profileId, 'brand').as('brand'))
    .where((where) => where.and(filters.map(({ term }) => containsTerm('brandKey', term))))
    .orderBy(sql`instr(brandKey, ${filters[0]?.term ?? ''}) > 1`)
    .orderBy('brandKey')
    .limit(getGroupLimit(limits, 'brands') + 1)
    .execute();
  return rows.map(({ brand }) => brand);
}

/** True when searchText contains term, or when a column has a value whose label does. */
function matchesTerm(term: string, valuesByColumn: Record<string, string[]>): RawBuilder<SqlBool> {
  const labelConditions = Object.entries(valuesByColumn)
    .filter(([, values]) => values.length > 0)
    .map(([column, values]) => sql`${sql.ref(column)} in (${sql.join(values)})`);
  return sql`(${sql.join([...labelConditions, containsTerm('searchText', term)], sql` or `)})`;
}

/** GLOB scans faster than instr. Its wildcards are bracketed, so that every term is literal. */
function containsTerm(column: 'searchText' | 'brandKey', term: string): RawBuilder<SqlBool> {
  const pattern = `*${term.replace(/[*?[]/g, '[$&]')}*`;
  return sql`${sql.ref(column)} glob ${pattern}`;
}
