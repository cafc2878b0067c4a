import * as z from 'zod';

import { SIZE_FIELDS } from '@/constants/fields';
import { MAX_SIZE_LENGTH } from '@/constants/limits';
import { SIZING_GROUPS } from '@/constants/sizes';
import { SIZE_KEYS } from '@/lib/fields';
import { withMessage } from '@/lib/schemas/issues';
import { createOptionalSchema, createOptionalTextSchema } from '@/lib/schemas/primitives';

export const QUICK_START_CATEGORIES = ['tops', 'bottoms', 'shoes'] as const;
export type QuickStartCategory = (typeof QUICK_START_CATEGORIES)[number];

const sizeSchema = z.object({
  fieldKey: z.enum(SIZE_KEYS),
  value: createOptionalTextSchema(MAX_SIZE_LENGTH),
});

/** Every answer can be skipped, unless a given size depends on the sizing group. */
export const quickStartSchema = z
  .object({
    sizingGroup: createOptionalSchema(z.enum(SIZING_GROUPS)),
    sizes: z.record(z.enum(QUICK_START_CATEGORIES), sizeSchema),
  })
  .refine(
    ({ sizingGroup, sizes }) =>
      sizingGroup !== null ||
      Object.values(sizes).every(
        ({ fieldKey, value }) => value === null || SIZE_FIELDS[fieldKey].scale !== 'byGroup',
      ),
    withMessage('sizingGroupRequired', ['sizingGroup']),
  );

export type QuickStartInput = z.input<typeof quickStartSchema>;
export type QuickStartFields = z.output<typeof quickStartSchema>;
