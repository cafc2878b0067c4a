import { omitSupersededValues } from '@/lib/prescription';
import type { ProfileValues } from '@/lib/profile-values';
import type { Database } from '@/services/database/tables';
import { getCurrentMeasurements } from '@/services/measurements';

export async function getProfileValues(db: Database, profileId: string): Promise<ProfileValues> {
  const [measurements, preferences, details, documents] = await Promise.all([
    getCurrentMeasurements(db, profileId),
    db
      .selectFrom('preferences')
      .selectAll()
      .where('profileId', '=', profileId)
      .orderBy('createdAt')
      .execute(),
    db
      .selectFrom('details')
      .selectAll()
      .where('profileId', '=', profileId)
      .orderBy('createdAt')
      .execute(),
    db
      .selectFrom('documents')
      .selectAll()
      .where('profileId', '=', profileId)
      .orderBy('expiresAt')
      .execute(),
  ]);
  return {
    measurements: omitSupersededValues(measurements),
    preferences,
    details: details.map((row) => ({ ...row, sensitive: Boolean(row.sensitive) })),
    documents,
  };
}
