import { BackupError } from '@/lib/backup/backup-error';
import { FILE_NAME_PREFIX, PHOTO_DIRECTORY } from '@/lib/backup/backup-format';
import { MAX_ARCHIVE_BYTES, MAX_DOCUMENT_BYTES } from '@/lib/backup/limits';
import type { InputFile } from '@/services/app-services';
import {
  isZipFile,
  listZipEntries,
  readVerifiedZipEntry,
  type ZipEntry,
} from '@/services/backup/zip-reader';

/** The name may not start with a dot, as those of the metadata files in __MACOSX do. */
const DOCUMENT_PATH_PATTERN = /(^|\/)[^./][^/]*\.(txt|json|ya?ml)$/i;

export type BackupSource = {
  documentBytes: Uint8Array;
  findPhotoEntry: (photoName: string) => ZipEntry | undefined;
};

/** Tells an archive from a bare document by content: a picked file's name and type are unreliable. */
export function openBackupSource(file: InputFile): BackupSource {
  if (file.byteCount === 0) throw new BackupError({ cause: 'empty' });
  if (isZipFile(file)) return openArchive(file);
  if (file.byteCount > MAX_DOCUMENT_BYTES) throw new BackupError({ cause: 'tooLarge' });
  return { documentBytes: file.readBytes(0, file.byteCount), findPhotoEntry: () => undefined };
}

export function assertEntrySize(entry: ZipEntry, maxByteCount: number): void {
  if (Math.max(entry.byteCount, entry.compressedByteCount) > maxByteCount) {
    throw new BackupError({ cause: 'tooLarge' });
  }
}

function openArchive(file: InputFile): BackupSource {
  if (file.byteCount > MAX_ARCHIVE_BYTES) throw new BackupError({ cause: 'tooLarge' });
  const entries = listZipEntries(file);
  const documentEntry = findDocumentEntry(entries);
  assertEntrySize(documentEntry, MAX_DOCUMENT_BYTES);
  const documentBytes = readVerifiedZipEntry(file, documentEntry);
  if (documentBytes === null) throw new BackupError({ cause: 'damagedArchive' });

  // Zipping an unpacked backup again puts everything under one more directory.
  const photoDirectory = splitPath(documentEntry.path).directory + PHOTO_DIRECTORY;
  const entriesByPath = new Map(entries.map((entry) => [entry.path, entry]));
  return { documentBytes, findPhotoEntry: (name) => entriesByPath.get(photoDirectory + name) };
}

/** Among several candidates, the one that still has its exported name is the document. */
function findDocumentEntry(entries: ZipEntry[]): ZipEntry {
  const candidates = entries.filter(({ path }) => DOCUMENT_PATH_PATTERN.test(path));
  const [entry, ...otherEntries] =
    candidates.length > 1
      ? candidates.filter(({ path }) => splitPath(path).fileName.startsWith(FILE_NAME_PREFIX))
      : candidates;
  if (!entry) throw new BackupError({ cause: 'foreign' });
  if (otherEntries.length > 0) throw new BackupError({ cause: 'severalDocuments' });
  return entry;
}

function splitPath(path: string): { directory: string; fileName: string } {
  const nameIndex = path.lastIndexOf('/') + 1;
  return { directory: path.slice(0, nameIndex), fileName: path.slice(nameIndex) };
}
