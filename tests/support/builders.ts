import { SELF_PROFILE_ID } from '@/constants/records';
import {
  brandRecordSchema,
  type BrandRecord,
  type BrandRecordInput,
} from '@/lib/schemas/brand-record';
import {
  measurementSchema,
  type CurrentMeasurements,
  type Measurement,
  type MeasurementInput,
} from '@/lib/schemas/measurement';
import type { Profile } from '@/lib/schemas/profile';
import type { StyleRecordInput } from '@/lib/schemas/style-record';

export const SELF = { profileId: SELF_PROFILE_ID };

export const PHONE = '+44 7700 900142';

export const COLOUR_RECORD = {
  category: 'colour',
  date: '2026-12-05',
  shop: 'Studio Nine',
  stylist: 'Jo',
  colourCode: '7/43',
  satisfaction: 4,
  nextTimeChange: 'Half a tone cooler',
} as const;

const STORED_COLUMNS = { ...SELF, id: 'record-id', createdAt: '2027-01-10T10:00:00.000Z' };

export function buildBrandRecord(overrides: Partial<BrandRecordInput> = {}): BrandRecordInput {
  return { brand: 'Nike', itemType: 'shoes', size: '39', fit: 'justRight', ...overrides };
}

export function buildStoredBrandRecord(overrides: Partial<BrandRecordInput> = {}): BrandRecord {
  const fields = brandRecordSchema.parse(buildBrandRecord(overrides));
  return { ...fields, ...STORED_COLUMNS, recordDate: fields.purchasedAt ?? '2027-01-10' };
}

export function buildStyleRecord(overrides: Partial<StyleRecordInput> = {}): StyleRecordInput {
  return { category: 'haircut', date: '2026-12-05', ...overrides };
}

export function buildMeasurement(overrides: Partial<MeasurementInput> = {}): MeasurementInput {
  return { fieldKey: 'footLength', value: 245, unit: 'mm', measuredAt: '2026-11-03', ...overrides };
}

export function buildStoredMeasurement(overrides: Partial<MeasurementInput> = {}): Measurement {
  return { ...measurementSchema.parse(buildMeasurement(overrides)), ...STORED_COLUMNS };
}

export function buildCurrentMeasurements(
  ...inputs: Partial<MeasurementInput>[]
): CurrentMeasurements {
  return Object.fromEntries(
    inputs.map(buildStoredMeasurement).map((measurement) => [measurement.fieldKey, measurement]),
  );
}

export function buildProfile(overrides: Partial<Profile> = {}): Profile {
  return {
    id: SELF_PROFILE_ID,
    kind: 'self',
    displayName: null,
    sizingGroup: null,
    createdAt: STORED_COLUMNS.createdAt,
    ...overrides,
  };
}
