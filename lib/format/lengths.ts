import { LENGTH_FIELDS, type LengthKey } from '@/constants/fields';
import type { LengthUnit } from '@/constants/sizes';
import { roundDecimal } from '@/lib/decimal';
import type { FormatContext } from '@/lib/format/format-context';
import { localizeDecimal } from '@/lib/format/text';
import { convertLength, INCHES_PER_FOOT, type Length } from '@/lib/length';

/** value and unit are separate so that the unit can be set in smaller type. */
export type FormattedValue = { value: string; unit: string | null; text: string };

/** Inches for a user who prefers them; otherwise the metric unit typed, or the field's own. */
export function getDisplayUnit(
  fieldKey: LengthKey,
  storedUnit: LengthUnit | null,
  { lengthUnit }: FormatContext,
): LengthUnit {
  if (lengthUnit === 'in') return 'in';
  return storedUnit === 'mm' || storedUnit === 'cm'
    ? storedUnit
    : LENGTH_FIELDS[fieldKey].metricUnit;
}

export function formatLength(
  length: Length,
  fieldKey: LengthKey,
  format: FormatContext,
  unit = getDisplayUnit(fieldKey, length.unit, format),
): FormattedValue {
  const amount = getDisplayAmount(length, fieldKey, unit);
  if (fieldKey === 'height' && unit === 'in') {
    // Rounding precedes the split, so 71.85 in becomes 6′ 0″ and never 5′ 12″.
    const inches = length.unit === 'in' ? amount : Math.round(amount);
    const remainder = localizeDecimal(roundDecimal(inches % INCHES_PER_FOOT, 3), format);
    const text = `${Math.floor(inches / INCHES_PER_FOOT)}′ ${remainder}″`;
    return { value: text, unit: null, text };
  }
  return withUnit(localizeDecimal(amount, format), format.t(`fields.units.${unit}`));
}

/** The unsigned difference between two lengths, in the display unit of the later one. */
export function formatLengthChange(
  earlier: Length,
  later: Length,
  fieldKey: LengthKey,
  format: FormatContext,
): { sign: number; text: string } {
  const unit = getDisplayUnit(fieldKey, later.unit, format);
  const change = roundDecimal(
    convertLength(later, unit) - convertLength(earlier, unit),
    getDecimalCount(fieldKey, unit),
  );
  const { text } = withUnit(
    localizeDecimal(Math.abs(change), format),
    format.t(`fields.units.${unit}`),
  );
  return { sign: Math.sign(change), text };
}

export function withUnit(value: string, unit: string): FormattedValue {
  return { value, unit, text: `${value} ${unit}` };
}

function getDisplayAmount(length: Length, fieldKey: LengthKey, unit: LengthUnit): number {
  const decimalCount = unit === length.unit ? 3 : getDecimalCount(fieldKey, unit);
  return roundDecimal(convertLength(length, unit), decimalCount);
}

/** Feet and rings are measured in millimetres, so they need a second decimal in a larger unit. */
function getDecimalCount(fieldKey: LengthKey, unit: LengthUnit): number {
  return LENGTH_FIELDS[fieldKey].metricUnit === 'mm' && unit !== 'mm' ? 2 : 1;
}
