import * as LocalAuthentication from 'expo-local-authentication';
import { Platform } from 'react-native';

import type { AuthenticationResult } from '@/services/app-services';
import { createAuthenticator } from '@/services/device/authenticator';
import { silenceErrorLog } from '@/tests/support/error-log';

jest.mock('react-native', () => ({ Platform: { OS: 'ios' } }));
jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { NONE: 0, SECRET: 1 },
  authenticateAsync: jest.fn(),
  cancelAuthenticate: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));

const { SecurityLevel } = LocalAuthentication;
const { authenticateAsync, cancelAuthenticate, getEnrolledLevelAsync } =
  jest.mocked(LocalAuthentication);

beforeEach(() => {
  jest.resetAllMocks();
  getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.SECRET);
  authenticateAsync.mockResolvedValue({ success: true });
});

afterEach(() => jest.restoreAllMocks());

test('prompts with the passcode fallback on a phone without biometrics', async () => {
  expect(await createAuthenticator().authenticate('Unlock')).toBe('success');
  expect(authenticateAsync).toHaveBeenCalledWith({ promptMessage: 'Unlock' });
});

test('returns noPasscode without a prompt when the phone has no passcode', async () => {
  getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.NONE);

  expect(await createAuthenticator().authenticate('Unlock')).toBe('noPasscode');
  expect(authenticateAsync).not.toHaveBeenCalled();
});

test.each<[LocalAuthentication.LocalAuthenticationError, AuthenticationResult]>([
  ['user_cancel', 'cancelled'],
  ['app_cancel', 'cancelled'],
  ['system_cancel', 'cancelled'],
  ['lockout', 'lockout'],
  ['not_enrolled', 'failed'],
  ['authentication_failed', 'failed'],
  ['unknown', 'failed'],
])('maps the error %s to %s', async (error, expectedResult) => {
  authenticateAsync.mockResolvedValue({ success: false, error });

  expect(await createAuthenticator().authenticate('Unlock')).toBe(expectedResult);
});

test('logs a native rejection and returns failed', async () => {
  const warn = silenceErrorLog();
  authenticateAsync.mockRejectedValue(new Error('Missing activity'));

  expect(await createAuthenticator().authenticate('Unlock')).toBe('failed');
  expect(warn).toHaveBeenCalledTimes(1);
});

test.each(['android', 'ios'] as const)(
  'on %s, concurrent calls share one prompt',
  async (platform) => {
    jest.replaceProperty(Platform, 'OS', platform);
    const { authenticate } = createAuthenticator();

    const results = await Promise.all([authenticate('Unlock'), authenticate('Reveal')]);

    expect(results).toEqual(['success', 'success']);
    expect(authenticateAsync).toHaveBeenCalledTimes(1);
  },
);

test('prompts again after the previous prompt has settled', async () => {
  const { authenticate } = createAuthenticator();

  await authenticate('Unlock');
  await authenticate('Reveal');

  expect(authenticateAsync).toHaveBeenCalledTimes(2);
});

test('on Android, a retry replaces a prompt that never settled', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const getTime = jest.spyOn(Date, 'now').mockReturnValue(0);
  authenticateAsync.mockReturnValueOnce(new Promise(() => {}));
  const { authenticate } = createAuthenticator();
  void authenticate('Unlock');

  getTime.mockReturnValue(10_000);

  expect(await authenticate('Unlock')).toBe('success');
});

test.each<['android' | 'ios', number]>([
  ['android', 1],
  ['ios', 0],
])('on %s, resets the native prompt state %i times', async (platform, expectedCallCount) => {
  jest.replaceProperty(Platform, 'OS', platform);

  await createAuthenticator().authenticate('Unlock');

  expect(cancelAuthenticate).toHaveBeenCalledTimes(expectedCallCount);
});
