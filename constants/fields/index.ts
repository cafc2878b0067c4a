import type { Field, LengthField, MeasurementField, OpticalField, SizeField } from './field-types';
import { lengthFields } from './length-fields';
import { opticalFields } from './optical-fields';
import { DETAIL_FIELDS, DOCUMENT_FIELDS, PREFERENCE_FIELDS } from './personal-fields';
import { sizeFields } from './size-fields';
import { textFields } from './text-fields';

export * from './field-types';
export { DETAIL_FIELDS, PREFERENCE_FIELDS };

export type LengthKey = keyof typeof lengthFields;
export type SizeKey = keyof typeof sizeFields;
export type OpticalKey = keyof typeof opticalFields;
export type MeasurementKey = LengthKey | SizeKey | OpticalKey | keyof typeof textFields;
export type FieldKey =
  | MeasurementKey
  | keyof typeof DETAIL_FIELDS
  | keyof typeof PREFERENCE_FIELDS
  | keyof typeof DOCUMENT_FIELDS;

export const LENGTH_FIELDS: Record<LengthKey, LengthField> = lengthFields;
export const SIZE_FIELDS: Record<SizeKey, SizeField> = sizeFields;
export const OPTICAL_FIELDS: Record<OpticalKey, OpticalField> = opticalFields;

/** Fields whose values are stored as dated measurement rows. */
export const MEASUREMENT_FIELDS: Record<MeasurementKey, MeasurementField> = {
  ...LENGTH_FIELDS,
  ...SIZE_FIELDS,
  ...OPTICAL_FIELDS,
  ...textFields,
};

/** The field catalogue, in display order. getFieldLabel gives a field's label. */
export const FIELDS: Record<FieldKey, Field> = {
  ...MEASUREMENT_FIELDS,
  ...PREFERENCE_FIELDS,
  ...DETAIL_FIELDS,
  ...DOCUMENT_FIELDS,
};
