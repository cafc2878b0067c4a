import type { UseFormReturn } from 'react-hook-form';

import type { MeasurementKey } from '@/constants/fields';
import { useEditorForm } from '@/hooks/use-editor-form';
import type { CalendarDate } from '@/lib/calendar-date';
import {
  createMeasurementFormSchema,
  getMeasurementForm,
  type MeasurementFormValues,
} from '@/lib/measurement-form';
import type { Measurement, MeasurementFields } from '@/lib/schemas/measurement';
import type { Profile } from '@/lib/schemas/profile';
import { useFormat } from '@/providers/format-provider';

export type MeasurementForm = UseFormReturn<MeasurementFormValues, unknown, MeasurementFields>;

/** The form follows stored, which changes when a row of the field's history is corrected. */
export function useMeasurementForm(
  { sizingGroup }: Profile,
  fieldKey: MeasurementKey,
  stored: Measurement | undefined,
  measuredAt: CalendarDate,
): MeasurementForm {
  const format = useFormat();
  return useEditorForm(createMeasurementFormSchema(stored, format), {
    values: getMeasurementForm(fieldKey, stored, { measuredAt, sizingGroup }, format),
  });
}
