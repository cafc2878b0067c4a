import type { TFunction } from 'i18next';
import type * as z from 'zod';

import { backup } from '@/constants/locales/en/backup';
import type { BackupIssue } from '@/lib/backup/backup-error';
import { isMapping } from '@/lib/backup/mapping-schema';
import { joinList } from '@/lib/format/text';
import { hasKey } from '@/lib/object-keys';
import { createErrorMap } from '@/lib/schemas/issues';

/** The keys whose value identifies a record to its owner, in order of preference. */
const TITLE_KEYS = ['displayName', 'brand', 'fieldKey', 'key', 'category', 'name', 'kind'];
const MAX_TITLE_LENGTH = 40;
const MAX_LISTED_OPTION_COUNT = 12;

/** The editors' messages, and those for the mistakes that only a file can hold. */
export function createBackupErrorMap(t: TFunction): z.core.$ZodErrorMap {
  const getEditorMessage = createErrorMap(t);
  return (issue) => {
    const rule: unknown = issue.code === 'custom' && issue.params?.backupRule;
    if (typeof rule === 'string' && hasKey(backup.rules, rule)) return t(`backup.rules.${rule}`);
    if (issue.code === 'invalid_format') return t('backup.rules.invalidTimestamp');
    if (issue.code === 'invalid_value' && issue.values.length <= MAX_LISTED_OPTION_COUNT) {
      return t('backup.import.options', { values: joinList(issue.values.map(String), t) });
    }
    return getEditorMessage(issue);
  };
}

/** input is the value that was validated, in which the issue's records are looked up. */
export function toBackupIssue(
  { path, message }: z.core.$ZodIssue,
  input: unknown,
  t: TFunction,
): BackupIssue {
  const location: string[] = [];
  let node = input;
  for (const segment of path) {
    node = getChild(node, segment);
    if (typeof segment === 'number') {
      location.push(formatItem(location.pop() ?? '', segment, node, t));
    } else {
      location.push(String(segment).slice(0, MAX_TITLE_LENGTH));
    }
  }
  return { location, message };
}

function getChild(node: unknown, segment: PropertyKey): unknown {
  if (Array.isArray(node)) return node[Number(segment)];
  return isMapping(node) ? node[String(segment)] : undefined;
}

function formatItem(listKey: string, index: number, item: unknown, t: TFunction): string {
  const position = index + 1;
  const name = hasKey(backup.items, listKey) ? t(`backup.items.${listKey}`) : listKey;
  const title = TITLE_KEYS.map((key) => getChild(item, key)).find(Boolean);
  return typeof title === 'string'
    ? t('backup.import.titledItem', { name, position, title: title.slice(0, MAX_TITLE_LENGTH) })
    : t('backup.import.item', { name, position });
}
