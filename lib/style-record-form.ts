import { STYLE_CATEGORIES, type ProfileKind, type StyleCategory } from '@/constants/records';
import { BUILT_IN_SCENARIOS } from '@/constants/scenarios';
import type { CalendarDate } from '@/lib/calendar-date';
import type { StyleRecord, StyleRecordInput } from '@/lib/schemas/style-record';

/** A form can start without a category. */
export type StyleFormValues = Partial<StyleRecordInput>;

const PET_RECORD_TYPES = Object.values(BUILT_IN_SCENARIOS)
  .filter(({ appliesToPets }) => appliesToPets)
  .flatMap(({ recordTypes }) => recordTypes);

/** initialCategory is always offered, so that a record keeps the category that it has. */
export function getStyleCategoryChoices(
  kind: ProfileKind,
  initialCategory: StyleCategory | undefined,
): StyleCategory[] {
  return STYLE_CATEGORIES.filter(
    (category) =>
      kind !== 'pet' || category === initialCategory || PET_RECORD_TYPES.includes(category),
  );
}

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
