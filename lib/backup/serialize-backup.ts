import { dump } from 'js-yaml';

import { countProfileRecords } from '@/lib/backup/backup-counts';
import { BackupError } from '@/lib/backup/backup-error';
import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  END_KEY,
  type Serialization,
} from '@/lib/backup/backup-format';
import type { BackupDocument } from '@/lib/backup/backup-schema';
import { MAX_DOCUMENT_BYTES, MAX_RECORD_COUNT } from '@/lib/backup/limits';
import { isMapping, type Mapping } from '@/lib/backup/mapping-schema';

/** Returns UTF-8. Throws a BackupError for a document that is past the limits of import. */
export function serializeBackup(backup: BackupDocument, serialization: Serialization): Uint8Array {
  if (countProfileRecords(backup.profiles) > MAX_RECORD_COUNT) {
    throw new BackupError({ cause: 'tooManyRecords' });
  }
  const content = omitEmptyValues({
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    ...backup,
    [END_KEY]: true,
  });
  const text =
    serialization === 'json'
      ? `${JSON.stringify(content, null, 2)}\n`
      : dump(content, { lineWidth: -1, noRefs: true, maxOutputLength: Infinity });

  const bytes = new TextEncoder().encode(text);
  if (bytes.length > MAX_DOCUMENT_BYTES) throw new BackupError({ cause: 'tooLarge' });
  return bytes;
}

/** Null, false and an empty collection are the schema's defaults, so no information is lost. */
function omitEmptyValues(value: unknown): unknown {
  if (typeof value !== 'object') return value === false ? null : value;
  if (Array.isArray(value)) return value.length > 0 ? value.map(omitEmptyValues) : null;
  if (!isMapping(value)) return null;

  let mapping: Mapping | null = null;
  for (const key of Object.keys(value)) {
    const child = omitEmptyValues(value[key]);
    if (child === null) continue;
    mapping ??= {};
    mapping[key] = child;
  }
  return mapping;
}
