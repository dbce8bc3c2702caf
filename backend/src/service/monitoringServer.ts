import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { GatewayStatistics } from '../gateway/types';
import { createMetrics } from './metrics';

export type MonitoringAddress = { host: string; port: number };

/** Serves `/health` and `/metrics`. `getStatistics` returns null while this process is not the active gateway. */
export async function startMonitoringServer(
  address: MonitoringAddress,
  getStatistics: () => GatewayStatistics | null,
): Promise<Server> {
  const metrics = createMetrics(getStatistics);
  const server = createServer(async (request, response) => {
    if (request.url === '/health') {
      const state = getHealthState(getStatistics());
      response
        .writeHead(state === 'healthy' ? 200 : 503, { 'content-type': 'application/json' })
        .end(JSON.stringify({ state }));
    } else if (request.url === '/metrics') {
      response.writeHead(200, { 'content-type': metrics.contentType }).end(await metrics.metrics());
    } else {
      response.writeHead(404).end();
    }
  });
  await once(server.listen(address), 'listening');
  return server;
}

function getHealthState(
  statistics: GatewayStatistics | null,
): 'standby' | 'disconnected' | 'healthy' {
  if (!statistics) {
    return 'standby';
  }
  return statistics.isExchangeConnected ? 'healthy' : 'disconnected';
}
