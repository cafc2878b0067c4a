import { sql } from 'kysely';

import { SELF_PROFILE_ID } from '@/constants/records';
import type { ProfileContentCounts } from '@/lib/profiles';
import { parsePhotoNames } from '@/services/database/json-columns';
import type { Database } from '@/services/database/tables';
import type { LimitedTable } from '@/services/entitlements';
import { logError } from '@/services/logging';
import { deletePhotos } from '@/services/photos';
import type { EntryTable } from '@/services/profile-entries';
import type { ServiceContext } from '@/services/service-context';
import { getSettings, updateSettings } from '@/services/settings';

/** Counts what deleteProfile would delete. */
export async function countProfileContents(
  db: Database,
  profileId: string,
): Promise<ProfileContentCounts> {
  const countIn = async (
    table: EntryTable | LimitedTable | 'measurements',
    aggregate = sql<number>`count(*)`,
  ): Promise<number> => {
    const query = db.selectFrom(table).where('profileId', '=', profileId);
    return (await query.select(aggregate.as('count')).executeTakeFirstOrThrow()).count;
  };
  const photoCount = sql<number>`total(json_array_length(photoNames))`;

  return {
    measurements: await countIn('measurements', sql`count(distinct fieldKey)`),
    preferences: await countIn('preferences'),
    details: await countIn('details'),
    documents: await countIn('documents'),
    brandRecords: await countIn('brandRecords'),
    styleRecords: await countIn('styleRecords'),
    photos:
      (await countIn('brandRecords', photoCount)) + (await countIn('styleRecords', photoCount)),
  };
}

/** Deletes the rows by cascade, and resets activeProfileId if it equals profileId. */
export async function deleteProfile(
  { db, keyValueStore, photoStore }: Pick<ServiceContext, 'db' | 'keyValueStore' | 'photoStore'>,
  profileId: string,
): Promise<void> {
  if (profileId === SELF_PROFILE_ID) {
    throw new RangeError(`The self profile cannot be deleted: profileId=${profileId}`);
  }
  const { activeProfileId } = await getSettings(keyValueStore);
  const photoNames = await db.transaction().execute(async (transaction) => {
    const names = [
      ...(await listProfilePhotoNames(transaction, 'brandRecords', profileId)),
      ...(await listProfilePhotoNames(transaction, 'styleRecords', profileId)),
    ];
    await transaction.deleteFrom('profiles').where('id', '=', profileId).execute();
    return names;
  });
  await deletePhotos(photoStore, photoNames);
  if (activeProfileId !== profileId) return;
  // The profile is already deleted, and an activeProfileId without a profile reads as self.
  await updateSettings(keyValueStore, { activeProfileId: SELF_PROFILE_ID }).catch(
    (error: unknown) => logError('updateSettings(activeProfileId)', error),
  );
}

async function listProfilePhotoNames(
  db: Database,
  table: LimitedTable,
  profileId: string,
): Promise<string[]> {
  const rows = await db
    .selectFrom(table)
    .select('photoNames')
    .where('profileId', '=', profileId)
    .where('photoNames', '<>', '[]')
    .execute();
  return rows.flatMap((row) => parsePhotoNames(row.photoNames));
}
