import { DETAIL_FIELDS, FIELD_CATEGORIES, FIELDS, type FieldKey } from '@/constants/fields';
import type { ProfileKind } from '@/constants/records';
import type { EntryTarget } from '@/lib/entry-summary';
import { listFieldChoices, type FieldChoice } from '@/lib/field-choices';
import { isFieldApplicable, isMeasurementKey, isOpticalKey, isSizeKey } from '@/lib/fields';
import type { FormatContext } from '@/lib/format/format-context';
import { hasKey } from '@/lib/object-keys';
import { getLensType } from '@/lib/optical';
import type { ProfileValues } from '@/lib/profile-values';
import { selectDefaultSizeKey } from '@/lib/size-keys';

/** defaultKey is the field to open: for a size, the system that the user records or prefers. */
export type ProfileFieldChoice = FieldChoice & { defaultKey: FieldKey };

export function listProfileFieldChoices(
  profileKind: ProfileKind,
  { measurements }: ProfileValues,
  { t, sizeSystem }: FormatContext,
): ProfileFieldChoice[] {
  return FIELD_CATEGORIES.flatMap((category) => listFieldChoices(category, t)).flatMap((choice) => {
    const fieldKeys = choice.fieldKeys.filter((key) => isFieldApplicable(key, profileKind));
    const sizeKeys = fieldKeys.filter(isSizeKey);
    const recordedKeys = sizeKeys.filter((key) => measurements[key]);
    const defaultKey =
      selectDefaultSizeKey(recordedKeys.length > 0 ? recordedKeys : sizeKeys, sizeSystem) ??
      fieldKeys[0];
    return defaultKey ? { label: choice.label, fieldKeys, defaultKey } : [];
  });
}

/** The editor that adds a value to the field, or changes the one value that it can hold. */
export function getFieldTarget(key: FieldKey, { details }: ProfileValues): EntryTarget {
  if (isOpticalKey(key)) return { kind: 'prescription', lensType: getLensType(key) };
  if (isMeasurementKey(key)) return { kind: 'measurement', fieldKey: key };
  if (hasKey(DETAIL_FIELDS, key)) {
    const detail = details.find((candidate) => candidate.key === key);
    const recordId = DETAIL_FIELDS[key].isRepeatable ? undefined : detail?.id;
    return { kind: 'detail', detailKey: key, recordId };
  }

  const field = FIELDS[key];
  return field.valueType === 'preference'
    ? { kind: 'preference', category: field.preferenceCategory }
    : { kind: 'document' };
}
