import { Zip, ZipPassThrough } from 'fflate';

import { BackupError } from '@/lib/backup/backup-error';
import { PHOTO_DIRECTORY } from '@/lib/backup/backup-format';
import { MAX_ARCHIVE_BYTES, MAX_PHOTO_BYTES, MAX_PHOTO_COUNT } from '@/lib/backup/limits';
import type { OutputFile, PhotoStore } from '@/services/app-services';
import type { ReportProgress } from '@/services/backup/task-progress';

type ArchiveContent = { documentName: string; documentBytes: Uint8Array; photoNames: string[] };

/** Holds one photo at a time. Resolves to how many of photoNames have no file in photoStore. */
export async function writeArchive(
  file: OutputFile,
  { documentName, documentBytes, photoNames }: ArchiveContent,
  photoStore: PhotoStore,
  reportProgress: ReportProgress,
): Promise<number> {
  if (photoNames.length > MAX_PHOTO_COUNT) throw new BackupError({ cause: 'tooManyRecords' });
  const zip = createZipStream(file);
  addEntry(zip, documentName, documentBytes);

  let missingPhotoCount = 0;
  for (const [index, photoName] of photoNames.entries()) {
    await reportProgress('writingPhotos', index, photoNames.length);
    const bytes = await photoStore.readPhoto(photoName);
    if (bytes === null) missingPhotoCount += 1;
    else if (bytes.length > MAX_PHOTO_BYTES) throw new BackupError({ cause: 'tooLarge' });
    else addEntry(zip, PHOTO_DIRECTORY + photoName, bytes);
  }
  zip.end();
  return missingPhotoCount;
}

/** The stream is synchronous, so an error thrown by its callback reaches the caller. */
function createZipStream(file: OutputFile): Zip {
  let byteCount = 0;
  return new Zip((error, chunk) => {
    if (error) throw error;
    byteCount += chunk.length;
    if (byteCount > MAX_ARCHIVE_BYTES) throw new BackupError({ cause: 'tooLarge' });
    file.appendBytes(chunk);
  });
}

/** Entries are stored uncompressed: nearly all of the bytes are JPEG, which does not deflate. */
function addEntry(zip: Zip, path: string, bytes: Uint8Array): void {
  const entry = new ZipPassThrough(path);
  zip.add(entry);
  entry.push(bytes, true);
}
