import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';

import { toCalendarDate } from '@/lib/calendar-date';
import type { DatePickerProps } from '@/services/app-services';
import { parsePickerDates } from '@/services/device/picker-dates';
import { logError } from '@/services/logging';

/**
 * Opens Android's date dialog, which takes its colours from plugins/with-accent-color.ts.
 * Returns a function that dismisses it without calling `onClose`.
 */
export function openDateDialog(props: DatePickerProps): () => void {
  let isOpen = true;

  function handleClose(): void {
    if (isOpen) {
      isOpen = false;
      props.onClose();
    }
  }

  DateTimePickerAndroid.open({
    ...parsePickerDates(props),
    mode: 'date',
    startOnYearSelection: props.shouldStartWithYear,
    onValueChange: (_event, date) => {
      props.onChange(toCalendarDate(date));
      handleClose();
    },
    onDismiss: handleClose,
    onError: (error) => {
      reportError(error);
      handleClose();
    },
  });

  return function dismissDialog(): void {
    if (isOpen) {
      isOpen = false;
      DateTimePickerAndroid.dismiss('date').catch(reportError);
    }
  };
}

function reportError(error: unknown): void {
  logError('DateTimePickerAndroid', error);
}
