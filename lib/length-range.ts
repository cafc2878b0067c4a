import type { LengthField } from '@/constants/fields';
import { LENGTH_UNITS, type LengthUnit } from '@/constants/sizes';
import { convertLength, type Length } from '@/lib/length';

export function isLengthInRange(length: Length, field: LengthField): boolean {
  const millimetres = convertLength(length, 'mm');
  return millimetres >= field.minMm && millimetres <= field.maxMm;
}

/** The field's range in unit, rounded inwards to one decimal so that both bounds are accepted. */
export function getLengthRange(field: LengthField, unit: LengthUnit): { min: number; max: number } {
  return {
    min: Math.ceil(convertLength({ value: field.minMm * 10, unit: 'mm' }, unit)) / 10,
    max: Math.floor(convertLength({ value: field.maxMm * 10, unit: 'mm' }, unit)) / 10,
  };
}

/** The first unit in which value is within the field's range. */
export function findPlausibleUnit(value: number, field: LengthField): LengthUnit | undefined {
  return LENGTH_UNITS.find((unit) => isLengthInRange({ value, unit }, field));
}

/** True for a metric length that is too small for an adult, but plausible in inches. */
export function isProbablyInches(length: Length, field: LengthField): boolean {
  if (length.unit !== 'cm' || field.adultMinMm === undefined) return false;
  const adultField = { ...field, minMm: field.adultMinMm };
  return (
    !isLengthInRange(length, adultField) &&
    isLengthInRange({ value: length.value, unit: 'in' }, adultField)
  );
}
