import * as z from 'zod';

import { DETAIL_FIELDS } from '@/constants/fields';
import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '@/constants/limits';
import { DETAIL_KEYS } from '@/constants/records';
import { reportViolation } from '@/lib/schemas/issues';
import {
  createOptionalTextSchema,
  createRequiredTextSchema,
  isCalendarDate,
  type StoredRecord,
} from '@/lib/schemas/primitives';

export const detailSchema = z
  .object({
    key: z.enum(DETAIL_KEYS),
    /** Set only for a repeatable field; the others take their label from the catalogue. */
    label: createOptionalTextSchema(MAX_NAME_LENGTH),
    value: createRequiredTextSchema(MAX_NOTE_LENGTH),
    sensitive: z.boolean().default(false),
  })
  .transform((detail, context) => {
    const { inputType, isRepeatable = false, isSensitive = false } = DETAIL_FIELDS[detail.key];
    if (isRepeatable && detail.label === null) {
      return reportViolation(context, { key: 'required' }, ['label']);
    }
    if (inputType === 'date' && !isCalendarDate(detail.value)) {
      return reportViolation(context, { key: 'invalidDate' }, ['value']);
    }
    return {
      ...detail,
      label: isRepeatable ? detail.label : null,
      sensitive: isSensitive || detail.sensitive,
    };
  });

export type DetailInput = z.input<typeof detailSchema>;
export type DetailFields = z.output<typeof detailSchema>;
export type Detail = DetailFields & StoredRecord;
