import * as z from 'zod';

import { MEASUREMENT_FIELDS, type MeasurementKey } from '@/constants/fields';
import { MAX_SIZE_LENGTH } from '@/constants/limits';
import { LENGTH_UNITS, SIZING_GROUPS, type LengthUnit, type SizingGroup } from '@/constants/sizes';
import type { CalendarDate } from '@/lib/calendar-date';
import { MEASUREMENT_KEYS } from '@/lib/fields';
import { reportViolation } from '@/lib/schemas/issues';
import { readLength, readOpticalValue } from '@/lib/schemas/measurement-rules';
import {
  calendarDateSchema,
  createOptionalSchema,
  createRequiredTextSchema,
  type StoredRecord,
} from '@/lib/schemas/primitives';
import { getStoredSizingGroup } from '@/lib/size-scale';

export type MeasurementFields = {
  fieldKey: MeasurementKey;
  /** A number for a length or an optical field; text for a size. */
  value: number | string;
  /** Set only for a length, which keeps the value and unit as typed. */
  unit: LengthUnit | null;
  /** Set only for a size whose scale depends on it. */
  sizingGroup: SizingGroup | null;
  measuredAt: CalendarDate;
  /** Equal on every row of a field's history. */
  sensitive: boolean;
};

export const measurementSchema = z
  .object({
    fieldKey: z.enum(MEASUREMENT_KEYS),
    value: z.union([createRequiredTextSchema(MAX_SIZE_LENGTH), z.number()]),
    unit: createOptionalSchema(z.enum(LENGTH_UNITS)),
    sizingGroup: createOptionalSchema(z.enum(SIZING_GROUPS)),
    measuredAt: calendarDateSchema,
    sensitive: z.boolean().default(false),
  })
  .transform(applyFieldRules);

export type MeasurementInput = z.input<typeof measurementSchema>;
export type Measurement = MeasurementFields & StoredRecord;

/** The latest row of each field that has one. */
export type CurrentMeasurements = Partial<Record<MeasurementKey, Measurement>>;

function applyFieldRules(input: MeasurementFields, context: z.RefinementCtx): MeasurementFields {
  const field = MEASUREMENT_FIELDS[input.fieldKey];
  const base = { ...input, value: String(input.value), unit: null, sizingGroup: null };

  switch (field.valueType) {
    case 'length': {
      if (input.unit === null) return reportViolation(context, { key: 'required' }, ['unit']);
      const result = readLength(input.value, input.unit, field);
      return 'key' in result ? reportViolation(context, result, ['value']) : { ...base, ...result };
    }
    case 'optical': {
      const result = readOpticalValue(input.value, field);
      return 'key' in result ? reportViolation(context, result, ['value']) : { ...base, ...result };
    }
    case 'size':
      if (field.scale === 'byGroup' && input.sizingGroup === null) {
        return reportViolation(context, { key: 'sizingGroupRequired' }, ['sizingGroup']);
      }
      return { ...base, sizingGroup: getStoredSizingGroup(field.scale, input.sizingGroup) };
    case 'text':
      return base;
  }
}
