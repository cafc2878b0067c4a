import { OPTICAL_FIELDS, type OpticalField } from '@/constants/fields';
import { isLengthKey, isOpticalKey } from '@/lib/fields';
import type { FormatContext } from '@/lib/format/format-context';
import { formatLength, withUnit, type FormattedValue } from '@/lib/format/lengths';
import { formatSize } from '@/lib/format/sizes';
import { localizeDecimal } from '@/lib/format/text';
import { MASK } from '@/lib/masking';
import { getLength, getRecordedSize } from '@/lib/measurements';
import { formatLensPower } from '@/lib/optical';
import type { MeasurementFields } from '@/lib/schemas/measurement';

/** The full value, sensitive or not. For a size, text names the scale and value does not. */
export function formatMeasurement(
  measurement: MeasurementFields,
  format: FormatContext,
  sizeStyle: 'long' | 'short' = 'long',
): FormattedValue {
  const { fieldKey, value } = measurement;
  const length = getLength(measurement);
  if (length && isLengthKey(fieldKey)) return formatLength(length, fieldKey, format);
  if (typeof value === 'number' && isOpticalKey(fieldKey)) {
    return formatOpticalValue(value, OPTICAL_FIELDS[fieldKey], format);
  }

  const size = getRecordedSize(measurement);
  return {
    value: String(value),
    unit: null,
    text: size ? formatSize(size, format.t, sizeStyle) : String(value),
  };
}

/** The text for a list that cannot reveal. Four characters would be most of a measurement. */
export function formatMaskedMeasurement(
  measurement: MeasurementFields,
  format: FormatContext,
  sizeStyle: 'long' | 'short' = 'long',
): string {
  return measurement.sensitive ? MASK : formatMeasurement(measurement, format, sizeStyle).text;
}

function formatOpticalValue(
  value: number,
  { unit }: OpticalField,
  format: FormatContext,
): FormattedValue {
  if (unit === 'mm') return withUnit(localizeDecimal(value, format), format.t('fields.units.mm'));
  const text = localizeDecimal(unit === 'dioptre' ? formatLensPower(value) : `${value}°`, format);
  return { value: text, unit: null, text };
}
