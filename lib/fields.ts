import {
  FIELDS,
  LENGTH_FIELDS,
  MEASUREMENT_FIELDS,
  OPTICAL_FIELDS,
  SIZE_FIELDS,
  type FieldKey,
  type LengthKey,
  type MeasurementKey,
  type OpticalKey,
  type SizeKey,
} from '@/constants/fields';
import type { PreferenceCategory, ProfileKind } from '@/constants/records';
import type { SizeCategory, SizeSystem } from '@/constants/sizes';
import { getKeys, hasKey } from '@/lib/object-keys';

export const FIELD_KEYS = getKeys(FIELDS);
export const MEASUREMENT_KEYS = getKeys(MEASUREMENT_FIELDS);
export const SIZE_KEYS = getKeys(SIZE_FIELDS);
export const WIDGET_FIELD_KEYS = MEASUREMENT_KEYS.filter((key) => FIELDS[key].isWidgetAllowed);

export function isMeasurementKey(key: string): key is MeasurementKey {
  return hasKey(MEASUREMENT_FIELDS, key);
}

export function isLengthKey(key: string): key is LengthKey {
  return hasKey(LENGTH_FIELDS, key);
}

export function isSizeKey(key: string): key is SizeKey {
  return hasKey(SIZE_FIELDS, key);
}

export function isOpticalKey(key: string): key is OpticalKey {
  return hasKey(OPTICAL_FIELDS, key);
}

export function isWidgetFieldKey(key: string): key is MeasurementKey {
  return isMeasurementKey(key) && WIDGET_FIELD_KEYS.includes(key);
}

export function isFieldApplicable(key: FieldKey, profileKind: ProfileKind): boolean {
  const { appliesTo = 'people' } = FIELDS[key];
  return appliesTo === 'all' || appliesTo === (profileKind === 'pet' ? 'pets' : 'people');
}

export function getSizeKeys(category: SizeCategory): SizeKey[] {
  return SIZE_KEYS.filter((key) => SIZE_FIELDS[key].sizeCategory === category);
}

export function findSizeKey(category: SizeCategory, system: SizeSystem): SizeKey | undefined {
  return getSizeKeys(category).find((key) => SIZE_FIELDS[key].system === system);
}

export function getPreferenceFieldKey(category: PreferenceCategory): FieldKey {
  return `${category}Preference`;
}
