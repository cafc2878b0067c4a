import { sql } from 'kysely';

import { BRAND_SIZE_ITEM_TYPES, MAX_BRAND_SIZE_COUNT } from '@/constants/share-templates';
import { getBrandAdvice, type BrandAdvice } from '@/lib/brand-advice';
import type { ShareSources } from '@/lib/share/checklist';
import { toBrandRecord } from '@/services/brand-records';
import type { Database } from '@/services/database/tables';
import { getProfileValues } from '@/services/profile-values';
import { findLatestStyleRecord, type StyleRecordFilter } from '@/services/style-records';

/** Grouping only the newest records keeps the cost the same however many there are. */
const RECENT_RECORD_COUNT = 200;

export async function getShareSources(
  db: Database,
  filter: StyleRecordFilter,
): Promise<ShareSources> {
  const [values, styleRecord, brandAdvice] = await Promise.all([
    getProfileValues(db, filter.profileId),
    findLatestStyleRecord(db, filter),
    listRecentBrandAdvice(db, filter.profileId),
  ]);
  return { values, styleRecord, brandAdvice };
}

/** One advice for each pair of brand and item type, most recently bought first. */
async function listRecentBrandAdvice(db: Database, profileId: string): Promise<BrandAdvice[]> {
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
  return rows.map(({ latestSortKey, ...row }) =>
    getBrandAdvice(toBrandRecord(row), row.cutTendency),
  );
}
