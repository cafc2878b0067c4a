import { sql } from 'kysely';

import type { PhotoStore, WidgetContent } from '@/services/app-services';
import type { Database } from '@/services/database/tables';
import { logError } from '@/services/logging';
import { ensureSelfProfile } from '@/services/profiles';
import type { ServiceContext } from '@/services/service-context';
import { resetNonPrivacySettings } from '@/services/settings';
import { deleteUserRows } from '@/services/user-data';

export type DeletionStep =
  'database' | 'vacuum' | 'photos' | 'imageCaches' | 'temporaryFiles' | 'settings' | 'widget';

/** A failed step does not stop the later ones. Resolves to the steps that left data behind. */
export async function deleteAllData(
  { db, photoStore, files, keyValueStore, widgetStore }: ServiceContext,
  emptyWidgetContent: WidgetContent,
): Promise<DeletionStep[]> {
  const incompleteSteps = new Set<DeletionStep>();

  async function runStep(step: DeletionStep, action: () => Promise<unknown>): Promise<void> {
    try {
      await action();
    } catch (error) {
      logError(`deleteAllData(${step})`, error);
      incompleteSteps.add(step);
    }
  }

  await runStep('database', () => resetDatabase(db));
  await runStep('vacuum', () => sql`vacuum`.execute(db));
  await runStep('photos', () => deleteAllPhotos(photoStore));
  await runStep('imageCaches', () => photoStore.clearImageCaches());
  await runStep('temporaryFiles', () => files.deleteTemporaryFiles());
  if (incompleteSteps.has('database')) {
    // Clearing the store would turn the lock off while the rows that it guards still exist.
    incompleteSteps.add('settings');
    await runStep('settings', () => resetNonPrivacySettings(keyValueStore));
  } else {
    await runStep('settings', () => keyValueStore.clear());
  }
  await runStep('widget', () => widgetStore.writeContent(emptyWidgetContent));
  return [...incompleteSteps];
}

function resetDatabase(db: Database): Promise<void> {
  return db.transaction().execute(async (transaction) => {
    await deleteUserRows(transaction);
    await transaction.deleteFrom('entitlement').execute();
    await ensureSelfProfile(transaction);
  });
}

/** Attempts every file before it rejects. */
async function deleteAllPhotos(photoStore: PhotoStore): Promise<void> {
  const photoNames = await photoStore.listPhotoNames();
  const results = await Promise.allSettled(photoNames.map((name) => photoStore.deletePhoto(name)));
  const failure = results.find((result) => result.status === 'rejected');
  if (failure) throw failure.reason;
}
