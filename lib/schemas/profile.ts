import * as z from 'zod';

import { MAX_NAME_LENGTH } from '@/constants/limits';
import { PROFILE_KINDS } from '@/constants/records';
import { SIZING_GROUPS } from '@/constants/sizes';
import { withMessage } from '@/lib/schemas/issues';
import { createOptionalSchema, createOptionalTextSchema } from '@/lib/schemas/primitives';

export const profileSchema = z
  .object({
    kind: z.enum(PROFILE_KINDS),
    /** Null only for the self profile, which is then shown as "Me". */
    displayName: createOptionalTextSchema(MAX_NAME_LENGTH),
    sizingGroup: createOptionalSchema(z.enum(SIZING_GROUPS)),
  })
  .refine(
    ({ kind, displayName }) => kind === 'self' || displayName !== null,
    withMessage('required', ['displayName']),
  );

export type ProfileInput = z.input<typeof profileSchema>;
export type ProfileFields = z.output<typeof profileSchema>;
export type Profile = ProfileFields & { id: string; createdAt: string };
