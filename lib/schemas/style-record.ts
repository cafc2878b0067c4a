import * as z from 'zod';

import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '@/constants/limits';
import { SATISFACTION_LEVELS, STYLE_CATEGORIES } from '@/constants/records';
import { withMessage } from '@/lib/schemas/issues';
import {
  calendarDateSchema,
  createOptionalSchema,
  createOptionalTextSchema,
  photoNamesSchema,
  type StoredRecord,
} from '@/lib/schemas/primitives';

export const styleRecordSchema = z.object({
  category: z.enum(STYLE_CATEGORIES),
  date: calendarDateSchema,
  shop: createOptionalTextSchema(MAX_NAME_LENGTH),
  stylist: createOptionalTextSchema(MAX_NAME_LENGTH),
  colourCode: createOptionalTextSchema(MAX_NAME_LENGTH),
  satisfaction: createOptionalSchema(
    z
      .number()
      .refine((level) => SATISFACTION_LEVELS.includes(level), withMessage('invalidSatisfaction')),
  ),
  nextTimeChange: createOptionalTextSchema(MAX_NOTE_LENGTH),
  photoNames: photoNamesSchema,
  note: createOptionalTextSchema(MAX_NOTE_LENGTH),
});

export type StyleRecordInput = z.input<typeof styleRecordSchema>;
export type StyleRecordFields = z.output<typeof styleRecordSchema>;
export type StyleRecord = StyleRecordFields & StoredRecord;
