import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import type { ReactNode } from 'react';

import { RootStack } from '@/app/root-stack';
import { PrivacyGate } from '@/components/privacy/privacy-gate';
import { WidgetSync } from '@/components/settings/widget-sync';
import type { Theme } from '@/constants/theme';
import { useRootBackground } from '@/hooks/use-root-background';
import { LockProvider } from '@/providers/lock-provider';
import { SheetProvider } from '@/providers/sheet-provider';
import { useTheme } from '@/providers/theme-provider';
import { ToastHost, ToastProvider } from '@/providers/toast-provider';

/** Every mount starts locked when the lock is enabled, a Retry after a crash included. */
export function Navigation(): ReactNode {
  const theme = useTheme();
  useRootBackground();

  return (
    <LockProvider>
      <ToastProvider>
        <WidgetSync />
        <PrivacyGate>
          <NavigationContainer theme={toNavigationTheme(theme)} documentTitle={{ enabled: false }}>
            <SheetProvider>
              <RootStack />
            </SheetProvider>
          </NavigationContainer>
          <ToastHost />
        </PrivacyGate>
      </ToastProvider>
    </LockProvider>
  );
}

function toNavigationTheme({ isDark, colors }: Theme): NavigationTheme {
  const base = isDark ? DarkTheme : DefaultTheme;
  const { accent, background, surface, text, border } = colors;
  return {
    ...base,
    colors: { ...base.colors, primary: accent, card: surface, background, text, border },
  };
}
