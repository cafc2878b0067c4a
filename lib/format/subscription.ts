import { FREE_RECORD_LIMIT } from '@/constants/limits';
import { toCalendarDate } from '@/lib/calendar-date';
import type { CachedEntitlement } from '@/lib/entitlement';
import { formatDate } from '@/lib/format/dates';
import type { FormatContext } from '@/lib/format/format-context';

/** Offline, the cached expiry can pass while Premium is still honoured. It is then left out. */
export function formatRenewal(
  entitlement: CachedEntitlement | null,
  format: FormatContext,
): string {
  const renewalDate = entitlement?.expiresAt && toCalendarDate(new Date(entitlement.expiresAt));
  return renewalDate && renewalDate >= format.today
    ? format.t('premium.status.renews', { date: formatDate(renewalDate, format) })
    : format.t('premium.status.active');
}

export function formatFreeUsage(
  recordCounts: { brandRecords: number; styleRecords: number },
  { t }: FormatContext,
): string {
  return t('premium.status.usage', {
    brandCount: Math.min(recordCounts.brandRecords, FREE_RECORD_LIMIT),
    styleCount: Math.min(recordCounts.styleRecords, FREE_RECORD_LIMIT),
    limit: FREE_RECORD_LIMIT,
  });
}
