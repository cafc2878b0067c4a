import type { LengthField, OpticalField } from '@/constants/fields';
import type { LengthUnit } from '@/constants/sizes';
import { parseLength, type Length } from '@/lib/length';
import { findPlausibleUnit, getLengthRange, isLengthInRange } from '@/lib/length-range';
import { formatLensPower, isOpticalValueValid, parseOpticalValue } from '@/lib/optical';
import type { RuleViolation } from '@/lib/schemas/issues';

export function readLength(
  input: string | number,
  selectedUnit: LengthUnit,
  field: LengthField,
): Length | RuleViolation {
  const length = parseLength(String(input), selectedUnit);
  if (!length) {
    return {
      key: 'invalidLength',
      values: { ...getLengthRange(field, selectedUnit), unit: selectedUnit },
    };
  }
  if (isLengthInRange(length, field)) return length;

  const values = { ...getLengthRange(field, length.unit), ...length };
  const suggestedUnit = findPlausibleUnit(length.value, field);
  return suggestedUnit
    ? { key: 'lengthInOtherUnit', values: { ...values, suggestedUnit } }
    : { key: 'invalidLength', values };
}

export function readOpticalValue(
  input: string | number,
  field: OpticalField,
): { value: number } | RuleViolation {
  const value = parseOpticalValue(String(input), field);
  if (value !== null && isOpticalValueValid(value, field)) return { value };

  const { min, max, step, unit } = field;
  if (unit !== 'dioptre') return { key: 'invalidOpticalValue', values: { min, max, step } };

  // Opticians in Taiwan and China quote a power in hundredths, and often without its sign.
  if (value !== null && isOpticalValueValid(value / 100, field)) {
    const suggestion = formatLensPower(value / 100);
    return value > 0 && min < 0
      ? {
          key: 'unsignedPowerInHundredths',
          values: { suggestion, negative: formatLensPower(-value / 100) },
        }
      : { key: 'powerInHundredths', values: { suggestion } };
  }
  return {
    key: 'invalidOpticalValue',
    values: { min: formatLensPower(min), max: formatLensPower(max), step },
  };
}
