import { existsSync } from 'node:fs';
import { mkdtemp, readFile, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { expect, onTestFinished, test, vi } from 'vitest';
import { DEFAULT_FIRST_PORT, getConsecutivePorts } from '../stack/addresses';
import { startEmulators } from '../stack/emulators';

/** Starts the stand-in for `firebase` and stops it at once. Returns the path of its exit.json. */
async function startAndStopEmulators() {
  const runDirectory = await mkdtemp(join(tmpdir(), 'phusa-test-'));
  onTestFinished(() => rm(runDirectory, { recursive: true }));
  await symlink(join(import.meta.dirname, 'firebaseStandIn.mjs'), join(runDirectory, 'firebase'));
  vi.stubEnv('PATH', `${runDirectory}${delimiter}${process.env.PATH}`);
  const emulators = await startEmulators({
    ports: getConsecutivePorts(DEFAULT_FIRST_PORT),
    functionsMode: 'serial',
    runDirectory,
    exportDirectory: join(runDirectory, 'export'),
  });
  vi.unstubAllEnvs();
  await emulators.stop();
  return join(runDirectory, 'exit.json');
}

test('a stop during start-up waits until the emulators can export their data', async () => {
  const exitPath = await startAndStopEmulators();

  expect(existsSync(exitPath)).toBe(true);
});

test('two stacks do not share the directory that holds the hub locator', async () => {
  const first = JSON.parse(await readFile(await startAndStopEmulators(), 'utf8'));
  const second = JSON.parse(await readFile(await startAndStopEmulators(), 'utf8'));

  expect(first.temporaryDirectory).not.toBe(second.temporaryDirectory);
});
