export type SerialTask = {
  /** Resolves once a run that started after this call has finished. */
  run: () => Promise<void>;
  waitUntilIdle: () => Promise<void>;
};

/** Runs `task` one call at a time. The calls made during a run share the next one. */
export function createSerialTask(task: () => Promise<void>): SerialTask {
  let lastRun: Promise<unknown> = Promise.resolve();
  let queuedRun: Promise<void> | null = null;

  return {
    run() {
      if (!queuedRun) {
        queuedRun = lastRun.then(() => {
          queuedRun = null;
          return task();
        });
        lastRun = Promise.allSettled([queuedRun]);
      }
      return queuedRun;
    },

    async waitUntilIdle() {
      await lastRun;
    },
  };
}
