import * as z from 'zod';

import { OPTICAL_FIELDS, type OpticalKey } from '@/constants/fields';
import type { LensType } from '@/constants/records';
import type { CalendarDate } from '@/lib/calendar-date';
import type { FormatContext } from '@/lib/format/format-context';
import { localizeDecimal } from '@/lib/format/text';
import { getKeys } from '@/lib/object-keys';
import {
  formatLensPower,
  getPowerSign,
  isSignedField,
  parseOpticalValue,
  removePowerSign,
} from '@/lib/optical';
import {
  findPrescriptionValue,
  getPrescriptionKeys,
  PAIRED_KEYS,
  type Prescription,
} from '@/lib/prescription';
import { reportViolation, type RuleViolation } from '@/lib/schemas/issues';
import { measurementSchema } from '@/lib/schemas/measurement';
import { readOpticalValue } from '@/lib/schemas/measurement-rules';
import { calendarDateSchema } from '@/lib/schemas/primitives';

type InputTexts = Partial<Record<OpticalKey, string>>;

export type PrescriptionFormValues = {
  texts: InputTexts;
  measuredAt: CalendarDate;
  sensitive: boolean;
};

export function getPrescriptionForm(
  lensType: LensType,
  stored: Prescription | undefined,
  measuredAt: CalendarDate,
  format: FormatContext,
): PrescriptionFormValues {
  const entries = getPrescriptionKeys(lensType).map((key): [OpticalKey, string] => {
    const value = stored && findPrescriptionValue(stored, key)?.value;
    if (typeof value !== 'number') return [key, ''];
    const isPower = OPTICAL_FIELDS[key].unit === 'dioptre';
    return [key, localizeDecimal(isPower ? formatLensPower(value) : value, format)];
  });
  return { texts: Object.fromEntries(entries), measuredAt, sensitive: stored?.sensitive ?? false };
}

export function createPrescriptionFormSchema(
  lensType: LensType,
): z.ZodType<Prescription, PrescriptionFormValues> {
  const keys = getPrescriptionKeys(lensType);
  return z
    .object({
      texts: z.partialRecord(z.enum(getKeys(OPTICAL_FIELDS)), z.string()),
      measuredAt: calendarDateSchema,
      sensitive: z.boolean(),
    })
    .superRefine(({ texts }, context) => {
      for (const key of keys) {
        const violation = findViolation(key, texts);
        if (violation) reportViolation(context, violation, ['texts', key]);
      }
      if (keys.every((key) => isBlank(texts[key]))) {
        reportViolation(context, { key: 'prescriptionEmpty' }, ['texts', ...keys.slice(0, 1)]);
      }
    })
    .transform(({ texts, ...shared }) => ({
      ...shared,
      lensType,
      measurements: keys
        .filter((key) => !isBlank(texts[key]))
        .map((fieldKey) =>
          measurementSchema.parse({ ...shared, fieldKey, value: texts[fieldKey] }),
        ),
    }));
}

/** The sign control can leave a sign without digits. */
export function isBlank(text = ''): boolean {
  return removePowerSign(text) === '';
}

function findViolation(key: OpticalKey, texts: InputTexts): RuleViolation | null {
  const text = texts[key] ?? '';
  if (isBlank(text)) return findPairViolation(key, texts);

  const field = OPTICAL_FIELDS[key];
  const result = readOpticalValue(text, field);
  if ('key' in result) return result;
  // The decimal pad has no minus key, so an unsigned power cannot be assumed to be positive.
  const isSignMissing = isSignedField(field) && result.value !== 0 && getPowerSign(text) === null;
  return isSignMissing ? { key: 'signRequired' } : null;
}

function findPairViolation(blankKey: OpticalKey, texts: InputTexts): RuleViolation | null {
  const pairedKey = PAIRED_KEYS[blankKey];
  if (!pairedKey || isBlank(texts[pairedKey])) return null;

  const pairedField = OPTICAL_FIELDS[pairedKey];
  if (pairedField.unit === 'degree') return { key: 'cylinderRequired' };
  const cylinder = parseOpticalValue(texts[pairedKey] ?? '', pairedField);
  return cylinder === 0 ? null : { key: 'axisRequired' };
}
