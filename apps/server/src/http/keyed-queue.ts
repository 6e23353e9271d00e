/** Runs the tasks of one key one at a time, and those of different keys concurrently. */
export class KeyedQueue {
  readonly #lastTaskByKey = new Map<string, Promise<unknown>>();

  async runTask<Result>(key: string, task: () => Promise<Result>): Promise<Result> {
    const previousTask = this.#lastTaskByKey.get(key) ?? Promise.resolve();
    const queuedTask = previousTask.then(task, task);
    this.#lastTaskByKey.set(key, queuedTask);
    try {
      return await queuedTask;
    } finally {
      if (this.#lastTaskByKey.get(key) === queuedTask) this.#lastTaskByKey.delete(key);
    }
  }
}
