import type { Gateway } from '../gateway/types';
import { acquireLease } from './lease';
import { type MonitoredGatewayOptions, startMonitoredGateway } from './monitoredGateway';
import { type MonitoringAddress, startMonitoringServer } from './monitoringServer';

export type GatewayServiceOptions = MonitoredGatewayOptions & {
  leaseDurationMs: number;
  monitoringAddress: MonitoringAddress;
};

const SHUTDOWN_TIMEOUT_MS = 20_000;

/**
 * Runs the gateway as this process, under the lease, until SIGTERM or SIGINT.
 * Any failure exits at once, since the next start recovers from every point.
 */
export function runGatewayService(options: GatewayServiceOptions): void {
  const { context, instanceId } = options;
  const { logger } = context;
  let gateway: Gateway | null = null;

  function exitWithFailure(error: unknown): never {
    logger.fatal({ err: error }, 'Gateway failed');
    process.exit(1);
  }

  const stopRequest = new Promise<null>(resolve => {
    for (const signal of ['SIGTERM', 'SIGINT']) {
      process.on(signal, () => {
        logger.info({ signal }, 'Gateway stopping');
        setTimeout(exitWithFailure, SHUTDOWN_TIMEOUT_MS, new Error('Shutdown timed out'));
        resolve(null);
      });
    }
  });

  async function serveUntilStopped(): Promise<void> {
    await startMonitoringServer(options.monitoringAddress, () => gateway?.getStatistics() ?? null);
    logger.info('Waiting for the lease');
    const lease = acquireLease(context, {
      holderId: instanceId,
      durationMs: options.leaseDurationMs,
      onLost: () => exitWithFailure(new Error('The lease expired')),
    });
    const releaseLease = await Promise.race([lease, stopRequest]);
    if (releaseLease) {
      gateway = await startMonitoredGateway(options);
      logger.info('Gateway started');
      await stopRequest;
      await gateway.stop();
      await releaseLease();
    }
    logger.info('Gateway stopped');
  }

  process.on('uncaughtException', exitWithFailure);
  serveUntilStopped().then(() => process.exit(0), exitWithFailure);
}
