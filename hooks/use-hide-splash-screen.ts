import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';

/** The splash screen stays until the first screen has something to show. */
export function useHideSplashScreen(isReady = true): void {
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);
}
