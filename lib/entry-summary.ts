import type { Appearance } from '@/constants/appearance';
import type { MeasurementKey } from '@/constants/fields';
import type { DetailKey, LensType, PreferenceCategory } from '@/constants/records';
import type { DocumentFields } from '@/lib/schemas/document';

/** The screen that a row opens. Without a recordId, its editor creates a record. */
export type EntryTarget =
  | { kind: 'brandRecord' | 'styleRecord' | 'document'; recordId?: string }
  | { kind: 'preference'; category: PreferenceCategory; recordId?: string }
  | { kind: 'detail'; detailKey: DetailKey; recordId?: string }
  | { kind: 'measurement'; fieldKey: MeasurementKey }
  | { kind: 'historyEntry'; measurementId: string }
  | { kind: 'prescription'; lensType: LensType; measuredAt?: string }
  | { kind: 'brand'; brand: string };

/** What a row shows at its end. */
export type EntryAccessory =
  | { kind: 'value'; value: string; unit: string | null }
  | { kind: 'rating'; satisfaction: number }
  | { kind: 'expiry'; document: DocumentFields }
  | { kind: 'mask' | 'add' };

/** A record of any kind as a row of the timeline or of search. */
export type EntrySummary = {
  id: string;
  target: EntryTarget;
  appearance: Appearance;
  title: string;
  caption?: string;
  /** Further lines under the caption. */
  notes?: string[];
  accessory?: EntryAccessory;
  /** The only property that can hold a sensitive value. It is never rendered. */
  clipboard?: { text: string; isSensitive: boolean };
};
