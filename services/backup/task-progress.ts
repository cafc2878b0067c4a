/** The longest time that a task keeps the JavaScript thread between two of its steps. */
const TIME_SLICE_MS = 50;

export type TaskStage =
  | 'preparing'
  | 'writingPhotos'
  | 'reading'
  | 'checkingPhotos'
  | 'restoringPhotos'
  | 'restoringRecords';

export type TaskProgress = { stage: TaskStage; completedCount: number; totalCount: number };

export type TaskOptions = { signal?: AbortSignal; onProgress?: (progress: TaskProgress) => void };

/** Await it between steps. It rejects with TaskCancelledError once the task's signal is aborted. */
export type ReportProgress = (
  stage: TaskStage,
  completedCount: number,
  totalCount: number,
) => Promise<void>;

export class TaskCancelledError extends Error {
  constructor(stage: TaskStage) {
    super(`Task cancelled: stage=${stage}`);
    this.name = 'TaskCancelledError';
  }
}

export function createProgressReporter({ signal, onProgress }: TaskOptions): ReportProgress {
  let lastYieldTime = -Infinity;
  return async (stage, completedCount, totalCount) => {
    onProgress?.({ stage, completedCount, totalCount });
    // A timer lets React render and handle a tap. It costs a frame, so not every step waits for one.
    if (performance.now() - lastYieldTime >= TIME_SLICE_MS) {
      await new Promise((resolve) => setTimeout(resolve, 0));
      lastYieldTime = performance.now();
    }
    if (signal?.aborted) throw new TaskCancelledError(stage);
  };
}
