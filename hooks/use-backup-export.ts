import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { RecordList } from '@/constants/records';
import { useAction } from '@/hooks/use-action';
import { useBackupTask, type BackupTask } from '@/hooks/use-backup-task';
import { BackupError } from '@/lib/backup/backup-error';
import type { Serialization } from '@/lib/backup/backup-format';
import { useAuthorization } from '@/providers/authorization-provider';
import { useServices } from '@/providers/services-provider';
import { useToast } from '@/providers/toast-provider';
import { exportBackup, exportCsv, type ExportedFile } from '@/services/backup/export-data';
import type { TaskOptions } from '@/services/backup/task-progress';
import { logError } from '@/services/logging';

export type ExportFormat = Serialization | 'csv';

export type ExportChoices = {
  format: ExportFormat;
  shouldIncludePhotos: boolean;
  csvList: RecordList;
};

type BackupExport = Omit<BackupTask, 'runTask'> & {
  /** The file of the latest export, which was handed to the share sheet. */
  exportedFile: ExportedFile | null;
  clearExportedFile: () => void;
  startExport: (choices: ExportChoices) => void;
};

export function useBackupExport(): BackupExport {
  const { t } = useTranslation();
  const services = useServices();
  const showToast = useToast();
  const { authorize } = useAuthorization();
  const { runTask, ...task } = useBackupTask();
  const [exportedFile, setExportedFile] = useState<ExportedFile | null>(null);

  function writeFile(choices: ExportChoices, options: TaskOptions): Promise<ExportedFile> {
    const { format, shouldIncludePhotos, csvList } = choices;
    return format === 'csv'
      ? exportCsv(services, csvList, t, options)
      : exportBackup(services, { serialization: format, shouldIncludePhotos }, options);
  }

  function showLimitFailure(error: unknown): null {
    if (!(error instanceof BackupError)) throw error;
    showToast({ kind: 'error', text: t('backup.export.overLimit') });
    return null;
  }

  function showShareFailure(error: unknown): void {
    logError('shareFile', error);
    setExportedFile(null);
    showToast({ kind: 'error', text: t('backup.export.shareFailed') });
  }

  const startExport = useAction(async (choices: ExportChoices) => {
    if (!(await authorize())) return;
    setExportedFile(null);
    const file = await runTask((options) => writeFile(choices, options)).catch(showLimitFailure);
    if (file === null) return;
    setExportedFile(file);
    await services.shareSheet.shareFile(file.uri, file.mimeType).catch(showShareFailure);
  }, t('backup.export.failed'));

  return { ...task, exportedFile, clearExportedFile: () => setExportedFile(null), startExport };
}
