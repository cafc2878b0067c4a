import * as z from 'zod';

import { MAX_NOTE_LENGTH } from '@/constants/limits';
import { PREFERENCE_CATEGORIES } from '@/constants/records';
import { createRequiredTextSchema, type StoredRecord } from '@/lib/schemas/primitives';

/** A preference in the 'allergy' category is safety data. */
export const preferenceSchema = z.object({
  category: z.enum(PREFERENCE_CATEGORIES),
  text: createRequiredTextSchema(MAX_NOTE_LENGTH),
});

export type PreferenceInput = z.input<typeof preferenceSchema>;
export type PreferenceFields = z.output<typeof preferenceSchema>;
export type Preference = PreferenceFields & StoredRecord;
