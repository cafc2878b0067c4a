import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';

import type { DatePickerProps } from '@/services/app-services';
import { DatePicker as AndroidDatePicker } from '@/services/device/date-picker.android';
import { DatePicker as IosDatePicker } from '@/services/device/date-picker.ios';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn(() => Promise.resolve(true)) },
}));

const CHANGE_EVENT = { nativeEvent: { timestamp: 0, utcOffset: 0 } };
const LATE_EVENING = new Date(2027, 2, 5, 23, 30);

const dialog = jest.mocked(DateTimePickerAndroid);
const calendar = jest.mocked(DateTimePicker);

function buildProps(overrides: Partial<DatePickerProps> = {}): DatePickerProps {
  const callbacks = { onChange: jest.fn(), onClose: jest.fn() };
  return { value: '2027-03-01', accessibilityLabel: 'Measured on', ...callbacks, ...overrides };
}

describe('iOS calendar', () => {
  test('shows the value and limits as local dates', () => {
    render(<IosDatePicker {...buildProps({ maximumDate: '2027-03-10' })} />);

    expect(calendar.mock.lastCall?.[0]).toMatchObject({
      value: new Date(2027, 2, 1),
      maximumDate: new Date(2027, 2, 10),
    });
  });

  test('ignores limits whose minimum is after the maximum', () => {
    const limits = { minimumDate: '2027-03-10', maximumDate: '2027-03-01' };

    render(<IosDatePicker {...buildProps(limits)} />);

    expect(calendar.mock.lastCall?.[0].minimumDate).toBeUndefined();
  });

  test('reports the local calendar day', () => {
    const props = buildProps();
    render(<IosDatePicker {...props} />);

    calendar.mock.lastCall?.[0].onValueChange?.(CHANGE_EVENT, LATE_EVENING);

    expect(props.onChange).toHaveBeenCalledWith('2027-03-05');
  });
});

describe('Android dialog', () => {
  test('opens once, and reports to the latest callbacks', () => {
    const latestProps = buildProps();
    const { rerender } = render(<AndroidDatePicker {...buildProps()} />);
    rerender(<AndroidDatePicker {...latestProps} />);

    dialog.open.mock.lastCall?.[0].onValueChange?.(CHANGE_EVENT, LATE_EVENING);

    expect(dialog.open).toHaveBeenCalledTimes(1);
    expect(latestProps.onChange).toHaveBeenCalledWith('2027-03-05');
    expect(latestProps.onClose).toHaveBeenCalledTimes(1);
  });

  test('closes without a change when cancelled', () => {
    const props = buildProps();
    render(<AndroidDatePicker {...props} />);

    dialog.open.mock.lastCall?.[0].onDismiss?.();

    expect(props.onChange).not.toHaveBeenCalled();
    expect(props.onClose).toHaveBeenCalledTimes(1);
  });

  test('is dismissed on unmount without calling onClose', () => {
    const props = buildProps();
    const { unmount } = render(<AndroidDatePicker {...props} />);

    unmount();
    dialog.open.mock.lastCall?.[0].onDismiss?.();

    expect(dialog.dismiss).toHaveBeenCalledWith('date');
    expect(props.onClose).not.toHaveBeenCalled();
  });
});
