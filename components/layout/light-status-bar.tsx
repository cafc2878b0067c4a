import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';

/** White status-bar content, while the screen with a hero or a photo behind it has focus. */
export function LightStatusBar(): ReactNode {
  return useIsFocused() && <StatusBar style="light" />;
}
