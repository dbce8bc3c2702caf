import { setTimeout as delay } from 'node:timers/promises';
import type { Logger } from 'pino';

export type RepeatedTask = { name: string; intervalMs: number; run: () => Promise<unknown> };

/** Runs a task now and `intervalMs` after each run ends, logging failures. Returns a stop function. */
export function repeatTask(
  logger: Logger,
  { name, intervalMs, run }: RepeatedTask,
): () => Promise<void> {
  const stopping = new AbortController();

  async function repeatUntilStopped(): Promise<void> {
    while (!stopping.signal.aborted) {
      await run().catch(error => logger.error({ err: error, task: name }, 'Periodic task failed'));
      await Promise.allSettled([delay(intervalMs, null, { signal: stopping.signal })]);
    }
  }
  const completion = repeatUntilStopped();

  return () => {
    stopping.abort();
    return completion;
  };
}
