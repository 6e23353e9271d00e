import type { Progress } from '@setlist/song-formats';

/** How long steps run before the event loop gets a turn to handle touches and render. */
const TIME_SLICE_MS = 20;

export interface TaskOptions<TaskProgress = Progress> {
  signal: AbortSignal;
  onProgress: (progress: TaskProgress) => void;
}

/** Runs `steps` to their end in time slices, and resolves with their return value. Rejects once `signal` aborts. */
export async function runSteps<Result>(
  steps: Iterator<Progress, Result>,
  { signal, onProgress }: TaskOptions,
): Promise<Result> {
  signal.throwIfAborted();
  let sliceStartTime = performance.now();
  let step = steps.next();
  while (!step.done) {
    if (performance.now() - sliceStartTime >= TIME_SLICE_MS) {
      onProgress(step.value);
      await new Promise((resolve) => setTimeout(resolve, 0));
      signal.throwIfAborted();
      sliceStartTime = performance.now();
    }
    step = steps.next();
  }
  return step.value;
}
