import type { BackupDocument } from '@/lib/backup/backup-schema';
import { toCalendarDate } from '@/lib/calendar-date';
import { formatDate } from '@/lib/format/dates';
import type { FormatContext } from '@/lib/format/format-context';

export function formatBackupDate({ exportedAt }: BackupDocument, format: FormatContext): string {
  return formatDate(toCalendarDate(new Date(exportedAt)), format);
}
