import { FIELD_CATEGORIES, FIELDS, type FieldCategory, type FieldKey } from '@/constants/fields';
import type { ProfileKind } from '@/constants/records';
import {
  FIELD_KEYS,
  getPreferenceFieldKey,
  isFieldApplicable,
  isMeasurementKey,
  isOpticalKey,
} from '@/lib/fields';
import { getDetailLabel } from '@/lib/format/details';
import type { FormatContext } from '@/lib/format/format-context';
import { getValueLabel } from '@/lib/format/labels';
import { formatMaskedMeasurement } from '@/lib/format/measurements';
import { joinCaption } from '@/lib/format/text';
import { listLensTypes } from '@/lib/prescription';
import { selectDetailKeys, selectDetails } from '@/lib/profile-entries';
import type { ProfileValues } from '@/lib/profile-values';

export function getCategoryFieldKeys(
  category: FieldCategory,
  profileKind: ProfileKind,
): FieldKey[] {
  return FIELD_KEYS.filter(
    (key) => FIELDS[key].category === category && isFieldApplicable(key, profileKind),
  );
}

export function listFieldCategories(profileKind: ProfileKind): FieldCategory[] {
  return FIELD_CATEGORIES.filter(
    (category) => getCategoryFieldKeys(category, profileKind).length > 0,
  );
}

/** What is saved for fieldKeys, without any sensitive value. Null when nothing is. */
export function summarizeFields(
  fieldKeys: FieldKey[],
  { measurements, preferences, details, documents }: ProfileValues,
  format: FormatContext,
): string | null {
  const { t } = format;
  const recorded = fieldKeys.filter(isMeasurementKey).flatMap((key) => measurements[key] ?? []);

  const summary = joinCaption([
    ...listLensTypes(recorded.map(({ fieldKey }) => fieldKey)).map((lensType) =>
      t(`fields.lensTypes.${lensType}`),
    ),
    ...recorded
      .filter(({ fieldKey }) => !isOpticalKey(fieldKey))
      .map((measurement) =>
        t('profileData.namedValue', {
          label: getValueLabel(measurement.fieldKey, t),
          value: formatMaskedMeasurement(measurement, format),
        }),
      ),
    ...selectDetails(details, selectDetailKeys(fieldKeys)).map((detail) =>
      getDetailLabel(detail, t),
    ),
    ...preferences
      .filter(({ category }) => fieldKeys.includes(getPreferenceFieldKey(category)))
      .map(({ text }) => text),
    ...(fieldKeys.includes('docExpiry') ? documents.map(({ label }) => label) : []),
  ]);
  return summary === '' ? null : summary;
}
