import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';

import { useTheme } from '@/providers/theme-provider';
import { logError } from '@/services/logging';

/** Colours the native root view, which shows behind the mask and during screen transitions. */
export function useRootBackground(): void {
  const { background } = useTheme().colors;
  useEffect(() => {
    setBackgroundColorAsync(background).catch((error: unknown) => {
      logError('setBackgroundColorAsync', error);
    });
  }, [background]);
}
