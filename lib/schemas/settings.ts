import * as z from 'zod';

import { MAX_WIDGET_FIELD_COUNT } from '@/constants/limits';
import { SELF_PROFILE_ID } from '@/constants/records';
import { PREFERRED_LENGTH_UNITS, REGIONAL_SIZE_SYSTEMS } from '@/constants/sizes';
import { WIDGET_FIELD_KEYS } from '@/lib/fields';

export const settingsSchema = z.object({
  lockEnabled: z.boolean().default(false),
  maskEnabled: z.boolean().default(true),
  widgetFieldKeys: z.array(z.enum(WIDGET_FIELD_KEYS)).max(MAX_WIDGET_FIELD_COUNT).default([]),
  activeProfileId: z.string().default(SELF_PROFILE_ID),
  /** Null follows the phone's region. */
  lengthUnit: z.enum(PREFERRED_LENGTH_UNITS).nullable().default(null),
  /** Null follows the phone's region. */
  sizeSystem: z.enum(REGIONAL_SIZE_SYSTEMS).nullable().default(null),
  quickStartDismissed: z.boolean().default(false),
});

export type Settings = z.output<typeof settingsSchema>;
