import type { AuthenticationResult, Authenticator } from '@/services/app-services';

export const AUTHENTICATION_BEHAVIOURS = [
  'success',
  'cancelled',
  'lockout',
  'noPasscode',
  'failed',
  'pending',
] as const satisfies (AuthenticationResult | 'pending')[];

export type AuthenticationBehaviour = (typeof AUTHENTICATION_BEHAVIOURS)[number];

export type FakeAuthenticator = Authenticator & {
  /** The message of each prompt that was shown. */
  prompts: string[];
  getResult: () => AuthenticationBehaviour;
  /** `pending` keeps a prompt open until another result is set, which then resolves it. */
  setResult: (result: AuthenticationBehaviour) => void;
};

export function createFakeAuthenticator(): FakeAuthenticator {
  let result: AuthenticationBehaviour = 'success';
  const prompts: string[] = [];
  const pendingResolvers: ((result: AuthenticationResult) => void)[] = [];
  return {
    prompts,
    getResult: () => result,
    setResult(nextResult) {
      result = nextResult;
      if (nextResult === 'pending') return;
      for (const resolve of pendingResolvers.splice(0)) resolve(nextResult);
    },
    async authenticate(promptMessage) {
      const isPromptOpen = pendingResolvers.length > 0;
      if (!isPromptOpen) prompts.push(promptMessage);
      if (result !== 'pending') return result;
      return new Promise((resolve) => pendingResolvers.push(resolve));
    },
  };
}
