import type { TFunction } from 'i18next';
import { FAILSAFE_SCHEMA, load, nullJsonTag, YAMLException } from 'js-yaml';

import { countProfileRecords } from '@/lib/backup/backup-counts';
import { BackupError, type BackupFailure } from '@/lib/backup/backup-error';
import { BACKUP_FORMAT, BACKUP_VERSION, END_KEY } from '@/lib/backup/backup-format';
import { createBackupErrorMap, toBackupIssue } from '@/lib/backup/backup-issues';
import { backupSchema, type BackupDocument } from '@/lib/backup/backup-schema';
import { MAX_NESTING_DEPTH, MAX_RECORD_COUNT } from '@/lib/backup/limits';
import { isMapping, type Mapping } from '@/lib/backup/mapping-schema';

const MAX_LISTED_ISSUE_COUNT = 5;

/** Every scalar but `null` stays a string, so unquoted 0042, 39.50 and No keep their spelling. */
const STRING_SCHEMA = FAILSAFE_SCHEMA.withTags(nullJsonTag);

/** Reads either serialization, and returns the input of validateBackup. Throws a BackupError. */
export function parseBackup(bytes: Uint8Array): Mapping {
  const text = decodeText(bytes);
  if (!text.includes(BACKUP_FORMAT)) throw new BackupError({ cause: 'foreign' });

  const root = parseYaml(text);
  if (!isMapping(root) || root.format !== BACKUP_FORMAT) {
    throw new BackupError({ cause: 'foreign' });
  }
  const { format, version, [END_KEY]: endMarker, ...content } = root;
  if (Number(version) > BACKUP_VERSION) throw new BackupError({ cause: 'newerVersion' });
  if (endMarker === undefined) throw new BackupError({ cause: 'truncated' });
  if (Number(version) !== BACKUP_VERSION) throw new BackupError({ cause: 'unknownVersion' });
  if (countProfileRecords(content.profiles) > MAX_RECORD_COUNT) {
    throw new BackupError({ cause: 'tooManyRecords' });
  }
  return content;
}

/** Throws a BackupError whose issues are worded with t. */
export function validateBackup(content: Mapping, t: TFunction): BackupDocument {
  const result = backupSchema.safeParse(content, { error: createBackupErrorMap(t) });
  if (result.success) return result.data;

  const { issues } = result.error;
  throw new BackupError({
    cause: 'invalid',
    issues: issues
      .slice(0, MAX_LISTED_ISSUE_COUNT)
      .map((issue) => toBackupIssue(issue, content, t)),
    issueCount: issues.length,
  });
}

function decodeText(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (error) {
    throw new BackupError({ cause: 'encoding' }, { cause: error });
  }
}

function parseYaml(text: string): unknown {
  try {
    return load(text, { schema: STRING_SCHEMA, maxDepth: MAX_NESTING_DEPTH, maxAliases: 0 });
  } catch (error) {
    if (!(error instanceof YAMLException)) throw error;
    // The exception is not attached as the cause, because its message quotes the user's data.
    throw new BackupError(getYamlFailure(error, text));
  }
}

function getYamlFailure({ reason, mark }: YAMLException, text: string): BackupFailure {
  const line = (mark?.line ?? 0) + 1;
  if (reason.includes('maxDepth')) return { cause: 'nesting', line };
  if (reason.includes('maxAliases')) return { cause: 'alias', line };
  const isTruncated = !text.includes(END_KEY) || reason.includes('unexpected end of the stream');
  return isTruncated ? { cause: 'truncated' } : { cause: 'syntax', line };
}
