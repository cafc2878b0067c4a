import { LENGTH_FIELDS } from '@/constants/fields';
import { isLengthKey } from '@/lib/fields';
import { formatLength } from '@/lib/format/lengths';
import { isProbablyInches } from '@/lib/length-range';
import { getLength, isChildProfile } from '@/lib/measurements';
import type { MeasurementFields } from '@/lib/schemas/measurement';
import type { Profile } from '@/lib/schemas/profile';
import { useFormat } from '@/providers/format-provider';
import { useSheets } from '@/providers/sheet-provider';

type SaveMeasurement = (fields: MeasurementFields) => Promise<false | void>;

/**
 * Wraps save so that it first asks about an adult's new length that looks like inches typed as
 * centimetres. Resolves to false, with nothing saved, when the user dismisses the question.
 */
export function useUnitCheck(
  profile: Profile,
  stored: MeasurementFields | undefined,
  save: SaveMeasurement,
): SaveMeasurement {
  const format = useFormat();
  const { chooseOption } = useSheets();

  return async (fields) => {
    const { fieldKey } = fields;
    const length = getLength(fields);
    const isUnchanged = stored?.value === fields.value && stored.unit === fields.unit;
    if (!length || !isLengthKey(fieldKey) || isUnchanged || isChildProfile(profile))
      return save(fields);
    if (!isProbablyInches(length, LENGTH_FIELDS[fieldKey])) return save(fields);

    const unit = await chooseOption({
      title: format.t('measurements.inchesTitle'),
      message: format.t('measurements.inchesMessage'),
      options: (['in', 'cm'] as const).map((value) => ({
        value,
        label: formatLength({ value: length.value, unit: value }, fieldKey, format, value).text,
      })),
    });
    return unit !== null && save({ ...fields, unit });
  };
}
