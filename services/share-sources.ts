import type { ShareSources } from '@/lib/share/checklist';
import { listRecentBrandAdvice } from '@/services/brands';
import type { Database } from '@/services/database/tables';
import { getProfileValues } from '@/services/profile-values';
import { findLatestStyleRecord, type StyleRecordFilter } from '@/services/style-records';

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
