import type { EntrySummary } from '@/lib/entry-summary';
import { isLengthKey } from '@/lib/fields';
import { formatDate } from '@/lib/format/dates';
import {
  summarizeBrandRecord,
  summarizeDocument,
  summarizeMeasurement,
  summarizePrescription,
  summarizeStyleRecord,
} from '@/lib/format/entry-summaries';
import type { FormatContext } from '@/lib/format/format-context';
import { formatLengthChange } from '@/lib/format/lengths';
import { formatMeasurement } from '@/lib/format/measurements';
import { joinCaption } from '@/lib/format/text';
import { getLength } from '@/lib/measurements';
import type { MeasurementFields } from '@/lib/schemas/measurement';
import type { PreviousValue, TimelineEntry } from '@/lib/timeline/entries';

export function getSectionTitle({ kind, date }: TimelineEntry, format: FormatContext): string {
  return kind === 'upcomingExpiry'
    ? format.t('timeline.comingUp')
    : formatDate(date, format, 'longMonth');
}

export function summarizeTimelineEntry(entry: TimelineEntry, format: FormatContext): EntrySummary {
  const { t, today } = format;
  const day = entry.date === today ? t('common.today') : formatDate(entry.date, format, 'dayMonth');

  switch (entry.kind) {
    case 'brandRecord':
      return {
        ...summarizeBrandRecord(entry.record, format),
        caption: joinCaption([t(`brands.fits.${entry.record.fit}`), day]),
      };
    case 'styleRecord':
      return {
        ...summarizeStyleRecord(entry.record, format),
        caption: joinCaption([entry.record.shop, day]),
      };
    case 'measurement':
      return {
        ...summarizeMeasurement(entry.measurement, format),
        target: { kind: 'historyEntry', measurementId: entry.id },
        caption: joinCaption([formatChange(entry.previous, entry.measurement, format), day]),
      };
    case 'prescription': {
      const summary = summarizePrescription(entry.lensType, entry.measurements, format);
      return {
        ...summary,
        target: { kind: 'prescription', lensType: entry.lensType, measuredAt: entry.date },
        caption: joinCaption([summary.caption, day]),
      };
    }
    case 'upcomingExpiry':
    case 'pastExpiry':
      return summarizeDocument(entry.document, format);
  }
}

function formatChange(
  previousValue: PreviousValue | null,
  current: MeasurementFields,
  format: FormatContext,
): string | null {
  if (previousValue === null || current.sensitive) return null;
  const { t } = format;
  const previous = { ...current, ...previousValue };

  const earlier = getLength(previous);
  const later = getLength(current);
  if (earlier && later && isLengthKey(current.fieldKey)) {
    const { sign, text } = formatLengthChange(earlier, later, current.fieldKey, format);
    if (sign === 0) return t('timeline.noChange');
    return t(sign > 0 ? 'timeline.increase' : 'timeline.decrease', { change: text });
  }

  const size = formatMeasurement(previous, format, 'short').text;
  return size === formatMeasurement(current, format, 'short').text
    ? t('timeline.noChange')
    : t('timeline.previousSize', { size });
}
