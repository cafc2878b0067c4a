import { parseISO } from 'date-fns/parseISO';

import type { DatePickerProps } from '@/services/app-services';

type DateStrings = Pick<DatePickerProps, 'value' | 'minimumDate' | 'maximumDate'>;
type PickerDates = { value: Date; minimumDate?: Date; maximumDate?: Date };

/** The pickers use local time. `new Date('2027-03-01')` is UTC, and would shift the day. */
export function parsePickerDates({ value, minimumDate, maximumDate }: DateStrings): PickerDates {
  // The library throws when the minimum is after the maximum.
  if (minimumDate && maximumDate && minimumDate > maximumDate) {
    return { value: parseISO(value) };
  }
  return {
    value: parseISO(value),
    minimumDate: minimumDate ? parseISO(minimumDate) : undefined,
    maximumDate: maximumDate ? parseISO(maximumDate) : undefined,
  };
}
