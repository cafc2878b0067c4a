import { createContext, useMemo, type PropsWithChildren, type ReactNode } from 'react';

import { useRequiredContext } from '@/providers/required-context';
import type { AppData, Subscription } from '@/services/app-data';

const AppDataContext = createContext<Omit<AppData, 'subscription'> | null>(null);
const SubscriptionContext = createContext<Subscription | null>(null);

type AppDataProviderProps = PropsWithChildren<{ appData: AppData }>;

/** The subscription has its own context, because each saved record changes its recordCounts. */
export function AppDataProvider({ appData, children }: AppDataProviderProps): ReactNode {
  const { settings, profiles, scenarios, subscription } = appData;
  const value = useMemo(() => ({ settings, profiles, scenarios }), [settings, profiles, scenarios]);
  return (
    <AppDataContext value={value}>
      <SubscriptionContext value={subscription}>{children}</SubscriptionContext>
    </AppDataContext>
  );
}

export function useAppData(): Omit<AppData, 'subscription'> {
  return useRequiredContext(AppDataContext, 'AppDataProvider');
}

export function useSubscription(): Subscription {
  return useRequiredContext(SubscriptionContext, 'AppDataProvider');
}
