import type { StyleCategory } from '@/constants/records';
import type { CalendarDate } from '@/lib/calendar-date';
import type { StyleRecord, StyleRecordInput } from '@/lib/schemas/style-record';

/** A form can start without a category. */
export type StyleFormValues = Partial<StyleRecordInput>;

export function getBlankStyleForm(
  category: StyleCategory | undefined,
  today: CalendarDate,
): StyleFormValues {
  return {
    category,
    date: today,
    shop: '',
    stylist: '',
    colourCode: '',
    satisfaction: null,
    nextTimeChange: '',
    photoNames: [],
    note: '',
  };
}

export function getStoredStyleForm(record: StyleRecord): StyleFormValues {
  return {
    category: record.category,
    date: record.date,
    shop: record.shop ?? '',
    stylist: record.stylist ?? '',
    colourCode: record.colourCode ?? '',
    satisfaction: record.satisfaction,
    nextTimeChange: record.nextTimeChange ?? '',
    photoNames: record.photoNames,
    note: record.note ?? '',
  };
}

/** "Same again": the same look today, without the result of the earlier visit. */
export function getRepeatStyleForm(source: StyleRecord, today: CalendarDate): StyleFormValues {
  return {
    ...getStoredStyleForm(source),
    date: today,
    satisfaction: null,
    nextTimeChange: '',
    photoNames: [],
  };
}
