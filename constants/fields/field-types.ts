import type { LensType, PreferenceCategory } from '@/constants/records';
import type { SizeCategory, SizeSystem } from '@/constants/sizes';

export const FIELD_CATEGORIES = [
  'body',
  'feet',
  'hands',
  'eyes',
  'drinks',
  'food',
  'basics',
  'travel',
  'documents',
] as const;
export type FieldCategory = (typeof FIELD_CATEGORIES)[number];

type BaseField = {
  category: FieldCategory;
  /** The profile kinds that have the field. Default: 'people', which is every kind but pet. */
  appliesTo?: 'people' | 'pets' | 'all';
  /** Always masked, and never selected for sharing by default. */
  isSensitive?: boolean;
  isWidgetAllowed?: boolean;
};

export type LengthField = BaseField & {
  valueType: 'length';
  metricUnit: 'mm' | 'cm';
  minMm: number;
  maxMm: number;
  /** An adult's metric value below this is accepted, but was probably meant in inches. */
  adultMinMm?: number;
};

/**
 * 'shared': a label means the same for everyone.
 * 'byGroup': women, men and children have different scales, so a value needs its sizing group.
 * 'byAge': adults share one scale, and a child's value is marked as such.
 */
export type SizeScale = 'shared' | 'byGroup' | 'byAge';

export type SizeField = BaseField & {
  valueType: 'size';
  sizeCategory: SizeCategory;
  system: SizeSystem;
  scale: SizeScale;
};

/** A prescription number. Its unit is fixed and is never converted. */
export type OpticalField = BaseField & {
  valueType: 'optical';
  lensType: LensType;
  unit: 'dioptre' | 'degree' | 'mm';
  min: number;
  max: number;
  step: number;
};

export type TextField = BaseField & { valueType: 'text' };

export type MeasurementField = LengthField | SizeField | OpticalField | TextField;

export type DetailField = BaseField & {
  valueType: 'detail';
  inputType: 'text' | 'multiline' | 'date' | 'bloodType';
  /** A profile can hold several values, each with its own label. */
  isRepeatable?: boolean;
};

export type PreferenceField = BaseField & {
  valueType: 'preference';
  preferenceCategory: PreferenceCategory;
};

export type DocumentField = BaseField & { valueType: 'document' };

export type Field = MeasurementField | DetailField | PreferenceField | DocumentField;
