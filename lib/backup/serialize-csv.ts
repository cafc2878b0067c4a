import type { TFunction } from 'i18next';
import Papa from 'papaparse';

import type { RecordList } from '@/constants/records';
import type { BackupProfile } from '@/lib/backup/backup-schema';
import { CSV_TABLES, toTextCell } from '@/lib/backup/csv-tables';
import { getProfileName } from '@/lib/format/labels';

/** Returns UTF-8 with a byte-order mark, without which Excel assumes a legacy code page. */
export function serializeCsv(
  profiles: BackupProfile[],
  list: RecordList,
  t: TFunction,
): Uint8Array {
  const { columns, getRows } = CSV_TABLES[list](t);
  const header = ['profile' as const, ...columns].map((name) => t(`backup.columns.${name}`));
  const rows = profiles.flatMap((profile) => {
    const profileName = toTextCell(getProfileName(profile, t));
    return getRows(profile).map((cells) => [profileName, ...cells]);
  });
  return new TextEncoder().encode(`${Papa.BYTE_ORDER_MARK}${Papa.unparse([header, ...rows])}\r\n`);
}
