import { SELF_PROFILE_ID } from '@/constants/records';
import type { BrandRecordInput } from '@/lib/schemas/brand-record';
import type { MeasurementInput } from '@/lib/schemas/measurement';
import type { StyleRecordInput } from '@/lib/schemas/style-record';
import { saveBrandRecord } from '@/services/brand-records';
import { saveMeasurements } from '@/services/measurements';
import { saveStyleRecord } from '@/services/style-records';
import { buildBrandRecord, buildMeasurement, buildStyleRecord } from '@/tests/support/builders';
import type { TestContext } from '@/tests/support/test-context';

export function seedMeasurement(
  { db }: TestContext,
  overrides: Partial<MeasurementInput> = {},
  profileId = SELF_PROFILE_ID,
) {
  return saveMeasurements(db, profileId, [buildMeasurement(overrides)]);
}

export function seedBrandRecord(
  context: TestContext,
  overrides: Partial<BrandRecordInput> = {},
  profileId = SELF_PROFILE_ID,
) {
  return saveBrandRecord(context, { profileId }, buildBrandRecord(overrides));
}

export function seedStyleRecord(
  context: TestContext,
  overrides: Partial<StyleRecordInput> = {},
  profileId = SELF_PROFILE_ID,
) {
  return saveStyleRecord(context, { profileId }, buildStyleRecord(overrides));
}

export async function seedStyleRecords(
  context: TestContext,
  recordCount: number,
  overrides: Partial<StyleRecordInput> = {},
) {
  for (let count = 0; count < recordCount; count += 1) await seedStyleRecord(context, overrides);
}

/** Resolves to the name of a new photo file, which no record refers to yet. */
export function seedPhoto({ photoStore }: TestContext) {
  return photoStore.writePhoto(Uint8Array.of(0xff, 0xd8));
}

/** Resolves to the names of the photos. */
export async function seedHaircutWithPhotos(context: TestContext, photoCount: number) {
  const photoNames = await Promise.all(
    Array.from({ length: photoCount }, () => seedPhoto(context)),
  );
  await seedStyleRecord(context, { photoNames });
  return photoNames;
}

export function getStoredPhotoNames({ photoStore }: TestContext) {
  return [...photoStore.photos.keys()];
}
