import type { ReactElement } from 'react';

import type { DatePickerProps } from '@/services/app-services';

export function BrowserDatePicker({
  value,
  accessibilityLabel,
  minimumDate,
  maximumDate,
  onChange,
}: DatePickerProps): ReactElement {
  return (
    <input
      type="date"
      className="date-input"
      aria-label={accessibilityLabel}
      defaultValue={value}
      min={minimumDate}
      max={maximumDate ?? '9999-12-31'}
      required
      onChange={({ target }) => {
        // Unlike a native picker, the input also reports incomplete and out-of-range dates.
        if (target.validity.valid) onChange(target.value);
      }}
    />
  );
}
