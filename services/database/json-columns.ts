import type { FieldKey } from '@/constants/fields';
import type { RecordType } from '@/constants/records';
import { photoNamesSchema } from '@/lib/schemas/primitives';
import { fieldKeysSchema, recordTypesSchema } from '@/lib/schemas/scenario';

export function parsePhotoNames(json: string): string[] {
  return photoNamesSchema.parse(JSON.parse(json));
}

export function parseFieldKeys(json: string): FieldKey[] {
  return fieldKeysSchema.parse(JSON.parse(json));
}

export function parseRecordTypes(json: string): RecordType[] {
  return recordTypesSchema.parse(JSON.parse(json));
}
