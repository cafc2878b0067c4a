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
