import { existsSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { FunctionsContext } from '@phusa/backend/context';
import type { Gateway } from '@phusa/backend/gateway/types';
import { startMonitoredGateway } from '@phusa/backend/service/monitoredGateway';
import { getSessionState, MINUTE_MS } from '@phusa/core';
import type { StackOptions } from '../stack/runStack';
import { createMarketCommands, type MarketCommands } from './commands';
import { openListedMarkets } from './openListedMarkets';
import { startPriceWalk } from './priceWalk';
import { createSimulatedExchange } from './simulatedExchange';

export type Market = { commands: MarketCommands; stop: () => Promise<void> };

/** Starts the simulated exchange and the gateway on it. */
export async function startMarket(
  context: FunctionsContext,
  options: Pick<StackOptions, 'dataDirectory' | 'isPersistent' | 'isSelfDriven' | 'hasRealHours'>,
): Promise<Market> {
  const { db, clock } = context;
  const statePath = join(options.dataDirectory, 'exchange.json');
  const hasSavedState = options.isPersistent && existsSync(statePath);
  const exchange = createSimulatedExchange({
    clock,
    hours: options.hasRealHours ? getSessionState : undefined,
    savedState: hasSavedState ? JSON.parse(await readFile(statePath, 'utf8')) : undefined,
  });

  const { contracts, stopListening } = await openListedMarkets(db, exchange);

  const connectGateway = (): Promise<Gateway> =>
    startMonitoredGateway({
      context,
      exchange: exchange.createClient(),
      calendar: exchange.calendar,
      instanceId: 'dev',
      positionCheckIntervalMs: 5 * MINUTE_MS,
    });
  let gateway = connectGateway();
  const stopGateway = (): Promise<void> => gateway.then(running => running.stop());

  /** A restart during the drain leaves work to the next gateway, which is then drained too. */
  async function drainGateway(): Promise<void> {
    let drainedGateway;
    do {
      drainedGateway = gateway;
      await (await drainedGateway).drain();
    } while (drainedGateway !== gateway);
  }

  function restartGateway(): Promise<void> {
    gateway = stopGateway().then(connectGateway);
    return drainGateway();
  }

  await drainGateway();
  const stopPriceWalk = options.isSelfDriven ? startPriceWalk(exchange, contracts, clock) : null;

  return {
    commands: createMarketCommands(context, exchange, contracts, { drainGateway, restartGateway }),
    async stop() {
      stopPriceWalk?.();
      stopListening();
      await stopGateway();
      // The emulators too save only at exit, so after a crash both return to the same moment.
      if (options.isPersistent) {
        await writeFile(statePath, JSON.stringify(exchange.exportState()));
      }
    },
  };
}
