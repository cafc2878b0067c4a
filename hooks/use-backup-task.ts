import { useEffect, useRef, useState } from 'react';

import {
  TaskCancelledError,
  type TaskOptions,
  type TaskProgress,
} from '@/services/backup/task-progress';

export type BackupTask = {
  /** Null while no task is running. */
  progress: TaskProgress | null;
  /** Resolves to null when the task is cancelled. */
  runTask: <Result>(task: (options: TaskOptions) => Promise<Result>) => Promise<Result | null>;
  cancelTask: () => void;
};

/** Runs one long task at a time. Leaving the screen cancels it. */
export function useBackupTask(): BackupTask {
  const [progress, setProgress] = useState<TaskProgress | null>(null);
  const controllerRef = useRef<AbortController>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  return {
    progress,
    cancelTask: () => controllerRef.current?.abort(),
    runTask: (task) => {
      controllerRef.current = new AbortController();
      return task({ signal: controllerRef.current.signal, onProgress: setProgress })
        .catch((error: unknown) => {
          if (error instanceof TaskCancelledError) return null;
          throw error;
        })
        .finally(() => setProgress(null));
    },
  };
}
