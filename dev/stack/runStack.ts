import { mkdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { Router } from 'express';
import { createCommands } from '../commands/commands';
import { createCommandRouter } from '../commands/router';
import { startMarket } from '../market/startMarket';
import { createFeedRouter } from '../news/feedRouter';
import { seedDatabase } from '../seed/seedDatabase';
import { createSmsInbox, type SmsMessage } from '../sms/smsInbox';
import type { Ports } from './addresses';
import { createDevContext } from './devContext';
import { type FunctionsMode, startEmulators } from './emulators';
import { watchFunctionsBundle } from './functionsBundle';
import { assertPortsFree } from './ports';
import { assertPrerequisites } from './prerequisites';
import { startScheduler } from './scheduler';
import { createShutdown, type Shutdown } from './shutdown';
import { StartupError } from './StartupError';
import { startWebServer, type WebMode } from './webServer';

export type StackOptions = {
  ports: Ports;
  functionsMode: FunctionsMode;
  webMode: WebMode;
  dataDirectory: string;
  /** Whether the data in `dataDirectory` survives to the next start. */
  isPersistent: boolean;
  /** Whether prices move and scheduled jobs run by themselves. Tests drive both. */
  isSelfDriven: boolean;
  hasRealHours: boolean;
  onSms?: (message: SmsMessage) => void;
};

/** Starts the whole system, and stops it when this process is told to. Exits on a failed start. */
export async function runStack(options: StackOptions): Promise<void> {
  const shutdown = createShutdown();
  try {
    await startServices(options, shutdown);
  } catch (error) {
    await shutdown.shutDown(error instanceof StartupError ? error.message : error);
  }
}

async function startServices(
  options: StackOptions,
  { addCleanup, signal }: Shutdown,
): Promise<void> {
  const { ports, functionsMode, webMode, dataDirectory } = options;
  assertPrerequisites();
  await assertPortsFree(ports);

  const runDirectory = join(dataDirectory, 'run');
  await rm(runDirectory, { recursive: true, force: true });
  await mkdir(runDirectory, { recursive: true });
  addCleanup(await watchFunctionsBundle(runDirectory, ports));

  const exportDirectory = options.isPersistent ? join(dataDirectory, 'emulators') : null;
  const emulators = await startEmulators({ ports, functionsMode, runDirectory, exportDirectory });
  addCleanup(emulators.stop);

  const commandRouter = Router().use(createFeedRouter());
  async function startWebServers(): Promise<void> {
    for (const site of ['app', 'backoffice'] as const) {
      addCleanup(
        await startWebServer({ site, port: ports[site], webMode, runDirectory, commandRouter }),
      );
    }
  }
  await Promise.all([emulators.ready, startWebServers()]);
  signal.throwIfAborted();

  const context = createDevContext(ports);
  const seeding = seedDatabase(context, options);
  // A shutdown waits for the seed, or the export would keep test logins that are only partly written.
  addCleanup(async () => {
    await Promise.allSettled([seeding]);
  });
  await seeding;
  signal.throwIfAborted();

  const market = await startMarket(context, options);
  addCleanup(market.stop);
  const smsInbox = createSmsInbox(options.onSms);
  commandRouter.use(createCommandRouter(createCommands({ context, ports, market, smsInbox })));
  if (options.isSelfDriven) {
    addCleanup(startScheduler(context));
  }
}
