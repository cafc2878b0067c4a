import { getNewEntryDate } from '@/lib/calendar-date';

test.each([
  [undefined, '2027-01-10'],
  ['2027-01-09', '2027-01-10'],
  ['2027-01-11', '2027-01-11'],
])('on 2027-01-10, currentDate=%s dates a new entry %s', (currentDate, expected) => {
  expect(getNewEntryDate(currentDate, '2027-01-10')).toBe(expected);
});
