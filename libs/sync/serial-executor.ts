/** Runs asynchronous tasks one at a time, in the order of the calls. */
export class SerialExecutor {
  private lastTask: Promise<unknown> = Promise.resolve();

  /** A task that rejects does not stop the later ones. */
  runTask(task: () => Promise<void>): Promise<void> {
    const result = this.lastTask.then(task);
    this.lastTask = result.catch(() => undefined);
    return result;
  }
}
