import { RECORD_LISTS, type RecordList } from '@/constants/records';
import type { BackupDocument } from '@/lib/backup/backup-schema';
import { isMapping } from '@/lib/backup/mapping-schema';

/** In display order. */
export const COUNT_NAMES = [
  'profiles',
  ...RECORD_LISTS,
  'photos',
  'customScenarios',
  'customTemplates',
] as const;
export type CountName = (typeof COUNT_NAMES)[number];
export type DataCounts = Record<CountName, number>;

/** photoCount is how many of the document's photos its file contains. */
export function countBackupData(backup: BackupDocument, photoCount: number): DataCounts {
  const countList = (list: RecordList): number =>
    backup.profiles.reduce((count, profile) => count + profile[list].length, 0);
  return {
    profiles: backup.profiles.length,
    measurements: countList('measurements'),
    preferences: countList('preferences'),
    details: countList('details'),
    documents: countList('documents'),
    brandRecords: countList('brandRecords'),
    styleRecords: countList('styleRecords'),
    photos: photoCount,
    customScenarios: backup.scenarios.filter(({ custom }) => custom !== null).length,
    customTemplates: backup.templates.length,
  };
}

/** A fresh install has the self profile and nothing else. */
export function hasUserData(counts: DataCounts): boolean {
  return COUNT_NAMES.some((name) => counts[name] > (name === 'profiles' ? 1 : 0));
}

/** Counts what MAX_RECORD_COUNT limits. It needs no validation first, and visits no record. */
export function countProfileRecords(profiles: unknown): number {
  if (!Array.isArray(profiles)) return 0;
  return profiles
    .filter(isMapping)
    .flatMap((profile) => RECORD_LISTS.map((list) => profile[list]))
    .reduce<number>(
      (count, list) => count + (Array.isArray(list) ? list.length : 0),
      profiles.length,
    );
}

/** Every reference to a photo: a name that two records use appears twice. */
export function listPhotoReferences({ profiles }: BackupDocument): string[] {
  return profiles.flatMap(({ brandRecords, styleRecords }) =>
    [...brandRecords, ...styleRecords].flatMap((record) => record.photoNames),
  );
}
