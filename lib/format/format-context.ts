import type { TFunction } from 'i18next';

import type { CalendarDate } from '@/lib/calendar-date';
import type { UnitPreferences } from '@/lib/region-defaults';

/** Everything that turning a stored value into the user's text depends on. */
export type FormatContext = UnitPreferences & {
  t: TFunction;
  today: CalendarDate;
  decimalSeparator: '.' | ',';
  /** The ISO 4217 code of the phone's region. */
  currencyCode: string | null;
};
