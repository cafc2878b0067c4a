import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';

import { THEMES } from '@/constants/theme';
import { toCalendarDate } from '@/lib/calendar-date';
import type { DatePickerProps } from '@/services/app-services';
import { parsePickerDates } from '@/services/device/picker-dates';

export function DatePicker(props: DatePickerProps): ReactNode {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';

  return (
    <DateTimePicker
      {...parsePickerDates(props)}
      mode="date"
      display="inline"
      themeVariant={scheme}
      accentColor={THEMES[scheme].colors.accent}
      accessibilityLabel={props.accessibilityLabel}
      onValueChange={(_event, date) => props.onChange(toCalendarDate(date))}
      style={styles.calendar}
    />
  );
}

const styles = StyleSheet.create({
  calendar: { alignSelf: 'center' },
});
