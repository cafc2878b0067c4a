import { subDays } from 'date-fns/subDays';

import { toCalendarDate, type CalendarDate } from '@/lib/calendar-date';

export function getDateDaysAgo(dayCount: number): CalendarDate {
  return toCalendarDate(subDays(new Date(), dayCount));
}
