export const BACKUP_FORMAT = 'fitfolio-backup';
export const BACKUP_VERSION = 1;

/** The last key of a document. YAML that is cut off between two lines is otherwise still valid. */
export const END_KEY = 'endOfBackup';

export const FILE_NAME_PREFIX = 'fitfolio';
export const PHOTO_DIRECTORY = 'photos/';

export type Serialization = 'text' | 'json';
