import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ImportActions } from '@/components/backup/import-actions';
import { TaskProgressPanel } from '@/components/backup/task-progress-panel';
import { Button } from '@/components/ui/button';
import type { useBackupImport } from '@/hooks/use-backup-import';
import type { DataCounts } from '@/lib/backup/backup-counts';

type ImportFooterProps = {
  backupImport: ReturnType<typeof useBackupImport>;
  storedCounts: DataCounts | undefined;
};

export function ImportFooter({ backupImport, storedCounts }: ImportFooterProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { state, progress, cancelTask, chooseFile, startImport } = backupImport;

  if (progress) return <TaskProgressPanel progress={progress} onCancel={cancelTask} />;
  switch (state.status) {
    case 'idle':
    case 'rejected':
      return (
        <Button
          icon="folder-open-outline"
          label={t(
            state.status === 'idle' ? 'backup.import.choose' : 'backup.import.chooseAnother',
          )}
          onPress={chooseFile}
        />
      );
    case 'inspected':
      return (
        storedCounts && (
          <ImportActions backup={state.backup} storedCounts={storedCounts} onImport={startImport} />
        )
      );
    case 'restored':
      return (
        <Button
          label={t('common.done')}
          onPress={() => navigation.navigate('Tabs', { screen: 'Home' }, { pop: true })}
        />
      );
  }
}
