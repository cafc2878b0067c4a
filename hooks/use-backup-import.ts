import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAction } from '@/hooks/use-action';
import { useBackupTask, type BackupTask } from '@/hooks/use-backup-task';
import { useServiceMutation } from '@/hooks/use-service-mutation';
import { BackupError, type BackupFailure } from '@/lib/backup/backup-error';
import { useAuthorization } from '@/providers/authorization-provider';
import { useServices } from '@/providers/services-provider';
import { useToast } from '@/providers/toast-provider';
import type { InputFile } from '@/services/app-services';
import { inspectBackup, type InspectedBackup } from '@/services/backup/inspect-backup';
import { restoreBackup } from '@/services/backup/restore-backup';
import { logError } from '@/services/logging';

export type ImportState =
  | { status: 'idle' }
  | { status: 'rejected'; failure: BackupFailure }
  | { status: 'inspected' | 'restored'; backup: InspectedBackup };

type BackupImport = Omit<BackupTask, 'runTask'> & {
  state: ImportState;
  chooseFile: () => void;
  /** Restores backup once confirmImport resolves to true and the biometric check passes. */
  startImport: (backup: InspectedBackup, confirmImport: () => Promise<boolean>) => void;
};

export function useBackupImport(): BackupImport {
  const { t } = useTranslation();
  const { files } = useServices();
  const showToast = useToast();
  const { authorize } = useAuthorization();
  const { runTask, ...task } = useBackupTask();
  const restore = useServiceMutation(restoreBackup);
  const [state, setState] = useState<ImportState>({ status: 'idle' });

  // Photos are read from the picked file during the restore, so it stays open until then.
  useEffect(() => {
    if (state.status === 'inspected') return () => discardFile(state.backup.file);
  }, [state]);

  async function inspectFile(file: InputFile): Promise<ImportState> {
    const backup = await runTask((options) => inspectBackup(file, t, options));
    return backup ? { status: 'inspected', backup } : { status: 'idle' };
  }

  const chooseFile = useAction(async () => {
    const file = await files.pickFile();
    if (file === null) return;
    setState({ status: 'idle' });
    const nextState = await inspectFile(file).catch((error: unknown): ImportState => {
      if (error instanceof BackupError) return { status: 'rejected', failure: error.failure };
      discardFile(file);
      throw error;
    });
    if (nextState.status !== 'inspected') discardFile(file);
    setState(nextState);
  }, t('backup.import.openFailed'));

  const startImport = useAction(
    async (backup: InspectedBackup, confirmImport: () => Promise<boolean>) => {
      if (!(await confirmImport()) || !(await authorize())) return;
      const isRestored = await runTask((options) => restore(backup, options).then(() => true));
      if (isRestored) setState({ status: 'restored', backup });
      else showToast({ kind: 'info', text: t('backup.import.cancelled') });
    },
    t('backup.import.failed'),
  );

  return { ...task, state, chooseFile, startImport };
}

/** A copy that cannot be deleted now is deleted with the temporary files at the next launch. */
function discardFile(file: InputFile): void {
  try {
    file.discard();
  } catch (error) {
    logError('InputFile.discard', error);
  }
}
