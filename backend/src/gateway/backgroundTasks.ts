import type { Logger } from 'pino';

export type BackgroundTasks = {
  /** Counts `task` as under way until it settles. A failure is logged and counted. */
  track: (taskName: string, task: Promise<unknown>) => void;
  /** Resolves once no task is under way, including those that tasks start. */
  waitUntilIdle: () => Promise<void>;
  getFailureCount: () => number;
};

export function createBackgroundTasks(logger: Logger): BackgroundTasks {
  const runningTasks = new Set<Promise<unknown>>();
  let failureCount = 0;

  return {
    track(taskName, task) {
      const settledTask = task
        .catch(error => {
          failureCount += 1;
          logger.error({ err: error, taskName }, 'A gateway task failed');
        })
        .finally(() => runningTasks.delete(settledTask));
      runningTasks.add(settledTask);
    },
    async waitUntilIdle() {
      while (runningTasks.size > 0) {
        await Promise.all(runningTasks);
      }
    },
    getFailureCount: () => failureCount,
  };
}
