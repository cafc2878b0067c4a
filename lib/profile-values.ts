import type { FieldKey } from '@/constants/fields';
import { getPreferenceFieldKey, isMeasurementKey } from '@/lib/fields';
import type { Detail } from '@/lib/schemas/detail';
import type { DocumentRecord } from '@/lib/schemas/document';
import type { CurrentMeasurements } from '@/lib/schemas/measurement';
import type { Preference } from '@/lib/schemas/preference';

/** The current value of every catalogue field of one profile. */
export type ProfileValues = {
  measurements: CurrentMeasurements;
  /** Oldest first. */
  preferences: Preference[];
  /** Oldest first. */
  details: Detail[];
  /** Soonest expiry first. */
  documents: DocumentRecord[];
};

export function hasFieldValue(key: FieldKey, values: ProfileValues): boolean {
  if (isMeasurementKey(key)) return key in values.measurements;
  if (key === 'docExpiry') return values.documents.length > 0;
  return (
    values.details.some((detail) => detail.key === key) ||
    values.preferences.some(({ category }) => getPreferenceFieldKey(category) === key)
  );
}
