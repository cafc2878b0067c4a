import { formatElapsedTime } from '@/lib/format/elapsed-time';
import { createFormatContext } from '@/tests/support/test-context';

test.each([
  ['2027-01-11', null],
  ['2027-01-10', 'Today'],
  ['2027-01-09', 'Yesterday'],
  ['2026-12-28', '13 days ago'],
  ['2026-12-27', '2 weeks ago'],
  ['2026-10-11', '13 weeks ago'],
  ['2026-10-10', '3 months ago'],
  ['2025-01-11', '23 months ago'],
  ['2025-01-10', '2 years ago'],
])('on 2027-01-10, %s is %s', (date, expected) => {
  expect(formatElapsedTime(date, createFormatContext())).toBe(expected);
});
