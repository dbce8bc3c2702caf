export type Shutdown = {
  addCleanup: (cleanup: () => Promise<void>) => void;
  /** Aborted when the shutdown begins. */
  signal: AbortSignal;
  /** Runs the cleanups, newest first, then exits: with code 1 after printing `failure`, if given. */
  shutDown: (failure?: unknown) => Promise<never>;
};

/** Shuts down on a termination signal, or when the parent process closes the IPC channel. */
export function createShutdown(): Shutdown {
  const cleanups: Array<() => Promise<void>> = [];
  const abortController = new AbortController();
  let completion: Promise<never> | undefined;

  async function runCleanupsAndExit(failure: unknown): Promise<never> {
    abortController.abort();
    if (failure) {
      console.error(failure);
    }
    for (let cleanup = cleanups.pop(); cleanup; cleanup = cleanups.pop()) {
      await cleanup().catch(console.error);
    }
    process.exit(failure ? 1 : 0);
  }

  const shutDown: Shutdown['shutDown'] = failure => (completion ??= runCleanupsAndExit(failure));
  for (const event of ['SIGINT', 'SIGTERM', 'SIGHUP', 'disconnect']) {
    process.on(event, () => shutDown());
  }
  process.on('uncaughtException', shutDown);
  return {
    addCleanup: cleanup => cleanups.push(cleanup),
    signal: abortController.signal,
    shutDown,
  };
}
