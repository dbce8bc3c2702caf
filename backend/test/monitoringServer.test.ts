import { expect, onTestFinished, test } from 'vitest';
import { startMonitoringServer } from '../src/service/monitoringServer';

const STATISTICS = {
  isExchangeConnected: true,
  openOrderCount: 3,
  sentRequestCount: 5,
  bookedReportCount: 8,
  failedTaskCount: 0,
};

async function startServer(statistics) {
  const server = await startMonitoringServer({ host: '127.0.0.1', port: 0 }, () => statistics);
  onTestFinished(() => server.close().closeAllConnections());
  return path => fetch(`http://127.0.0.1:${server.address().port}${path}`);
}

test.each([
  { statistics: STATISTICS, status: 200, state: 'healthy' },
  { statistics: { ...STATISTICS, isExchangeConnected: false }, status: 503, state: 'disconnected' },
  { statistics: null, status: 503, state: 'standby' },
])('/health answers $status when $state', async ({ statistics, status, state }) => {
  const fetchPath = await startServer(statistics);

  const response = await fetchPath('/health');

  expect([response.status, await response.json()]).toEqual([status, { state }]);
});

test('/metrics gives the same values on a repeated scrape', async () => {
  const fetchPath = await startServer(STATISTICS);
  await fetchPath('/metrics');

  const text = await (await fetchPath('/metrics')).text();

  expect(text.split('\n').filter(line => line.startsWith('phusa_'))).toEqual([
    'phusa_gateway_active 1',
    'phusa_gateway_exchange_connected 1',
    'phusa_gateway_open_orders 3',
    'phusa_gateway_sent_requests_total 5',
    'phusa_gateway_booked_reports_total 8',
    'phusa_gateway_failed_tasks_total 0',
  ]);
});
