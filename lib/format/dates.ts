import { format as formatWithPattern } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import type { CalendarDate } from '@/lib/calendar-date';
import type { FormatContext } from '@/lib/format/format-context';

/** 3 Nov 2026, 3 Nov, Nov 2026 and November 2026 respectively. */
type DateStyle = 'date' | 'dayMonth' | 'month' | 'longMonth';

export function formatDate(
  date: CalendarDate,
  { t }: FormatContext,
  style: DateStyle = 'date',
): string {
  return formatWithPattern(parseISO(date), t(`formats.${style}`));
}

/** "Today", or the full date. */
export function formatDay(date: CalendarDate, format: FormatContext): string {
  return date === format.today ? format.t('common.today') : formatDate(date, format);
}
