import { SELF_PROFILE_ID } from '@/constants/records';
import type { BackupDocument, BackupProfile } from '@/lib/backup/backup-schema';
import { buildUserRows } from '@/services/backup/backup-rows';
import { insertUserRows } from '@/services/backup/insert-rows';
import type { InspectedBackup } from '@/services/backup/inspect-backup';
import {
  createProgressReporter,
  type ReportProgress,
  type TaskOptions,
} from '@/services/backup/task-progress';
import { readZipEntry } from '@/services/backup/zip-reader';
import { logError } from '@/services/logging';
import { deletePhotos } from '@/services/photos';
import type { ServiceContext } from '@/services/service-context';
import { getSettings, updateSettings } from '@/services/settings';
import { deleteUserRows } from '@/services/user-data';

type RestoreContext = Pick<ServiceContext, 'db' | 'keyValueStore' | 'photoStore'>;

/** Resolves to the photo's new name, or to null when the file does not contain it. */
type CopyPhoto = (photoName: string) => Promise<string | null>;

/** Replaces all user data, whatever the tier. If it rejects, the data and photos are unchanged. */
export async function restoreBackup(
  context: RestoreContext,
  backup: InspectedBackup,
  options: TaskOptions = {},
): Promise<void> {
  const { photoStore } = context;
  const reportProgress = createProgressReporter(options);
  const previousPhotoNames = await photoStore.listPhotoNames();
  const writtenPhotoNames: string[] = [];

  async function copyPhoto(photoName: string): Promise<string | null> {
    const entry = backup.photoEntries.get(photoName);
    if (!entry) return null;
    await reportProgress('restoringPhotos', writtenPhotoNames.length, backup.counts.photos);
    const bytes = readZipEntry(backup.file, entry);
    if (!bytes) throw new Error(`A verified entry became unreadable: path=${entry.path}`);
    const newName = await photoStore.writePhoto(bytes);
    writtenPhotoNames.push(newName);
    return newName;
  }

  try {
    const profiles = await copyProfilePhotos(backup.content.profiles, copyPhoto);
    await replaceUserData(context, { ...backup.content, profiles }, reportProgress);
  } catch (error) {
    await deletePhotos(photoStore, writtenPhotoNames);
    throw error;
  }

  await deletePhotos(photoStore, previousPhotoNames);
  await photoStore
    .clearImageCaches()
    .catch((error: unknown) => logError('clearImageCaches', error));
}

async function copyProfilePhotos(
  profiles: BackupProfile[],
  copyPhoto: CopyPhoto,
): Promise<BackupProfile[]> {
  const copiedProfiles: BackupProfile[] = [];
  for (const profile of profiles) {
    copiedProfiles.push({
      ...profile,
      brandRecords: await copyRecordPhotos(profile.brandRecords, copyPhoto),
      styleRecords: await copyRecordPhotos(profile.styleRecords, copyPhoto),
    });
  }
  return copiedProfiles;
}

/** Each reference gets its own file, because deleting a record deletes its photos. */
async function copyRecordPhotos<Fields extends { photoNames: string[] }>(
  records: Fields[],
  copyPhoto: CopyPhoto,
): Promise<Fields[]> {
  const copiedRecords: Fields[] = [];
  for (const record of records) {
    const photoNames: string[] = [];
    for (const photoName of record.photoNames) {
      const newName = await copyPhoto(photoName);
      if (newName !== null) photoNames.push(newName);
    }
    copiedRecords.push({ ...record, photoNames });
  }
  return copiedRecords;
}

/** The settings are outside the database, so a failure writes their previous values back. */
async function replaceUserData(
  { db, keyValueStore }: RestoreContext,
  content: BackupDocument,
  reportProgress: ReportProgress,
): Promise<void> {
  const rows = buildUserRows(content);
  const { lengthUnit, sizeSystem, widgetFieldKeys, activeProfileId } =
    await getSettings(keyValueStore);
  const previousSettings = { lengthUnit, sizeSystem, widgetFieldKeys, activeProfileId };

  try {
    await db.transaction().execute(async (transaction) => {
      await deleteUserRows(transaction);
      await insertUserRows(transaction, rows, reportProgress);
      await updateSettings(keyValueStore, {
        ...content.settings,
        activeProfileId: SELF_PROFILE_ID,
      });
    });
  } catch (error) {
    await updateSettings(keyValueStore, previousSettings).catch((rollbackError: unknown) =>
      logError('Settings rollback', rollbackError),
    );
    throw error;
  }
}
