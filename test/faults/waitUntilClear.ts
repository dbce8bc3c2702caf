import pRetry from 'p-retry';

const TIMEOUT_MS = 90_000;
const MAX_LISTED_PROBLEMS = 20;

/** Polls `listProblems` until it returns none. After the timeout it throws with those that remain. */
export function waitUntilClear(title, listProblems) {
  return pRetry(
    async () => {
      const problems = await listProblems();
      if (problems.length > 0) {
        const lines = [`${title} (${problems.length})`, ...problems.slice(0, MAX_LISTED_PROBLEMS)];
        throw new Error(lines.join('\n  '));
      }
    },
    { retries: Infinity, minTimeout: 100, maxTimeout: 500, maxRetryTime: TIMEOUT_MS },
  );
}
