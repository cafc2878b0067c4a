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

/** By this time the prompt covers the app, so no further call can come from a tap. */
const PROMPT_DISPLAY_TIMEOUT_MS = 2000;

type PendingPrompt = { result: Promise<AuthenticationResult>; startTime: number };

export function createAuthenticator(): Authenticator {
  let pendingPrompt: PendingPrompt | null = null;

  function authenticate(
    promptMessage: string,
    cancelLabel?: string,
  ): Promise<AuthenticationResult> {
    if (pendingPrompt && !isInterrupted(pendingPrompt)) return pendingPrompt.result;

    const result = showPrompt(promptMessage, cancelLabel)
      .catch(reportFailure)
      .finally(() => {
        if (pendingPrompt?.result === result) pendingPrompt = null;
      });
    pendingPrompt = { result, startTime: Date.now() };
    return result;
  }

  return { authenticate };
}

/** Android can dismiss a prompt without settling it. A later call is then the user's retry. */
function isInterrupted({ startTime }: PendingPrompt): boolean {
  return Platform.OS === 'android' && Date.now() - startTime > PROMPT_DISPLAY_TIMEOUT_MS;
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
