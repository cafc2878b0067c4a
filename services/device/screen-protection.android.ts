import { randomUUID } from 'expo-crypto';
import { allowScreenCaptureAsync, preventScreenCaptureAsync } from 'expo-screen-capture';

import type { ScreenProtection } from '@/services/app-services';

export function createScreenProtection(): ScreenProtection {
  let activeKey: string | null = null;

  // FLAG_SECURE is lost when Android recreates the activity, and the library skips a key that it
  // already holds. A new key on each call sets the flag again; it stays set while any key is held.
  async function setEnabled(isEnabled: boolean): Promise<void> {
    const previousKey = activeKey;
    activeKey = isEnabled ? randomUUID() : null;
    try {
      if (activeKey !== null) {
        await preventScreenCaptureAsync(activeKey);
      }
    } finally {
      if (previousKey !== null) {
        await allowScreenCaptureAsync(previousKey);
      }
    }
  }

  return { setEnabled };
}
