import { SECOND_MS } from '@phusa/core';
import { startGateway } from '../gateway/startGateway';
import type { Gateway, GatewayOptions } from '../gateway/types';
import { createPositionComparison } from '../reconciliation/positionComparison';
import { getGatewayStatusRef } from './documents';
import { repeatTask } from './repeatTask';

export type MonitoredGatewayOptions = GatewayOptions & {
  instanceId: string;
  positionCheckIntervalMs: number;
};

const STATUS_INTERVAL_MS = 2 * SECOND_MS;

/** Starts a gateway that also publishes its status and compares positions with the exchange. */
export async function startMonitoredGateway(options: MonitoredGatewayOptions): Promise<Gateway> {
  const { context, exchange, instanceId } = options;
  const { db, clock, logger } = context;
  const startedAt = clock.now();
  const gateway = await startGateway(options);
  const isConnected = (): boolean => gateway.getStatistics().isExchangeConnected;
  const comparePositions = createPositionComparison(context, exchange);

  async function writeStatus(isExchangeConnected: boolean): Promise<void> {
    const status = { instanceId, startedAt, isExchangeConnected, updatedAt: clock.now() };
    await getGatewayStatusRef(db).set(status);
  }

  const stopPublishing = repeatTask(logger, {
    name: 'publishStatus',
    intervalMs: STATUS_INTERVAL_MS,
    run: () => writeStatus(isConnected()),
  });
  const stopComparing = repeatTask(logger, {
    name: 'comparePositions',
    intervalMs: options.positionCheckIntervalMs,
    run: async () => isConnected() && comparePositions(),
  });

  return {
    ...gateway,
    async stop() {
      await gateway.stop();
      await Promise.all([stopPublishing(), stopComparing()]);
      await writeStatus(false);
    },
  };
}
