import type { LensType } from '@/constants/records';
import type { CalendarDate } from '@/lib/calendar-date';
import type { BrandRecord } from '@/lib/schemas/brand-record';
import type { DocumentRecord } from '@/lib/schemas/document';
import type { Measurement, MeasurementFields } from '@/lib/schemas/measurement';
import type { StyleRecord } from '@/lib/schemas/style-record';

export const TIMELINE_FILTERS = ['all', 'styling', 'bought', 'measured', 'documents'] as const;
export type TimelineFilter = (typeof TIMELINE_FILTERS)[number];

/** The value of the same field's preceding row. */
export type PreviousValue = Pick<MeasurementFields, 'value' | 'unit' | 'sizingGroup'>;

export type TimelineEntry = { id: string; date: CalendarDate } & (
  | { kind: 'brandRecord'; record: BrandRecord }
  | { kind: 'styleRecord'; record: StyleRecord }
  | { kind: 'measurement'; measurement: Measurement; previous: PreviousValue | null }
  | { kind: 'prescription'; lensType: LensType; measurements: Measurement[] }
  | { kind: 'upcomingExpiry' | 'pastExpiry'; document: DocumentRecord }
);

/** An entry with its position in a section: "Coming up" or one month. */
export type TimelineItem = { id: string; entry: TimelineEntry; isFirst: boolean; isLast: boolean };

export function toTimelineItems(entries: TimelineEntry[]): TimelineItem[] {
  const sectionKeys = entries.map(({ kind, date }) =>
    kind === 'upcomingExpiry' ? kind : date.slice(0, 'yyyy-MM'.length),
  );
  return entries.map((entry, index) => ({
    id: entry.id,
    entry,
    isFirst: sectionKeys[index] !== sectionKeys[index - 1],
    isLast: sectionKeys[index] !== sectionKeys[index + 1],
  }));
}
