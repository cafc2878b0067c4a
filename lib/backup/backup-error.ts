/** location names the profile, the record and the field, outermost first. */
export type BackupIssue = { location: string[]; message: string };

export type BackupFailure =
  | {
      cause:
        | 'empty'
        | 'foreign'
        | 'encoding'
        | 'truncated'
        | 'newerVersion'
        | 'unknownVersion'
        | 'damagedArchive'
        | 'unsupportedArchive'
        | 'severalDocuments'
        | 'tooLarge'
        | 'tooManyRecords';
    }
  | { cause: 'syntax' | 'alias' | 'nesting'; line: number }
  /** issues holds the first few of issueCount. */
  | { cause: 'invalid'; issues: BackupIssue[]; issueCount: number };

export class BackupError extends Error {
  constructor(
    readonly failure: BackupFailure,
    options?: ErrorOptions,
  ) {
    super(`Backup rejected: cause=${failure.cause}`, options);
    this.name = 'BackupError';
  }
}
