import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import type { ReactNode } from 'react';

import { RootStack } from '@/app/root-stack';
import type { Theme } from '@/constants/theme';
import { SheetProvider } from '@/providers/sheet-provider';
import { useTheme } from '@/providers/theme-provider';
import { ToastProvider } from '@/providers/toast-provider';

export function Navigation(): ReactNode {
  const theme = useTheme();
  return (
    <ToastProvider>
      <NavigationContainer theme={toNavigationTheme(theme)} documentTitle={{ enabled: false }}>
        <SheetProvider>
          <RootStack />
        </SheetProvider>
      </NavigationContainer>
    </ToastProvider>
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
