import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ExportOptions } from '@/components/backup/export-options';
import { ExportResult } from '@/components/backup/export-result';
import { TaskProgressPanel } from '@/components/backup/task-progress-panel';
import { QueryContent } from '@/components/layout/query-content';
import { Screen } from '@/components/layout/screen';
import { ScrollContent } from '@/components/layout/scroll-content';
import { Button } from '@/components/ui/button';
import { useBackupExport, type ExportChoices } from '@/hooks/use-backup-export';
import { useDataCounts } from '@/hooks/use-data-counts';

const DEFAULT_CHOICES: ExportChoices = {
  format: 'text',
  shouldIncludePhotos: true,
  csvList: 'measurements',
};

export function ExportScreen(): ReactNode {
  const { t } = useTranslation();
  const countsQuery = useDataCounts();
  const { progress, cancelTask, exportedFile, clearExportedFile, startExport } = useBackupExport();
  const [choices, setChoices] = useState(DEFAULT_CHOICES);

  function changeChoices(changes: Partial<ExportChoices>): void {
    if (progress) return;
    setChoices({ ...choices, ...changes });
    clearExportedFile();
  }

  const footer = progress ? (
    <TaskProgressPanel progress={progress} onCancel={cancelTask} />
  ) : (
    <>
      {exportedFile && <ExportResult {...exportedFile} />}
      <Button
        icon="tray-arrow-up"
        label={t(`backup.export.formats.${choices.format}.start`)}
        onPress={() => startExport(choices)}
      />
    </>
  );

  return (
    <Screen title={t('backup.export.title')} footer={footer}>
      <QueryContent query={countsQuery}>
        {(counts) => (
          <ScrollContent>
            <ExportOptions counts={counts} choices={choices} onChange={changeChoices} />
          </ScrollContent>
        )}
      </QueryContent>
    </Screen>
  );
}
