import type { TFunction } from 'i18next';

import { FIELDS, type FieldKey } from '@/constants/fields';
import type { ProfileKind } from '@/constants/records';
import type { EntrySummary } from '@/lib/entry-summary';
import {
  getFieldTarget,
  listProfileFieldChoices,
  type ProfileFieldChoice,
} from '@/lib/field-targets';
import { getPreferenceFieldKey, isMeasurementKey, isOpticalKey } from '@/lib/fields';
import { formatDate } from '@/lib/format/dates';
import { formatDetail, formatMaskedDetail, getDetailLabel } from '@/lib/format/details';
import {
  getFieldAppearance,
  summarizeDocument,
  summarizeMeasurement,
  summarizePrescription,
} from '@/lib/format/entry-summaries';
import type { FormatContext } from '@/lib/format/format-context';
import { getFieldLabel } from '@/lib/format/labels';
import { formatMaskedMeasurement } from '@/lib/format/measurements';
import { formatLabelledValue, joinCaption } from '@/lib/format/text';
import { getLensType } from '@/lib/optical';
import { hasFieldValue, type ProfileValues } from '@/lib/profile-values';
import type { Detail } from '@/lib/schemas/detail';
import type { Measurement } from '@/lib/schemas/measurement';
import type { Preference } from '@/lib/schemas/preference';
import type { SearchGroup } from '@/lib/search/groups';
import { buildSearchText } from '@/lib/search-text';

/** A profile value, or a field without one. searchText has only what the row may display. */
export type SearchCandidate = { group: SearchGroup; summary: EntrySummary; searchText: string };

/** For each field choice, its values and then its empty fields, the default one first. */
export function listSearchCandidates(
  profileKind: ProfileKind,
  values: ProfileValues,
  format: FormatContext,
): SearchCandidate[][] {
  return listProfileFieldChoices(profileKind, values, format).map((choice) => [
    ...listValueCandidates(choice, values, format),
    ...[...new Set([choice.defaultKey, ...choice.fieldKeys])]
      .filter((key) => !hasFieldValue(key, values))
      .map((key) => toEmptyFieldCandidate(key, choice, values, format)),
  ]);
}

function listValueCandidates(
  { defaultKey: key, fieldKeys }: ProfileFieldChoice,
  values: ProfileValues,
  format: FormatContext,
): SearchCandidate[] {
  const measurements = fieldKeys
    .filter(isMeasurementKey)
    .flatMap((fieldKey) => values.measurements[fieldKey] ?? []);

  switch (FIELDS[key].valueType) {
    case 'preference':
      return values.preferences
        .filter(({ category }) => getPreferenceFieldKey(category) === key)
        .map((preference) => toPreferenceCandidate(preference, format));
    case 'detail':
      return values.details
        .filter((detail) => detail.key === key)
        .map((detail) => toDetailCandidate(detail, format));
    case 'document':
      return values.documents.map((document) => ({
        group: 'documents',
        summary: summarizeDocument(document, format),
        searchText: buildFieldSearchText(key, [document.label, document.last4], format.t),
      }));
    case 'optical':
      return listPrescriptionCandidates(measurements, format);
    default:
      return measurements.map((measurement) => toMeasurementCandidate(measurement, format));
  }
}

function toMeasurementCandidate(measurement: Measurement, format: FormatContext): SearchCandidate {
  const { t } = format;
  const { fieldKey, measuredAt } = measurement;
  const category = t(`fields.categories.${FIELDS[fieldKey].category}`);
  const texts = [
    formatMaskedMeasurement(measurement, format),
    formatMaskedMeasurement(measurement, format, 'short'),
  ];
  return {
    group: 'measurements',
    summary: {
      ...summarizeMeasurement(measurement, format),
      caption: joinCaption([category, formatDate(measuredAt, format)]),
    },
    searchText: buildFieldSearchText(fieldKey, texts, t),
  };
}

/** measurements are the current values of one lens type, which are one result. */
function listPrescriptionCandidates(
  measurements: Measurement[],
  format: FormatContext,
): SearchCandidate[] {
  const { t } = format;
  const key = measurements.map(({ fieldKey }) => fieldKey).find(isOpticalKey);
  if (key === undefined) return [];

  const summary = summarizePrescription(getLensType(key), measurements, format);
  const notes = measurements.map((measurement) =>
    formatLabelledValue(
      getFieldLabel(measurement.fieldKey, t),
      formatMaskedMeasurement(measurement, format),
      t,
    ),
  );
  const searchText = buildFieldSearchText(key, [summary.title, ...notes], t);
  return [{ group: 'measurements', summary: { ...summary, notes }, searchText }];
}

function toPreferenceCandidate(
  { id, category, text }: Preference,
  { t }: FormatContext,
): SearchCandidate {
  const key = getPreferenceFieldKey(category);
  return {
    group: 'preferences',
    summary: {
      id,
      target: { kind: 'preference', category, recordId: id },
      appearance: getFieldAppearance(key),
      title: text,
      caption: getFieldLabel(key, t),
      clipboard: { text, isSensitive: false },
    },
    searchText: buildFieldSearchText(key, [text], t),
  };
}

function toDetailCandidate(detail: Detail, format: FormatContext): SearchCandidate {
  const { id, key, sensitive } = detail;
  const title = getDetailLabel(detail, format.t);
  const caption = formatMaskedDetail(detail, format);
  return {
    group: 'details',
    summary: {
      id,
      target: { kind: 'detail', detailKey: key, recordId: id },
      appearance: getFieldAppearance(key),
      title,
      caption,
      clipboard: { text: formatDetail(detail, format), isSensitive: sensitive },
    },
    searchText: buildFieldSearchText(key, [title, caption], format.t),
  };
}

function toEmptyFieldCandidate(
  key: FieldKey,
  choice: ProfileFieldChoice,
  values: ProfileValues,
  { t }: FormatContext,
): SearchCandidate {
  const label = getFieldLabel(key, t);
  return {
    group: 'emptyFields',
    summary: {
      id: key,
      target: getFieldTarget(key, values),
      appearance: getFieldAppearance(key),
      title: isOpticalKey(key) ? choice.label : label,
      notes: [label],
      accessory: { kind: 'add' },
    },
    searchText: buildFieldSearchText(key, [choice.label], t),
  };
}

function buildFieldSearchText(key: FieldKey, texts: (string | null)[], t: TFunction): string {
  const field = FIELDS[key];
  return buildSearchText([
    getFieldLabel(key, t),
    // "Food and allergies" would list a favourite dish as a result for "allergies".
    field.category === 'food' ? null : t(`fields.categories.${field.category}`),
    field.valueType === 'size' ? t(`search.keywords.${field.sizeCategory}`) : null,
    key === 'allergyPreference' ? t('search.keywords.allergy') : null,
    ...texts,
  ]);
}
