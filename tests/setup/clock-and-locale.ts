import { setDeviceLocale } from '@/tests/support/device-locale';

jest.mock('expo-localization', () => ({ useLocales: jest.fn() }));

beforeEach(() => {
  setDeviceLocale('en-GB');
  // Only Date is faked. It keeps advancing, so records created in turn have ordered timestamps.
  jest.useFakeTimers({
    now: new Date(2027, 0, 10, 10),
    advanceTimers: 1,
    doNotFake: [
      'hrtime',
      'nextTick',
      'performance',
      'queueMicrotask',
      'requestAnimationFrame',
      'cancelAnimationFrame',
      'requestIdleCallback',
      'cancelIdleCallback',
      'setImmediate',
      'clearImmediate',
      'setInterval',
      'clearInterval',
      'setTimeout',
      'clearTimeout',
    ],
  });
});

afterEach(() => {
  jest.useRealTimers();
});
