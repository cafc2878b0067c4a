import type { TFunction } from 'i18next';

import type { Expiry } from '@/lib/document-expiry';
import { formatDate } from '@/lib/format/dates';
import type { FormatContext } from '@/lib/format/format-context';
import { joinCaption } from '@/lib/format/text';
import { MASK } from '@/lib/masking';
import type { DocumentFields } from '@/lib/schemas/document';

const DAYS_PER_YEAR = 365.25;

export function formatDocumentNumber({ last4 }: DocumentFields): string | null {
  return last4 === null ? null : `${MASK} ${last4}`;
}

export function formatExpiry({ status, daysLeft }: Expiry, t: TFunction): string {
  if (status === 'expired') return t('common.expired');
  const yearsLeft = Math.floor(daysLeft / DAYS_PER_YEAR);
  if (yearsLeft >= 2) return t('common.yearsLeft', { years: yearsLeft });
  return daysLeft === 0 ? t('common.expiresToday') : t('common.daysLeft', { count: daysLeft });
}

export function formatExpiryDate({ expiresAt }: DocumentFields, format: FormatContext): string {
  const dateKey = expiresAt < format.today ? 'expiredOn' : 'expiresOn';
  return format.t(`profileData.documents.${dateKey}`, { date: formatDate(expiresAt, format) });
}

/** The text that a long press copies. */
export function formatDocument(document: DocumentFields, format: FormatContext): string {
  return joinCaption([
    document.label,
    formatDocumentNumber(document),
    formatExpiryDate(document, format),
  ]);
}
