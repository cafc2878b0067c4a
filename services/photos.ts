import { sql } from 'kysely';

import type { PhotoStore } from '@/services/app-services';
import { logError } from '@/services/logging';
import type { ServiceContext } from '@/services/service-context';

/**
 * Call it after the rows that referred to the photos are committed. A file that cannot be
 * deleted does not fail that write: it is unreferenced, and the next launch deletes it.
 */
export async function deletePhotos(photoStore: PhotoStore, photoNames: string[]): Promise<void> {
  for (const photoName of photoNames) {
    await photoStore.deletePhoto(photoName).catch((error: unknown) => {
      logError(`deletePhoto(${photoName})`, error);
    });
  }
}

/** Deletes those of candidateNames that no record refers to. A failed read deletes nothing. */
export async function deleteUnreferencedPhotos(
  { db, photoStore }: Pick<ServiceContext, 'db' | 'photoStore'>,
  candidateNames: string[],
): Promise<void> {
  if (candidateNames.length === 0) return;
  const { rows } = await sql<{ photoName: string }>`
    with candidates as (
      select value as photoName from json_each(${JSON.stringify(candidateNames)})
    ),
    photoLists as (
      select photoNames from brandRecords where photoNames <> '[]'
      union all select photoNames from styleRecords where photoNames <> '[]'
    )
    select photoName from candidates
    except select value from photoLists, json_each(photoNames) where value in candidates
  `.execute(db);
  await deletePhotos(
    photoStore,
    rows.map(({ photoName }) => photoName),
  );
}
