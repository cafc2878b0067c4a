import {
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
} from 'expo-screen-capture';

import type { ScreenProtection } from '@/services/app-services';

const MAX_BLUR_INTENSITY = 1;

export function createScreenProtection(): ScreenProtection {
  let isCurrentlyEnabled = false;

  async function setEnabled(isEnabled: boolean): Promise<void> {
    // Each native enable call registers another pair of observers.
    if (isEnabled === isCurrentlyEnabled) {
      return;
    }
    isCurrentlyEnabled = isEnabled;
    try {
      await (isEnabled
        ? enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
        : disableAppSwitcherProtectionAsync());
    } catch (error) {
      isCurrentlyEnabled = !isEnabled;
      throw error;
    }
  }

  return { setEnabled };
}
