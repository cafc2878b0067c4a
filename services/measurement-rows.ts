import type { Insertable, Selectable } from 'kysely';

import type { Measurement, MeasurementFields } from '@/lib/schemas/measurement';
import type { Tables } from '@/services/database/tables';

export function toMeasurementRow(
  { value, sensitive, ...fields }: MeasurementFields,
  profileId: string,
  createdAt: string,
): Insertable<Tables['measurements']> {
  return {
    ...fields,
    profileId,
    createdAt,
    numberValue: typeof value === 'number' ? value : null,
    textValue: typeof value === 'string' ? value : null,
    sensitive: Number(sensitive),
  };
}

export function toMeasurement(row: Selectable<Tables['measurements']>): Measurement {
  const { numberValue, textValue, sensitive, sortKey, ...measurement } = row;
  const value = numberValue ?? textValue;
  if (value === null) throw new Error(`Measurement id=${row.id} has no value`);
  return { ...measurement, value, sensitive: Boolean(sensitive) };
}
