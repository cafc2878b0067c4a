import type { OpticalKey } from '@/constants/fields';
import { formatDate } from '@/lib/format/dates';
import type { FormatContext } from '@/lib/format/format-context';
import { formatMeasurement } from '@/lib/format/measurements';
import { formatLabelledValue, joinCaption } from '@/lib/format/text';
import {
  DISTANCE_PARAMETER,
  EYES,
  findPrescriptionValue,
  LENS_PARAMETERS,
  type Prescription,
} from '@/lib/prescription';

export function formatPrescriptionDate(
  { measuredAt }: Prescription,
  format: FormatContext,
): string {
  return format.t('profileData.prescription.prescribedOn', {
    date: formatDate(measuredAt, format),
  });
}

/** One line for each eye, and one for a single pupillary distance. Blank values are left out. */
export function formatPrescriptionLines(
  prescription: Prescription,
  format: FormatContext,
): string[] {
  const { t } = format;

  function formatValue(label: string, key: OpticalKey): string | null {
    const measurement = findPrescriptionValue(prescription, key);
    if (!measurement) return null;
    const value = formatMeasurement(measurement, format).text;
    return t('profileData.namedValue', { label, value });
  }

  const parameters = [...LENS_PARAMETERS[prescription.lensType], DISTANCE_PARAMETER];
  const eyeLines = EYES.map((eye) => {
    const value = joinCaption(
      parameters.map((parameter) =>
        formatValue(t(`profileData.prescription.codes.${parameter.name}`), parameter[eye]),
      ),
    );
    const label = t(`profileData.prescription.eyeCodes.${eye}`);
    return value === '' ? null : formatLabelledValue(label, value, t);
  });
  const distanceLine = formatValue(
    t('profileData.prescription.codes.distance'),
    'pupillaryDistance',
  );
  return [...eyeLines, distanceLine].filter((line) => line !== null);
}

/** The text for the clipboard. */
export function formatPrescription(prescription: Prescription, format: FormatContext): string {
  return [
    format.t(`fields.lensTypes.${prescription.lensType}`),
    ...formatPrescriptionLines(prescription, format),
    formatPrescriptionDate(prescription, format),
  ].join('\n');
}
