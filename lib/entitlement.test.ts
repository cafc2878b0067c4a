import { canCreateRecord, isPremiumActive } from '@/lib/entitlement';

const CACHED = { premiumActive: true, expiresAt: null, lastCheckedAt: '2027-01-10T10:00:00.000Z' };

test.each([
  ['at once', '2027-01-10T10:00:00.000Z', true],
  ['after exactly seven days', '2027-01-17T10:00:00.000Z', true],
  ['a millisecond past seven days', '2027-01-17T10:00:00.001Z', false],
  ['with the clock set back an hour', '2027-01-10T09:00:00.000Z', true],
  ['with the clock set back a month', '2026-12-10T10:00:00.000Z', false],
])('cached Premium, %s (%s), is active: %s', (_description, now, expected) => {
  expect(isPremiumActive(CACHED, new Date(now))).toBe(expected);
});

test.each([null, { ...CACHED, premiumActive: false }])('a cache of %j is free', (entitlement) => {
  expect(isPremiumActive(entitlement, new Date(CACHED.lastCheckedAt))).toBe(false);
});

test.each([
  [9, false, true],
  [10, false, false],
  [14, false, false],
  [14, true, true],
])('with %i records and isPremium=%s, creating is allowed: %s', (count, isPremium, expected) => {
  expect(canCreateRecord(count, isPremium)).toBe(expected);
});
