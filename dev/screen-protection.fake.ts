import type { ScreenProtection } from '@/services/app-services';

export type FakeScreenProtection = ScreenProtection & { isEnabled: boolean };

export function createFakeScreenProtection(): FakeScreenProtection {
  const screenProtection: FakeScreenProtection = {
    isEnabled: false,
    async setEnabled(isEnabled) {
      screenProtection.isEnabled = isEnabled;
    },
  };
  return screenProtection;
}
