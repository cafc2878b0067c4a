import { getPreferenceFieldKey } from '@/lib/fields';
import { formatDate } from '@/lib/format/dates';
import { formatDetail, formatMaskedDetail, getDetailLabel } from '@/lib/format/details';
import { formatDocumentNumber } from '@/lib/format/documents';
import type { FormatContext } from '@/lib/format/format-context';
import { getFieldLabel } from '@/lib/format/labels';
import { joinCaption } from '@/lib/format/text';
import { MASK, maskText } from '@/lib/masking';
import type { ProfileValues } from '@/lib/profile-values';
import type { Detail } from '@/lib/schemas/detail';
import type { DocumentRecord } from '@/lib/schemas/document';
import type { Preference } from '@/lib/schemas/preference';
import type { Profile } from '@/lib/schemas/profile';
import { chooseValueLayout, type FieldItem, type ItemLayout } from '@/lib/share/share-item';

export function listPersonalItems(
  { displayName }: Profile,
  { preferences, details, documents }: ProfileValues,
  format: FormatContext,
): FieldItem[] {
  return [
    ...(displayName === null ? [] : [createProfileNameItem(displayName, format)]),
    ...preferences.map((preference) => createPreferenceItem(preference, format)),
    ...details.map((detail) => createDetailItem(detail, format)),
    ...documents.map((record) => createDocumentItem(record, format)),
  ];
}

function createProfileNameItem(displayName: string, { t }: FormatContext): FieldItem {
  return {
    id: 'profileName',
    fieldKeys: ['name'],
    label: t('share.items.profileName'),
    text: displayName,
    maskedText: maskText(displayName),
    layout: { kind: 'name' },
  };
}

function createPreferenceItem({ id, category, text }: Preference, { t }: FormatContext): FieldItem {
  const fieldKey = getPreferenceFieldKey(category);
  return {
    id,
    fieldKeys: [fieldKey],
    label: getFieldLabel(fieldKey, t),
    text,
    layout: { kind: 'paragraph', tone: category === 'allergy' ? 'red' : undefined },
  };
}

function createDetailItem(detail: Detail, format: FormatContext): FieldItem {
  const label = getDetailLabel(detail, format.t);
  return {
    id: detail.id,
    fieldKeys: [detail.key],
    label,
    text: formatDetail(detail, format),
    maskedText: detail.sensitive ? formatMaskedDetail(detail, format) : undefined,
    layout: getDetailLayout(detail, label),
  };
}

function getDetailLayout({ key, value }: Detail, label: string): ItemLayout {
  if (key === 'name') return { kind: 'name' };
  return key === 'bloodType' ? chooseValueLayout(label, value) : { kind: 'paragraph' };
}

function createDocumentItem(record: DocumentRecord, format: FormatContext): FieldItem {
  const documentNumber = formatDocumentNumber(record);
  const date = formatDate(record.expiresAt, format);
  return {
    id: record.id,
    fieldKeys: ['docExpiry'],
    label: record.label,
    text: joinCaption([documentNumber, format.t('share.items.documentExpiry', { date })]),
    maskedText: documentNumber ?? MASK,
    layout: { kind: 'paragraph' },
  };
}
