import type { TFunction } from 'i18next';

import { DETAIL_FIELDS } from '@/constants/fields';
import { formatDate } from '@/lib/format/dates';
import type { FormatContext } from '@/lib/format/format-context';
import { getFieldLabel } from '@/lib/format/labels';
import { formatLabelledValue } from '@/lib/format/text';
import { MASK, maskText } from '@/lib/masking';
import type { DetailFields } from '@/lib/schemas/detail';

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
