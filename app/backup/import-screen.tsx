import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { RouteProps } from '@/app/routes';
import { ImportFailure } from '@/components/backup/import-failure';
import { ImportFooter } from '@/components/backup/import-footer';
import { ImportIntro } from '@/components/backup/import-intro';
import { ImportPreview } from '@/components/backup/import-preview';
import { ImportResult } from '@/components/backup/import-result';
import { QueryContent } from '@/components/layout/query-content';
import { Screen } from '@/components/layout/screen';
import { ScrollContent } from '@/components/layout/scroll-content';
import { TextButton } from '@/components/ui/text-button';
import { useBackupImport } from '@/hooks/use-backup-import';
import { useDataCounts } from '@/hooks/use-data-counts';

export function ImportScreen({ route }: RouteProps<'Import'>): ReactNode {
  const { t } = useTranslation();
  const countsQuery = useDataCounts();
  const backupImport = useBackupImport();
  const { state, progress, chooseFile } = backupImport;
  const shouldChooseFile = route.params?.shouldChooseFile;

  const chooseInitialFile = useEffectEvent(chooseFile);
  useEffect(() => {
    if (shouldChooseFile) chooseInitialFile();
  }, [shouldChooseFile]);

  return (
    <Screen
      title={t('backup.import.title')}
      footer={<ImportFooter backupImport={backupImport} storedCounts={countsQuery.data} />}
    >
      <QueryContent query={countsQuery}>
        {(storedCounts) => (
          <ScrollContent key={state.status}>
            {state.status === 'idle' && <ImportIntro />}
            {state.status === 'rejected' && <ImportFailure failure={state.failure} />}
            {state.status === 'inspected' && (
              <ImportPreview backup={state.backup} storedCounts={storedCounts} />
            )}
            {state.status === 'inspected' && !progress && (
              <TextButton label={t('backup.import.chooseAnother')} onPress={chooseFile} />
            )}
            {state.status === 'restored' && <ImportResult backup={state.backup} />}
          </ScrollContent>
        )}
      </QueryContent>
    </Screen>
  );
}
