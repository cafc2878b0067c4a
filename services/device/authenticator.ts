import {
  authenticateAsync,
  cancelAuthenticate,
  getEnrolledLevelAsync,
  SecurityLevel,
  type LocalAuthenticationError,
} from 'expo-local-authentication';
import { Platform } from 'react-native';

import type { AuthenticationResult, Authenticator } from '@/services/app-services';
import { logError } from '@/services/logging';

export function createAuthenticator(): Authenticator {
  let pendingResult: Promise<AuthenticationResult> | null = null;

  function authenticate(
    promptMessage: string,
    cancelLabel?: string,
  ): Promise<AuthenticationResult> {
    pendingResult ??= showPrompt(promptMessage, cancelLabel)
      .catch(reportFailure)
      .finally(() => {
        pendingResult = null;
      });
    return pendingResult;
  }

  return { authenticate };
}

async function showPrompt(
  promptMessage: string,
  cancelLabel?: string,
): Promise<AuthenticationResult> {
  // 'noPasscode' unlocks the app, so only the security level decides it: Android also reports
  // the error 'not_enrolled' for a phone that has a passcode and no biometrics.
  if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) {
    return 'noPasscode';
  }
  if (Platform.OS === 'android') {
    // An interrupted prompt can leave a native flag set, which cancels every later prompt.
    await cancelAuthenticate();
  }
  const result = await authenticateAsync({ promptMessage, cancelLabel });
  return result.success ? 'success' : mapError(result.error);
}

function mapError(error: LocalAuthenticationError): AuthenticationResult {
  if (error === 'user_cancel' || error === 'app_cancel' || error === 'system_cancel') {
    return 'cancelled';
  }
  return error === 'lockout' ? 'lockout' : 'failed';
}

function reportFailure(error: unknown): AuthenticationResult {
  logError('authenticate', error);
  return 'failed';
}
