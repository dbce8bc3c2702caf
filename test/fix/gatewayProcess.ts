import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { getLocalUrl } from '../../dev/stack/addresses';
import { findFreePorts } from '../../dev/stack/ports';
import { ROOT_DIRECTORY } from '../../scripts/bundleNodeEntry';
import { bundleGateway } from '../../scripts/serverBundles';

const BUNDLE_DIRECTORY = join(ROOT_DIRECTORY, '.cache', 'gateway');

/** Bundles the production gateway as `npm run build` does. It finds its packages in the root node_modules. */
export async function buildGateway() {
  await bundleGateway(BUNDLE_DIRECTORY);
  await writeFile(join(BUNDLE_DIRECTORY, 'package.json'), JSON.stringify({ type: 'commonjs' }));
}

/** Starts the built gateway with `settings` as its whole environment. */
export async function spawnGateway(settings) {
  const { app: monitoringPort } = await findFreePorts();
  const child = spawn(process.execPath, [BUNDLE_DIRECTORY], {
    env: { METADATA_SERVER_DETECTION: 'none', MONITORING_PORT: monitoringPort, ...settings },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const logEntries = [];
  createInterface(child.stdout).on('line', line => logEntries.push(JSON.parse(line)));
  const exitCode = once(child, 'close').then(([code]) => code);
  const fetchPath = path => fetch(`${getLocalUrl(monitoringPort)}${path}`);

  return {
    logEntries,
    /** Resolves to null if a signal ended the process. */
    exitCode,
    isRunning: () => child.exitCode === null && child.signalCode === null,
    sendSignal: signal => child.kill(signal),
    fetchPath,
    readHealthState: () =>
      fetchPath('/health')
        .then(async response => (await response.json()).state)
        .catch(() => 'unreachable'),
    kill() {
      child.kill('SIGKILL');
      return exitCode;
    },
  };
}
