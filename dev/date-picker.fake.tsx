import type { ReactElement } from 'react';
import { TextInput } from 'react-native';

import type { DatePickerProps } from '@/services/app-services';

/** Pick a date with `fireEvent.changeText(input, '2027-03-01')`, and close it with `blur`. */
export function FakeDatePicker({
  value,
  accessibilityLabel,
  onChange,
  onClose,
}: DatePickerProps): ReactElement {
  return (
    <TextInput
      accessibilityLabel={accessibilityLabel}
      value={value}
      onChangeText={onChange}
      onBlur={onClose}
    />
  );
}
