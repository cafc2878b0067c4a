import type { TFunction } from 'i18next';

import { DETAIL_FIELDS } from '@/constants/fields';
import type { Expiry } from '@/lib/document-expiry';
import { formatDate } from '@/lib/format/dates';
import type { FormatContext } from '@/lib/format/format-context';
import { getFieldLabel } from '@/lib/format/labels';
import { MASK, maskText } from '@/lib/masking';
import type { DetailFields } from '@/lib/schemas/detail';
import type { DocumentFields } from '@/lib/schemas/document';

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
      format.t('formats.labelledValue', {
        label: getDetailLabel(detail, format.t),
        value: formatDetail(detail, format),
      }),
    )
    .join('\n');
}

export function formatDocumentNumber({ last4 }: DocumentFields): string | null {
  return last4 === null ? null : `${MASK} ${last4}`;
}

export function formatExpiry({ status, daysLeft }: Expiry, t: TFunction): string {
  if (status === 'expired') return t('common.expired');
  return daysLeft === 0 ? t('common.expiresToday') : t('common.daysLeft', { count: daysLeft });
}

const MAX_EXCERPT_LENGTH = 60;

/** Names an entry in a question, where a text of 4,000 characters would not fit. */
export function formatExcerpt(text: string): string {
  const characters = [...text];
  if (characters.length <= MAX_EXCERPT_LENGTH) return text;
  return `${characters.slice(0, MAX_EXCERPT_LENGTH).join('').trimEnd()}…`;
}
