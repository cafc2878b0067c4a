import * as z from 'zod';

import { MAX_NAME_LENGTH } from '@/constants/limits';
import { RECORD_TYPES } from '@/constants/records';
import { CUSTOM_SCENARIO_ICONS } from '@/constants/scenarios';
import { FIELD_KEYS } from '@/lib/fields';
import { withMessage } from '@/lib/schemas/issues';
import { createRequiredTextSchema } from '@/lib/schemas/primitives';

export const fieldKeysSchema = z.array(z.enum(FIELD_KEYS)).max(FIELD_KEYS.length).default([]);
export const recordTypesSchema = z.array(z.enum(RECORD_TYPES)).max(RECORD_TYPES.length).default([]);

export const customScenarioSchema = z
  .object({
    title: createRequiredTextSchema(MAX_NAME_LENGTH),
    icon: z.enum(CUSTOM_SCENARIO_ICONS),
    fieldKeys: fieldKeysSchema,
    recordTypes: recordTypesSchema,
  })
  .refine(
    ({ fieldKeys, recordTypes }) => fieldKeys.length + recordTypes.length > 0,
    withMessage('selectionRequired', ['fieldKeys']),
  );

export type CustomScenarioInput = z.input<typeof customScenarioSchema>;
export type CustomScenarioFields = z.output<typeof customScenarioSchema>;
