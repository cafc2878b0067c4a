import type { TFunction } from 'i18next';

import { DETAIL_FIELDS } from '@/constants/fields';
import type { Expiry } from '@/lib/document-expiry';
import { formatDate } from '@/lib/format/dates';
import type { FormatContext } from '@/lib/format/format-context';
import { getFieldLabel } from '@/lib/format/labels';
import { formatLabelledValue, joinCaption } from '@/lib/format/text';
import { MASK, maskText } from '@/lib/masking';
import type { DetailFields } from '@/lib/schemas/detail';
import type { DocumentFields } from '@/lib/schemas/document';

const DAYS_PER_YEAR = 365.25;

export function getDetailLabel({ key, label }: DetailFields, t: TFunction): string {
  return label ?? getFieldLabel(key, t);
}

/** The full value, sensitive or not. */
export function formatDetail({ key, value }: DetailFields, format: FormatContext): string {
  return DETAIL_FIELDS[key].inputType === 'date' ? formatDate(value, format) : value;
}

/** What a list shows, and what search may match, before the biometric check. */
export function formatMaskedDetail(detail: DetailFields, format: FormatContext): string {
  if (!detail.sensitive) return formatDetail(detail, format);
  return DETAIL_FIELDS[detail.key].inputType === 'date' ? MASK : maskText(detail.value);
}

/** One "label: value" line for each detail, sensitive or not. */
export function formatDetailList(details: DetailFields[], format: FormatContext): string {
  return details
    .map((detail) =>
      formatLabelledValue(getDetailLabel(detail, format.t), formatDetail(detail, format), format.t),
    )
    .join('\n');
}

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
