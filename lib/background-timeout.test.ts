import { hasBackgroundTimedOut } from '@/lib/background-timeout';

test.each([
  [0, false],
  [29_999, false],
  [30_000, true],
  [-1, true],
])('after %i ms in the background, hasBackgroundTimedOut is %s', (elapsedMs, expected) => {
  expect(hasBackgroundTimedOut(1_000_000, 1_000_000 + elapsedMs)).toBe(expected);
});
