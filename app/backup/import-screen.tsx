import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { RouteProps } from '@/app/routes';
import { ImportActions } from '@/components/backup/import-actions';
import { ImportFailure } from '@/components/backup/import-failure';
import { ImportIntro } from '@/components/backup/import-intro';
import { ImportPreview } from '@/components/backup/import-preview';
import { ImportResult } from '@/components/backup/import-result';
import { TaskProgressPanel } from '@/components/backup/task-progress-panel';
import { QueryContent } from '@/components/layout/query-content';
import { Screen } from '@/components/layout/screen';
import { ScrollContent } from '@/components/layout/scroll-content';
import { Button } from '@/components/ui/button';
import { TextButton } from '@/components/ui/text-button';
import { useBackupImport } from '@/hooks/use-backup-import';
import { useDataCounts } from '@/hooks/use-data-counts';

export function ImportScreen({ navigation }: RouteProps<'Import'>): ReactNode {
  const { t } = useTranslation();
  const countsQuery = useDataCounts();
  const { state, progress, cancelTask, chooseFile, startImport } = useBackupImport();

  function renderFooter(): ReactNode {
    if (progress) return <TaskProgressPanel progress={progress} onCancel={cancelTask} />;
    switch (state.status) {
      case 'idle':
        return (
          <Button
            icon="folder-open-outline"
            label={t('backup.import.choose')}
            onPress={chooseFile}
          />
        );
      case 'rejected':
        return (
          <Button
            icon="folder-open-outline"
            label={t('backup.import.chooseAnother')}
            onPress={chooseFile}
          />
        );
      case 'inspected':
        return (
          countsQuery.data && (
            <ImportActions
              backup={state.backup}
              phoneCounts={countsQuery.data}
              onImport={startImport}
            />
          )
        );
      case 'restored':
        return (
          <Button
            label={t('common.done')}
            onPress={() => navigation.popTo('Tabs', { screen: 'Home' })}
          />
        );
    }
  }

  return (
    <Screen title={t('backup.import.title')} footer={renderFooter()}>
      <QueryContent query={countsQuery}>
        {(phoneCounts) => (
          <ScrollContent key={state.status}>
            {state.status === 'idle' && <ImportIntro />}
            {state.status === 'rejected' && <ImportFailure failure={state.failure} />}
            {state.status === 'inspected' && (
              <ImportPreview backup={state.backup} phoneCounts={phoneCounts} />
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
