import type { TFunction } from 'i18next';

import { countBackupData, listPhotoReferences, type DataCounts } from '@/lib/backup/backup-counts';
import { BackupError } from '@/lib/backup/backup-error';
import type { BackupDocument } from '@/lib/backup/backup-schema';
import { MAX_ARCHIVE_BYTES, MAX_PHOTO_BYTES, MAX_PHOTO_COUNT } from '@/lib/backup/limits';
import { parseBackup, validateBackup } from '@/lib/backup/parse-backup';
import type { InputFile } from '@/services/app-services';
import { assertEntrySize, openBackupSource } from '@/services/backup/backup-source';
import {
  createProgressReporter,
  type ReportProgress,
  type TaskOptions,
} from '@/services/backup/task-progress';
import { readVerifiedZipEntry, type ZipEntry } from '@/services/backup/zip-reader';

const READING_STEP_COUNT = 3;

export type InspectedBackup = {
  file: InputFile;
  content: BackupDocument;
  /** The intact photos, by their name in content. */
  photoEntries: Map<string, ZipEntry>;
  counts: DataCounts;
  /** The photos that content names, but that are absent from the file or damaged. */
  missingPhotoCount: number;
};

/**
 * Validates the whole file and writes nothing. Rejects with a BackupError that names the cause.
 * The caller owns file, and keeps it open for restoreBackup.
 */
export async function inspectBackup(
  file: InputFile,
  t: TFunction,
  options: TaskOptions = {},
): Promise<InspectedBackup> {
  const reportProgress = createProgressReporter(options);

  await reportProgress('reading', 0, READING_STEP_COUNT);
  const { documentBytes, findPhotoEntry } = openBackupSource(file);
  const input = parseBackup(documentBytes);
  await reportProgress('reading', 1, READING_STEP_COUNT);
  const content = validateBackup(input, t);
  await reportProgress('reading', 2, READING_STEP_COUNT);

  const photoNames = listPhotoReferences(content);
  const photos = photoNames.flatMap((name) => {
    const entry = findPhotoEntry(name);
    return entry ? [{ name, entry }] : [];
  });
  assertPhotoLimits(photos.map(({ entry }) => entry));
  const photoEntries = await verifyPhotos(file, photos, reportProgress);

  const photoCount = photoNames.filter((name) => photoEntries.has(name)).length;
  const counts = countBackupData(content, photoCount);
  return { file, content, photoEntries, counts, missingPhotoCount: photoNames.length - photoCount };
}

function assertPhotoLimits(entries: ZipEntry[]): void {
  if (entries.length > MAX_PHOTO_COUNT) throw new BackupError({ cause: 'tooManyRecords' });
  for (const entry of entries) assertEntrySize(entry, MAX_PHOTO_BYTES);
  const unpackedByteCount = entries.reduce((total, entry) => total + entry.byteCount, 0);
  if (unpackedByteCount > MAX_ARCHIVE_BYTES) throw new BackupError({ cause: 'tooLarge' });
}

async function verifyPhotos(
  file: InputFile,
  photos: { name: string; entry: ZipEntry }[],
  reportProgress: ReportProgress,
): Promise<Map<string, ZipEntry>> {
  const intactEntries = new Map<string, ZipEntry>();
  for (const [index, { name, entry }] of photos.entries()) {
    await reportProgress('checkingPhotos', index, photos.length);
    if (readVerifiedZipEntry(file, entry)) intactEntries.set(name, entry);
  }
  return intactEntries;
}
