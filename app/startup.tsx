import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FailureScreen } from '@/components/layout/failure-screen';
import { useAppFonts } from '@/hooks/use-app-fonts';
import { useStartup } from '@/hooks/use-startup';
import { AppDataProvider } from '@/providers/app-data-provider';
import { FormatProvider } from '@/providers/format-provider';
import { ServicesProvider } from '@/providers/services-provider';
import type { AppServices } from '@/services/app-services';
import { NewerDatabaseError } from '@/services/errors';

type StartupProps = PropsWithChildren<{ services: AppServices }>;

/** Draws nothing, which leaves the splash screen up, until the fonts and the stored data are ready. */
export function Startup({ services, children }: StartupProps): ReactNode {
  const { t } = useTranslation();
  const areFontsSettled = useAppFonts();
  const { context, appData, error, retry } = useStartup(services);

  if (!areFontsSettled) return null;
  if (context && appData) {
    return (
      <ServicesProvider services={context}>
        <AppDataProvider appData={appData}>
          <FormatProvider>{children}</FormatProvider>
        </AppDataProvider>
      </ServicesProvider>
    );
  }
  if (!error) return null;
  return (
    <FailureScreen
      title={t('errors.databaseTitle')}
      message={t(error instanceof NewerDatabaseError ? 'errors.newerDatabase' : 'errors.database')}
      onRetry={retry}
    />
  );
}
