import { fork } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { getConsecutivePorts } from '../../dev/stack/addresses';
import { saveIndexUsage } from '../indexes/indexUsage';

/**
 * Starts a stack and sets PHUSA_TEST_PORT, unless that already names a running one.
 * Returns the function that stops what was started.
 */
export async function startTestStack({
  functions = 'serial',
  web = 'none',
  prices = 'still',
} = {}) {
  if (process.env.PHUSA_TEST_PORT) {
    return async () => {};
  }
  const entryPath = fileURLToPath(new URL('stackMain.ts', import.meta.url));
  const child = fork(
    entryPath,
    [`--functions=${functions}`, `--web=${web}`, `--prices=${prices}`],
    {
      execArgv: ['--import', 'tsx'],
      // Vitest sets NODE_ENV to "test", which would make Vite build React's development code.
      env: { ...process.env, NODE_ENV: undefined },
    },
  );
  const exit = once(child, 'exit');
  const failure = exit.then(([exitCode]) => {
    throw new Error(`The test stack exited with code ${exitCode} before it was ready`);
  });
  const [firstPort] = await Promise.race([once(child, 'message'), failure]);
  process.env.PHUSA_TEST_PORT = String(firstPort);

  return async () => {
    await saveIndexUsage(getConsecutivePorts(firstPort));
    delete process.env.PHUSA_TEST_PORT;
    child.kill('SIGTERM');
    await exit;
  };
}
