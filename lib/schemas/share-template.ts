import * as z from 'zod';

import { MAX_NAME_LENGTH } from '@/constants/limits';
import { withMessage } from '@/lib/schemas/issues';
import { createRequiredTextSchema } from '@/lib/schemas/primitives';
import { fieldKeysSchema } from '@/lib/schemas/scenario';

export const customTemplateSchema = z.object({
  name: createRequiredTextSchema(MAX_NAME_LENGTH),
  fieldKeys: fieldKeysSchema.refine((keys) => keys.length > 0, withMessage('selectionRequired')),
});

export type CustomTemplateInput = z.input<typeof customTemplateSchema>;
export type CustomTemplateFields = z.output<typeof customTemplateSchema>;
export type CustomTemplate = CustomTemplateFields & { id: string };
