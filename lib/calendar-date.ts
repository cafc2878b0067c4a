import { format } from 'date-fns/format';

/** A day without a time or zone, as `yyyy-MM-dd`. Read it with parseISO, never `new Date`. */
export type CalendarDate = string;

export function toCalendarDate(date: Date): CalendarDate {
  return format(date, 'yyyy-MM-dd');
}

export function getToday(): CalendarDate {
  return toCalendarDate(new Date());
}

/** After a flight west, today can precede currentDate, whose entry a new one must still replace. */
export function getNewEntryDate(
  currentDate: CalendarDate | undefined,
  today: CalendarDate,
): CalendarDate {
  return currentDate !== undefined && currentDate > today ? currentDate : today;
}
