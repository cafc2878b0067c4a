import { QueryClientProvider } from '@tanstack/react-query';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { Navigation } from '@/app/navigation';
import { Startup } from '@/app/startup';
import { ErrorBoundary } from '@/components/layout/error-boundary';
import { createQueryClient } from '@/hooks/query-client';
import { LanguageProvider } from '@/providers/language-provider';
import { ThemeProvider } from '@/providers/theme-provider';
import type { AppServices } from '@/services/app-services';

void SplashScreen.preventAutoHideAsync();

export function App({ services }: { services: AppServices }): ReactNode {
  const [queryClient] = useState(createQueryClient);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ThemeProvider>
            <LanguageProvider>
              <QueryClientProvider client={queryClient}>
                <StatusBar style="auto" />
                <ErrorBoundary>
                  <Startup services={services}>
                    <Navigation />
                  </Startup>
                </ErrorBoundary>
              </QueryClientProvider>
            </LanguageProvider>
          </ThemeProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
