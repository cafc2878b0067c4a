import type { MeasurementKey } from '@/constants/fields';
import { getSizeKeys } from '@/lib/fields';
import type { FormatContext } from '@/lib/format/format-context';
import { findMainSize, MAIN_SIZE_CATEGORIES } from '@/lib/measurements';
import type { CurrentMeasurements, Measurement } from '@/lib/schemas/measurement';
import type { Profile } from '@/lib/schemas/profile';
import { selectDefaultSizeKey } from '@/lib/size-keys';

/** Without a measurement, fieldKey is the field that "Add" opens. */
export type MainSize = {
  fieldKey: MeasurementKey;
  label: string;
  measurement: Measurement | undefined;
};

const PET_FIELD_KEYS = ['harnessSize', 'neckGirth', 'chestGirth', 'backLength'] as const;

export function listMainSizes(
  profile: Profile,
  measurements: CurrentMeasurements,
  { t, sizeSystem }: FormatContext,
): MainSize[] {
  if (profile.kind === 'pet') {
    return PET_FIELD_KEYS.map((fieldKey) => ({
      fieldKey,
      label: t(`home.mainSizes.${fieldKey}`),
      measurement: measurements[fieldKey],
    }));
  }

  return MAIN_SIZE_CATEGORIES.flatMap((category) => {
    const measurement = findMainSize(measurements, category, sizeSystem);
    const fieldKey =
      measurement?.fieldKey ?? selectDefaultSizeKey(getSizeKeys(category), sizeSystem);
    const label = t(`home.mainSizes.${fieldKey === 'bottomSizeJeans' ? 'jeans' : category}`);
    return fieldKey ? { fieldKey, label, measurement } : [];
  });
}
