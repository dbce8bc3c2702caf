import type { FunctionsContext } from '@phusa/backend/context';
import { scheduledJobs } from '@phusa/backend/functions/registry';
import { MINUTE_MS } from '@phusa/core';

const JOB_INTERVAL_MS = 5 * MINUTE_MS;

/** Runs every scheduled job now and on a timer, since the emulator runs none. Returns a stop function. */
export function startScheduler(context: FunctionsContext): () => Promise<void> {
  async function runJobs(): Promise<void> {
    for (const [job, { run }] of Object.entries(scheduledJobs)) {
      await run(context).catch(error =>
        context.logger.error({ err: error, job }, 'Scheduled job failed'),
      );
    }
  }
  let currentRun = runJobs();
  const timer = setInterval(() => (currentRun = runJobs()), JOB_INTERVAL_MS);
  return () => {
    clearInterval(timer);
    return currentRun;
  };
}
