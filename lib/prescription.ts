import { OPTICAL_FIELDS, type MeasurementKey, type OpticalKey } from '@/constants/fields';
import { LENS_TYPES, type LensType } from '@/constants/records';
import type { CalendarDate } from '@/lib/calendar-date';
import { isOpticalKey } from '@/lib/fields';
import { getKeys } from '@/lib/object-keys';
import { getLensType } from '@/lib/optical';
import type { CurrentMeasurements, MeasurementFields } from '@/lib/schemas/measurement';

/** The rows of one lens type on one day. A field without a row was blank on that prescription. */
export type Prescription = {
  lensType: LensType;
  measuredAt: CalendarDate;
  sensitive: boolean;
  measurements: MeasurementFields[];
};

export const EYES = ['right', 'left'] as const;
export type Eye = (typeof EYES)[number];

/** One parameter of a prescription, and its field for each eye. */
export type LensParameter = Record<Eye, OpticalKey> & {
  name: 'sphere' | 'cylinder' | 'axis' | 'add' | 'power' | 'baseCurve' | 'diameter' | 'distance';
};

/** The first parameter of each lens type is its power. */
export const LENS_PARAMETERS: Record<LensType, [LensParameter, ...LensParameter[]]> = {
  glasses: [
    { name: 'sphere', right: 'sphereRight', left: 'sphereLeft' },
    { name: 'cylinder', right: 'cylinderRight', left: 'cylinderLeft' },
    { name: 'axis', right: 'axisRight', left: 'axisLeft' },
    { name: 'add', right: 'addRight', left: 'addLeft' },
  ],
  contacts: [
    { name: 'power', right: 'contactPowerRight', left: 'contactPowerLeft' },
    { name: 'baseCurve', right: 'contactBaseCurveRight', left: 'contactBaseCurveLeft' },
    { name: 'diameter', right: 'contactDiameterRight', left: 'contactDiameterLeft' },
  ],
};

export const DISTANCE_PARAMETER: LensParameter = {
  name: 'distance',
  right: 'pupillaryDistanceRight',
  left: 'pupillaryDistanceLeft',
};

const DISTANCE_KEYS: MeasurementKey[] = [
  'pupillaryDistance',
  DISTANCE_PARAMETER.right,
  DISTANCE_PARAMETER.left,
];

/** The axis field of each cylinder field, and the reverse. */
export const PAIRED_KEYS: Partial<Record<OpticalKey, OpticalKey>> = {
  cylinderRight: 'axisRight',
  axisRight: 'cylinderRight',
  cylinderLeft: 'axisLeft',
  axisLeft: 'cylinderLeft',
};

export function getPrescriptionKeys(lensType: LensType): OpticalKey[] {
  return getKeys(OPTICAL_FIELDS).filter((key) => getLensType(key) === lensType);
}

/** The lens types that at least one of fieldKeys belongs to. */
export function listLensTypes(fieldKeys: string[]): LensType[] {
  const lensTypes = fieldKeys.filter(isOpticalKey).map(getLensType);
  return LENS_TYPES.filter((lensType) => lensTypes.includes(lensType));
}

/** Newest first. Every row must belong to lensType. */
export function groupPrescriptions(lensType: LensType, rows: MeasurementFields[]): Prescription[] {
  const dates = [...new Set(rows.map(({ measuredAt }) => measuredAt))].sort().reverse();
  return dates.map((measuredAt) => {
    const measurements = rows.filter((row) => row.measuredAt === measuredAt);
    const sensitive = measurements.some((row) => row.sensitive);
    return { lensType, measuredAt, sensitive, measurements };
  });
}

export function findCurrentPrescription(
  measurements: CurrentMeasurements,
  lensType: LensType,
): Prescription | undefined {
  const rows = getPrescriptionKeys(lensType).flatMap((key) => measurements[key] ?? []);
  return groupPrescriptions(lensType, rows)[0];
}

export function findPrescriptionValue(
  { measurements }: Prescription,
  key: OpticalKey,
): MeasurementFields | undefined {
  return measurements.find(({ fieldKey }) => fieldKey === key);
}

export function hasSameValues(first: Prescription, second: Prescription): boolean {
  return getPrescriptionKeys(first.lensType).every(
    (key) => findPrescriptionValue(first, key)?.value === findPrescriptionValue(second, key)?.value,
  );
}

/** True when next repeats every value of current, and adds at most a pupillary distance. */
export function isRepeatOf(current: Prescription, next: Prescription): boolean {
  const measurements = next.measurements.filter(
    ({ fieldKey }) =>
      !DISTANCE_KEYS.includes(fieldKey) ||
      current.measurements.some((row) => row.fieldKey === fieldKey),
  );
  return hasSameValues(current, { ...next, measurements });
}

/** A value that the newest prescription leaves blank is history, though it is its field's latest. */
export function omitSupersededValues(measurements: CurrentMeasurements): CurrentMeasurements {
  return Object.fromEntries(
    Object.entries(measurements).filter(
      ([key, { measuredAt }]) =>
        !isOpticalKey(key) ||
        measuredAt === findCurrentPrescription(measurements, getLensType(key))?.measuredAt,
    ),
  );
}
