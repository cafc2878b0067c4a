import { createContext, type PropsWithChildren, type ReactNode } from 'react';

import { useRequiredContext } from '@/providers/required-context';
import type { AppData } from '@/services/app-data';

const AppDataContext = createContext<AppData | null>(null);

type AppDataProviderProps = PropsWithChildren<{ appData: AppData }>;

export function AppDataProvider({ appData, children }: AppDataProviderProps): ReactNode {
  return <AppDataContext value={appData}>{children}</AppDataContext>;
}

export function useAppData(): AppData {
  return useRequiredContext(AppDataContext, 'AppDataProvider');
}
