import type { CalendarDate } from '@/lib/calendar-date';
import { isLengthKey } from '@/lib/fields';
import { formatDate } from '@/lib/format/dates';
import type { FormatContext } from '@/lib/format/format-context';
import { formatLength, formatLengthChange, getDisplayUnit } from '@/lib/format/lengths';
import { convertLength } from '@/lib/length';
import { getLength } from '@/lib/measurements';
import type { MeasurementFields } from '@/lib/schemas/measurement';

const MAX_POINT_COUNT = 6;

/** level runs from 0 for the smallest plotted value to 1 for the largest. */
export type TrendPoint = { measuredAt: CalendarDate; label: string; level: number };

export type LengthTrend = { points: TrendPoint[]; changeText: string };

/** The latest lengths, oldest first, and the change across them. history is newest first. */
export function getLengthTrend(
  history: MeasurementFields[],
  format: FormatContext,
): LengthTrend | null {
  const entries = history
    .slice(0, MAX_POINT_COUNT)
    .reverse()
    .flatMap((measurement) => {
      const length = getLength(measurement);
      return length ? { ...measurement, length, millimetres: convertLength(length, 'mm') } : [];
    });
  const first = entries[0];
  const last = entries.at(-1);
  if (!first || !last || first === last || !isLengthKey(last.fieldKey)) return null;

  const { fieldKey } = last;
  const unit = getDisplayUnit(fieldKey, last.unit, format);
  const min = Math.min(...entries.map(({ millimetres }) => millimetres));
  const range = Math.max(...entries.map(({ millimetres }) => millimetres)) - min;
  const { sign, text } = formatLengthChange(first.length, last.length, fieldKey, format);
  const month = formatDate(first.measuredAt, format, 'month');

  return {
    points: entries.map(({ measuredAt, length, millimetres }) => ({
      measuredAt,
      label: formatLength(length, fieldKey, format, unit).value,
      level: range === 0 ? 0.5 : (millimetres - min) / range,
    })),
    changeText:
      sign === 0
        ? format.t('measurements.unchangedSince', { month })
        : format.t('measurements.changeSince', { change: `${sign > 0 ? '+' : '−'}${text}`, month }),
  };
}
