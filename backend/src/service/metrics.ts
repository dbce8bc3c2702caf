import { collectDefaultMetrics, Counter, Gauge, Registry } from 'prom-client';
import type { GatewayStatistics } from '../gateway/types';

/** `getStatistics` returns null while this process is not the active gateway. */
export function createMetrics(getStatistics: () => GatewayStatistics | null): Registry {
  const registry = new Registry();
  collectDefaultMetrics({ register: registry });

  function addMetric(
    Metric: typeof Counter | typeof Gauge,
    name: string,
    help: string,
    readValue: (statistics: GatewayStatistics) => number | boolean,
  ): void {
    const metric: Counter | Gauge = new Metric({
      name: `phusa_gateway_${name}`,
      help,
      registers: [registry],
      collect() {
        const statistics = getStatistics();
        metric.reset();
        metric.inc(statistics ? Number(readValue(statistics)) : 0);
      },
    });
  }

  addMetric(Gauge, 'active', 'Whether this process is the active gateway', () => true);
  addMetric(
    Gauge,
    'exchange_connected',
    'Whether orders can be sent',
    values => values.isExchangeConnected,
  );
  addMetric(Gauge, 'open_orders', 'Open orders', values => values.openOrderCount);
  addMetric(Counter, 'sent_requests_total', 'Requests sent', values => values.sentRequestCount);
  addMetric(Counter, 'booked_reports_total', 'Reports booked', values => values.bookedReportCount);
  addMetric(Counter, 'failed_tasks_total', 'Tasks that threw', values => values.failedTaskCount);
  return registry;
}
