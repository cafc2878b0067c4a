import type { Duration } from 'date-fns';
import { add } from 'date-fns/add';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';

import type { NoticePeriod } from '@/constants/records';
import { toCalendarDate, type CalendarDate } from '@/lib/calendar-date';
import type { DocumentFields } from '@/lib/schemas/document';

export type Expiry = { status: 'valid' | 'expiring' | 'expired'; daysLeft: number };

type ExpiryFields = Pick<DocumentFields, 'expiresAt' | 'noticePeriod'>;

const NOTICE_DURATIONS: Record<NoticePeriod, Duration> = {
  '60days': { days: 60 },
  '6months': { months: 6 },
  '9months': { months: 9 },
};

/** A document is valid through its expiry date. */
export function getExpiry({ expiresAt, noticePeriod }: ExpiryFields, today: CalendarDate): Expiry {
  const daysLeft = differenceInCalendarDays(parseISO(expiresAt), parseISO(today));
  if (daysLeft < 0) return { status: 'expired', daysLeft };

  const noticeEnd = toCalendarDate(add(parseISO(today), NOTICE_DURATIONS[noticePeriod]));
  return { status: expiresAt <= noticeEnd ? 'expiring' : 'valid', daysLeft };
}

/** Expiring documents, soonest first, then expired ones, latest first. */
export function listFlaggedDocuments<Document extends ExpiryFields>(
  documents: Document[],
  today: CalendarDate,
): Document[] {
  const sorted = [...documents].sort((first, second) =>
    first.expiresAt.localeCompare(second.expiresAt),
  );
  const filterByStatus = (status: Expiry['status']): Document[] =>
    sorted.filter((document) => getExpiry(document, today).status === status);
  return [...filterByStatus('expiring'), ...filterByStatus('expired').reverse()];
}
