import { parsePhotoNames } from '@/services/database/json-columns';
import type { Database } from '@/services/database/tables';
import { assertRecordAllowed, type LimitedTable } from '@/services/entitlements';
import { deletePhotos } from '@/services/photos';
import type { ServiceContext } from '@/services/service-context';

// The writes that brand records and styling records share: both are limited and hold photos.

export type PhotoRecordContext = Pick<ServiceContext, 'db' | 'photoStore'>;

export function insertWithinLimit(
  db: Database,
  table: LimitedTable,
  insertRecord: (transaction: Database) => Promise<{ id: string }>,
): Promise<string> {
  return db.transaction().execute(async (transaction) => {
    await assertRecordAllowed(transaction, table);
    return (await insertRecord(transaction)).id;
  });
}

export async function deleteRemovedPhotos(
  { photoStore }: PhotoRecordContext,
  previousNames: string[],
  currentNames: string[],
): Promise<void> {
  await deletePhotos(
    photoStore,
    previousNames.filter((name) => !currentNames.includes(name)),
  );
}

export async function deletePhotoRecord(
  { db, photoStore }: PhotoRecordContext,
  table: LimitedTable,
  recordId: string,
): Promise<void> {
  const rows = await db
    .deleteFrom(table)
    .where('id', '=', recordId)
    .returning('photoNames')
    .execute();
  await deletePhotos(
    photoStore,
    rows.flatMap((row) => parsePhotoNames(row.photoNames)),
  );
}
