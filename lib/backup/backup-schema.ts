import * as z from 'zod';

import { BUILT_IN_SCENARIO_IDS } from '@/constants/scenarios';
import {
  checkProfileRecords,
  checkScenarios,
  checkSelfProfile,
  propagateSensitiveMarks,
} from '@/lib/backup/cross-record-rules';
import { createMappingSchema, createObjectSchema } from '@/lib/backup/mapping-schema';
import { brandRecordSchema } from '@/lib/schemas/brand-record';
import { detailSchema } from '@/lib/schemas/detail';
import { documentSchema } from '@/lib/schemas/document';
import { measurementSchema } from '@/lib/schemas/measurement';
import { preferenceSchema } from '@/lib/schemas/preference';
import { createOptionalSchema } from '@/lib/schemas/primitives';
import { profileSchema } from '@/lib/schemas/profile';
import { customScenarioSchema } from '@/lib/schemas/scenario';
import { settingsSchema } from '@/lib/schemas/settings';
import { customTemplateSchema } from '@/lib/schemas/share-template';
import { styleRecordSchema } from '@/lib/schemas/style-record';

// Other tools write "2027-01-31 09:30:00+0100". Rows sort by the text of their timestamp, so the
// output has one precision and one zone.
const timestampSchema = z
  .string()
  .overwrite((text) => text.replace(' ', 'T').replace(/([+-]\d\d)(\d\d)$/, '$1:$2'))
  .check(z.iso.datetime({ offset: true }))
  .transform((text) => new Date(text).toISOString());

/** A record that was added to a file by hand is created when it is imported. */
const creationSchema = z.object({
  createdAt: timestampSchema.default(() => new Date().toISOString()),
});

function createRecordSchema<Fields>(
  entitySchema: z.ZodType<Fields>,
  shape: z.ZodRawShape,
): z.ZodType<Fields & { createdAt: string }> {
  const schema = z.intersection(entitySchema, creationSchema);
  return createMappingSchema(schema, { ...shape, ...creationSchema.shape });
}

function createListSchema<Fields>(
  entitySchema: z.ZodType<Fields>,
  shape: z.ZodRawShape,
): z.ZodType<(Fields & { createdAt: string })[]> {
  return z.array(createRecordSchema(entitySchema, shape)).default([]);
}

const recordListsSchema = z.object({
  measurements: createListSchema(measurementSchema, measurementSchema.in.shape),
  preferences: createListSchema(preferenceSchema, preferenceSchema.shape),
  details: createListSchema(detailSchema, detailSchema.in.shape),
  documents: createListSchema(documentSchema, documentSchema.shape),
  brandRecords: createListSchema(brandRecordSchema, brandRecordSchema.in.shape),
  styleRecords: createListSchema(styleRecordSchema, styleRecordSchema.shape),
});

const backupProfileSchema = createRecordSchema(z.intersection(profileSchema, recordListsSchema), {
  ...profileSchema.shape,
  ...recordListsSchema.shape,
}).transform((profile, context) => {
  checkProfileRecords(profile, context);
  return { ...profile, measurements: propagateSensitiveMarks(profile.measurements) };
});

const backupScenarioSchema = createObjectSchema({
  builtIn: createOptionalSchema(z.enum(BUILT_IN_SCENARIO_IDS)),
  custom: createOptionalSchema(
    createRecordSchema(customScenarioSchema, customScenarioSchema.shape),
  ),
  hidden: z.boolean().default(false),
});

const { lengthUnit, sizeSystem, widgetFieldKeys } = settingsSchema.shape;

/** A document without its `format`, `version` and `endOfBackup` keys. */
export const backupSchema = createObjectSchema({
  exportedAt: timestampSchema,
  profiles: z.array(backupProfileSchema).superRefine(checkSelfProfile),
  scenarios: z.array(backupScenarioSchema).superRefine(checkScenarios).default([]),
  templates: createListSchema(customTemplateSchema, customTemplateSchema.shape),
  settings: createObjectSchema({ lengthUnit, sizeSystem, widgetFieldKeys }).prefault({}),
});

export type BackupDocument = z.output<typeof backupSchema>;
export type BackupProfile = z.output<typeof backupProfileSchema>;
export type BackupScenario = z.output<typeof backupScenarioSchema>;
