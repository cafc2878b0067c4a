import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMonths } from 'date-fns/differenceInMonths';
import { parseISO } from 'date-fns/parseISO';

import type { CalendarDate } from '@/lib/calendar-date';
import type { FormatContext } from '@/lib/format/format-context';

/** Salons book in weeks, so weeks are used for the first three months. Null for a future date. */
export function formatElapsedTime(date: CalendarDate, { t, today }: FormatContext): string | null {
  const dayCount = differenceInCalendarDays(parseISO(today), parseISO(date));
  const monthCount = differenceInMonths(parseISO(today), parseISO(date));

  if (dayCount < 0) return null;
  if (dayCount === 0) return t('common.today');
  if (dayCount === 1) return t('styling.age.yesterday');
  if (dayCount < 14) return t('styling.age.days', { count: dayCount });
  if (monthCount < 3) return t('styling.age.weeks', { count: Math.floor(dayCount / 7) });
  if (monthCount < 24) return t('styling.age.months', { count: monthCount });
  return t('styling.age.years', { count: Math.floor(monthCount / 12) });
}
