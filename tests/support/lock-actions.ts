import { act, screen } from '@testing-library/react-native';

import type { AuthenticationBehaviour } from '@/dev/authenticator.fake';
import { updateSettings } from '@/services/settings';
import { mountApp, spendTimeInBackground } from '@/tests/support/render-app';
import { createTestContext, type TestContext } from '@/tests/support/test-context';

export const LOCK_TITLE = 'Fitfolio is locked';

export async function createLockEnabledContext() {
  const context = await createTestContext();
  await updateSettings(context.keyValueStore, { lockEnabled: true });
  return context;
}

export async function launchLocked(context: TestContext, result: AuthenticationBehaviour) {
  context.authenticator.setResult(result);
  mountApp(context);
  await screen.findByText(LOCK_TITLE);
}

export function setPromptResult(context: TestContext, result: AuthenticationBehaviour) {
  return act(async () => context.authenticator.setResult(result));
}

/** Leaves the app locked, with its prompt open. */
export async function lockApp(context: TestContext) {
  context.authenticator.setResult('pending');
  await spendTimeInBackground(40_000);
}
