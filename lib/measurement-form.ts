import * as z from 'zod';

import type { MeasurementKey } from '@/constants/fields';
import type { LengthUnit, SizingGroup } from '@/constants/sizes';
import type { CalendarDate } from '@/lib/calendar-date';
import { isLengthKey, isSizeKey } from '@/lib/fields';
import type { FormatContext } from '@/lib/format/format-context';
import { formatLength, getDisplayUnit } from '@/lib/format/lengths';
import { getLength } from '@/lib/measurements';
import {
  measurementSchema,
  type MeasurementFields,
  type MeasurementInput,
} from '@/lib/schemas/measurement';

export type MeasurementFormValues = Omit<MeasurementFields, 'value'> & { value: string };

export function getMeasurementForm(
  fieldKey: MeasurementKey,
  stored: MeasurementFields | undefined,
  defaults: { measuredAt: CalendarDate; sizingGroup: SizingGroup | null },
  format: FormatContext,
): MeasurementFormValues {
  const unit = isLengthKey(fieldKey)
    ? getDisplayUnit(fieldKey, stored?.unit ?? null, format)
    : null;
  const defaultGroup = isSizeKey(fieldKey) ? defaults.sizingGroup : null;
  return {
    fieldKey,
    value: stored ? getInputText(stored, unit, format) : '',
    unit,
    sizingGroup: stored ? stored.sizingGroup : defaultGroup,
    measuredAt: defaults.measuredAt,
    sensitive: stored?.sensitive ?? false,
  };
}

/** What the input shows for a stored value while unit is selected. */
export function getInputText(
  stored: MeasurementFields,
  unit: LengthUnit | null,
  format: FormatContext,
): string {
  const length = getLength(stored);
  if (!length || !unit || !isLengthKey(stored.fieldKey)) return String(stored.value);
  return formatLength(length, stored.fieldKey, format, unit).value;
}

/** Text that the user has not edited stands for the stored value, not for its rounded display. */
export function createMeasurementFormSchema(
  stored: MeasurementFields | undefined,
  format: FormatContext,
): z.ZodType<MeasurementFields, MeasurementFormValues> {
  return z
    .custom<MeasurementFormValues>()
    .transform((values): MeasurementInput =>
      stored && values.value === getInputText(stored, values.unit, format)
        ? { ...values, value: stored.value, unit: stored.unit }
        : values,
    )
    .pipe(measurementSchema);
}
