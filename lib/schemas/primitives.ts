import * as z from 'zod';

import { MAX_PHOTOS_PER_RECORD } from '@/constants/limits';
import { withMessage } from '@/lib/schemas/issues';

/**
 * Each entity has one schema, shared by its form, its service and import. A schema accepts
 * what a form holds (untrimmed text, '' for no value) as well as its own output.
 */

/** The columns that the database adds to a profile's record. */
export type StoredRecord = { id: string; profileId: string; createdAt: string };

type OptionalSchema<Output, Input> = z.ZodDefault<z.ZodNullable<z.ZodType<Output, Input>>>;

function createTextSchema(maxLength: number): z.ZodString {
  // SQLite on iOS truncates a bound string at the first NUL.
  return z
    .string()
    .overwrite((text) => text.replaceAll('\0', '').replaceAll('\r\n', '\n').trim())
    .max(maxLength);
}

export function createRequiredTextSchema(maxLength: number): z.ZodString {
  return createTextSchema(maxLength).min(1);
}

export function createOptionalTextSchema(maxLength: number): OptionalSchema<string | null, string> {
  return createOptionalSchema(createTextSchema(maxLength).transform((text) => text || null));
}

export function createOptionalSchema<Output, Input>(
  schema: z.ZodType<Output, Input>,
): OptionalSchema<Output, Input> {
  return schema.nullable().default(null);
}

const isoDateSchema = z.iso.date();

export function isCalendarDate(text: string): boolean {
  return isoDateSchema.safeParse(text).success && text >= '1900';
}

export const calendarDateSchema = z
  .string()
  .min(1, { abort: true })
  .refine(isCalendarDate, withMessage('invalidDate'));

export const PHOTO_NAME_PATTERN = /^[\w-]{1,64}\.jpg$/;

export const photoNamesSchema = z
  .array(
    z.string().refine((name) => PHOTO_NAME_PATTERN.test(name), withMessage('invalidPhotoName')),
  )
  .max(MAX_PHOTOS_PER_RECORD)
  .default([]);
