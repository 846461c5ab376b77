/** Runs tasks one at a time, in the order of submission. A task must not wait for a later one. */
export class SerialExecutor {
  #tail: Promise<unknown> = Promise.resolve();
  readonly #waitingTasks = new Map<string, Promise<void>>();

  run<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = this.#tail.then(task);
    this.#tail = Promise.allSettled([result]);
    return result;
  }

  /** Like `run`, but shares the result of a task with the same `key` that has not started yet. */
  runCoalesced(key: string, task: () => Promise<void>): Promise<void> {
    const result =
      this.#waitingTasks.get(key) ??
      this.run(() => {
        this.#waitingTasks.delete(key);
        return task();
      });
    this.#waitingTasks.set(key, result);
    return result;
  }
}
