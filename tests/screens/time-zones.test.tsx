/** @jest-environment ./tests/setup/time-zone-environment.js */
import { screen } from '@testing-library/react-native';

import type { NoticePeriod } from '@/constants/records';
import { getToday, toCalendarDate } from '@/lib/calendar-date';
import { getExpiry } from '@/lib/document-expiry';
import { parsePickerDates } from '@/services/device/picker-dates';
import { saveDetail, saveDocument } from '@/services/profile-entries';
import { SELF } from '@/tests/support/builders';
import { openNewPrescription } from '@/tests/support/record-actions';
import {
  enterText,
  press,
  renderApp,
  renderScenario,
  saveEditor,
} from '@/tests/support/render-app';
import { createTestContext } from '@/tests/support/test-context';

declare function setTimeZone(timeZone: string): void;

const TIME_ZONES = [
  { timeZone: 'America/Los_Angeles', offsetMinutes: 480, boundaryTime: '2027-01-10T23:45-08:00' },
  { timeZone: 'Pacific/Auckland', offsetMinutes: -780, boundaryTime: '2027-01-10T00:15+13:00' },
];

describe.each(TIME_ZONES)('in $timeZone', ({ timeZone, offsetMinutes, boundaryTime }) => {
  // At boundaryTime, the UTC date differs from the local one.
  beforeEach(() => {
    setTimeZone(timeZone);
    jest.setSystemTime(new Date(boundaryTime));
  });

  test('the engine uses the offset of the time zone', () => {
    expect(new Date().getTimezoneOffset()).toBe(offsetMinutes);
  });

  test('today is the local calendar day', () => {
    expect(getToday()).toBe('2027-01-10');
  });

  test('a date picked near midnight is the local calendar day', () => {
    expect(toCalendarDate(new Date(boundaryTime))).toBe('2027-01-10');
  });

  test('the picker opens on the stored day', () => {
    const { value } = parsePickerDates({ value: '1990-04-07' });

    expect([value.getFullYear(), value.getMonth() + 1, value.getDate()]).toEqual([1990, 4, 7]);
  });

  test.each<[string, NoticePeriod, string, string, number]>([
    ['2027-01-09', '60days', '2027-01-10', 'expired', -1],
    ['2027-01-10', '60days', '2027-01-10', 'expiring', 0],
    ['2027-03-11', '60days', '2027-01-10', 'expiring', 60],
    ['2027-03-12', '60days', '2027-01-10', 'valid', 61],
    // Both zones change to or from daylight saving time within these 60 days.
    ['2027-04-30', '60days', '2027-03-01', 'expiring', 60],
    ['2027-05-01', '60days', '2027-03-01', 'valid', 61],
    ['2027-07-10', '6months', '2027-01-10', 'expiring', 181],
    ['2027-07-11', '6months', '2027-01-10', 'valid', 182],
    ['2028-02-29', '6months', '2027-08-31', 'expiring', 182],
    ['2027-10-10', '9months', '2027-01-10', 'expiring', 273],
    ['2027-10-11', '9months', '2027-01-10', 'valid', 274],
  ])(
    'expiry %s with notice period %s on %s is %s, with %d days left',
    (expiresAt, noticePeriod, today, status, daysLeft) => {
      expect(getExpiry({ expiresAt, noticePeriod }, today)).toEqual({ status, daysLeft });
    },
  );

  test('a birthday is displayed on its own day', async () => {
    const context = await createTestContext();
    await saveDetail(context.db, SELF, { key: 'birthday', value: '1990-04-07' });
    await renderScenario(context, 'Filling in basic details');

    await press('Birthday, hidden');

    expect(await screen.findByText('7 Apr 1990')).toBeOnTheScreen();
  });

  test('a document is still valid on its local expiry day', async () => {
    const context = await createTestContext();
    await saveDocument(context.db, SELF, { label: 'Passport', expiresAt: '2027-01-10' });

    await renderApp(context);

    expect(await screen.findByText('Expires today')).toBeOnTheScreen();
  });

  test('a new prescription is dated on the local day', async () => {
    await openNewPrescription();

    await enterText('Sphere, right', '-1');
    await saveEditor();

    expect(await screen.findByText('Prescribed 10 Jan 2027')).toBeOnTheScreen();
  });
});
