export interface Debouncer {
  /** Runs the task once the delay has passed with no further call. */
  scheduleTask(): void;
  cancelTask(): void;
}

export function createDebouncer(task: () => void, delayMs: number): Debouncer {
  let timer: ReturnType<typeof setTimeout> | undefined;
  return {
    scheduleTask() {
      clearTimeout(timer);
      timer = setTimeout(task, delayMs);
    },
    cancelTask: () => clearTimeout(timer),
  };
}
