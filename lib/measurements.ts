import { differenceInMonths } from 'date-fns/differenceInMonths';
import { parseISO } from 'date-fns/parseISO';
import { subDays } from 'date-fns/subDays';

import { SIZE_FIELDS, type MeasurementKey } from '@/constants/fields';
import type { SizeCategory, SizeSystem } from '@/constants/sizes';
import type { CalendarDate } from '@/lib/calendar-date';
import { getSizeKeys, isSizeKey } from '@/lib/fields';
import type { Length } from '@/lib/length';
import type {
  CurrentMeasurements,
  Measurement,
  MeasurementFields,
} from '@/lib/schemas/measurement';
import type { Profile } from '@/lib/schemas/profile';
import type { RecordedSize } from '@/lib/size-conversion';

export const MAIN_SIZE_CATEGORIES = ['tops', 'bottoms', 'shoes', 'ring'] as const;

const GROWTH_FIELD_KEYS: MeasurementKey[] = ['height', 'footLength'];
const GROWTH_INTERVAL_MONTHS = 3;

export function getLength({ value, unit }: MeasurementFields): Length | null {
  return typeof value === 'number' && unit !== null ? { value, unit } : null;
}

export function getRecordedSize({
  fieldKey,
  value,
  sizingGroup,
}: MeasurementFields): RecordedSize | null {
  if (!isSizeKey(fieldKey)) return null;
  const { sizeCategory, system } = SIZE_FIELDS[fieldKey];
  return { category: sizeCategory, system, sizeLabel: String(value), sizingGroup };
}

/** The recorded size in preferredSystem, or else the first in catalogue order. */
export function findMainSize(
  measurements: CurrentMeasurements,
  category: SizeCategory,
  preferredSystem: SizeSystem,
): Measurement | undefined {
  const sizes = getSizeKeys(category).flatMap((key) => measurements[key] ?? []);
  return sizes.find((size) => getRecordedSize(size)?.system === preferredSystem) ?? sizes[0];
}

export function isChildProfile({ kind, sizingGroup }: Profile): boolean {
  return sizingGroup === null ? kind === 'child' : kind !== 'pet' && sizingGroup === 'child';
}

/** A child's height or foot length that is more than three months old. */
export function isDueForRemeasuring(
  measurement: Measurement,
  profile: Profile,
  today: CalendarDate,
): boolean {
  if (!isChildProfile(profile) || !GROWTH_FIELD_KEYS.includes(measurement.fieldKey)) return false;
  const ageInMonths = differenceInMonths(
    subDays(parseISO(today), 1),
    parseISO(measurement.measuredAt),
  );
  return ageInMonths >= GROWTH_INTERVAL_MONTHS;
}
