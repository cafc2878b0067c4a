import { SIZE_FIELDS, type MeasurementKey } from '@/constants/fields';
import { SIZE_CATEGORIES } from '@/constants/sizes';
import { isSizeKey } from '@/lib/fields';
import type { FormatContext } from '@/lib/format/format-context';
import { getFieldLabel } from '@/lib/format/labels';
import type { CurrentMeasurements } from '@/lib/schemas/measurement';
import { selectDefaultSizeKey } from '@/lib/size-keys';

export type EmptyField = { fieldKey: MeasurementKey; label: string };

/**
 * What can still be added among fieldKeys, most useful first: a first size, other fields, then a
 * size in a further system. The empty systems of a size category share one entry.
 */
export function listEmptyFields(
  fieldKeys: MeasurementKey[],
  measurements: CurrentMeasurements,
  { t, sizeSystem }: FormatContext,
): EmptyField[] {
  const firstSizes: EmptyField[] = [];
  const furtherSizes: EmptyField[] = [];

  for (const category of SIZE_CATEGORIES) {
    const sizeKeys = fieldKeys
      .filter(isSizeKey)
      .filter((key) => SIZE_FIELDS[key].sizeCategory === category);
    const emptyKeys = sizeKeys.filter((key) => !measurements[key]);
    const fieldKey = selectDefaultSizeKey(emptyKeys, sizeSystem);
    const label = t(`sizes.categories.${category}`);

    if (fieldKey && emptyKeys.length === sizeKeys.length) firstSizes.push({ fieldKey, label });
    else if (fieldKey)
      furtherSizes.push({ fieldKey, label: t('sizes.otherSystem', { category: label }) });
  }

  const otherFields = fieldKeys
    .filter((key) => !isSizeKey(key) && !measurements[key])
    .map((fieldKey) => ({ fieldKey, label: getFieldLabel(fieldKey, t) }));
  return [...firstSizes, ...otherFields, ...furtherSizes];
}
