import { useState } from 'react';

import { useAppStateChange } from '@/hooks/use-app-state-change';
import { getToday, type CalendarDate } from '@/lib/calendar-date';

/** The local calendar day, refreshed whenever the app moves to or from the foreground. */
export function useToday(): CalendarDate {
  const [today, setToday] = useState(getToday);
  useAppStateChange(() => setToday(getToday()));
  return today;
}
