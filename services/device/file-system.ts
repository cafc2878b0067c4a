import { Directory, Paths, type File } from 'expo-file-system';

/** modules/backup-exclusion marks this directory on iOS. Deleting it would remove the mark. */
export function getUserDataDirectory(): Directory {
  return new Directory(Paths.document, 'user-data');
}

export function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) {
    entry.delete();
  }
}
