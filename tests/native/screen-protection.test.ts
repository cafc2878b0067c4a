import * as ScreenCapture from 'expo-screen-capture';

import { createScreenProtection as createAndroidProtection } from '@/services/device/screen-protection.android';
import { createScreenProtection as createIosProtection } from '@/services/device/screen-protection.ios';

jest.mock('expo-crypto', (): unknown => jest.requireActual('node:crypto'));
jest.mock('expo-screen-capture', () => ({
  allowScreenCaptureAsync: jest.fn(),
  preventScreenCaptureAsync: jest.fn(),
  enableAppSwitcherProtectionAsync: jest.fn(),
  disableAppSwitcherProtectionAsync: jest.fn(),
}));

const screenCapture = jest.mocked(ScreenCapture);

beforeEach(() => jest.resetAllMocks());

describe('iOS', () => {
  test('enables the full app switcher blur once for repeated calls', async () => {
    const { setEnabled } = createIosProtection();

    await Promise.all([setEnabled(true), setEnabled(true)]);

    expect(screenCapture.enableAppSwitcherProtectionAsync.mock.calls).toEqual([[1]]);
  });

  test('disables the blur', async () => {
    const { setEnabled } = createIosProtection();
    await setEnabled(true);

    await setEnabled(false);

    expect(screenCapture.disableAppSwitcherProtectionAsync).toHaveBeenCalledTimes(1);
  });

  test('can be enabled again after a rejection', async () => {
    const { setEnabled } = createIosProtection();
    screenCapture.enableAppSwitcherProtectionAsync.mockRejectedValueOnce(new Error('Unavailable'));
    await expect(setEnabled(true)).rejects.toThrow('Unavailable');

    await setEnabled(true);

    expect(screenCapture.enableAppSwitcherProtectionAsync).toHaveBeenCalledTimes(2);
  });
});

describe('Android', () => {
  test('sets FLAG_SECURE again under a new key, and releases only the previous key', async () => {
    const { setEnabled } = createAndroidProtection();

    await setEnabled(true);
    await setEnabled(true);

    const [firstCall, secondCall] = screenCapture.preventScreenCaptureAsync.mock.calls;
    expect(secondCall).not.toEqual(firstCall);
    expect(screenCapture.allowScreenCaptureAsync.mock.calls).toEqual([firstCall]);
  });

  test('releases every key when disabled', async () => {
    const { setEnabled } = createAndroidProtection();
    await setEnabled(true);
    await setEnabled(true);

    await setEnabled(false);

    expect(screenCapture.allowScreenCaptureAsync.mock.calls).toEqual(
      screenCapture.preventScreenCaptureAsync.mock.calls,
    );
  });
});
