/** The work that no request awaits, and that a shutdown must. */
export class PendingTasks {
  readonly #tasks = new Set<Promise<void>>();

  /** `task` handles its own errors. */
  addTask(task: Promise<void>): void {
    this.#tasks.add(task);
    void task.finally(() => this.#tasks.delete(task));
  }

  async waitUntilSettled(): Promise<void> {
    await Promise.allSettled(this.#tasks);
  }
}
