import { skipToken, useQuery } from '@tanstack/react-query';

import { getAppData, type AppData } from '@/services/app-data';
import type { AppServices } from '@/services/app-services';
import { openDatabase } from '@/services/database/open-database';
import type { ServiceContext } from '@/services/service-context';

type StartupState = {
  context: ServiceContext | undefined;
  appData: AppData | undefined;
  error: Error | null;
  retry: () => void;
};

export function useStartup(services: AppServices): StartupState {
  const contextQuery = useQuery({
    queryKey: ['serviceContext'],
    queryFn: async (): Promise<ServiceContext> => ({
      ...services,
      db: await openDatabase(await services.openConnection()),
    }),
    // A write must not open the database again.
    staleTime: 'static',
    structuralSharing: false,
  });
  const context = contextQuery.data;
  const appDataQuery = useQuery({
    queryKey: ['appData'],
    queryFn: context ? () => getAppData(context) : skipToken,
    // Once the app is showing, a failed reread has no screen of its own to offer Retry on.
    retry: 1,
    retryDelay: 0,
  });

  const { error, refetch } = context ? appDataQuery : contextQuery;
  return { context, appData: appDataQuery.data, error, retry: () => void refetch() };
}
