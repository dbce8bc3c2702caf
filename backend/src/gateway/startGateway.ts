import { setMaxListeners } from 'node:events';
import { type AccountDraft, isAwaitingExchange, isClaimed, SECOND_MS } from '@phusa/core';
import { createSerialTask } from '../common/serialTask';
import { startMarketFeed } from '../market/startMarketFeed';
import { sendPendingSms } from '../notifications/sendPendingSms';
import { readRiskSettings } from '../store/settings';
import { startAccountWorkers } from './accounts/accountWorkers';
import { createBackgroundTasks } from './backgroundTasks';
import { closeExpiredContracts } from './closeExpiredContracts';
import { createExchangeLink } from './exchangeLink';
import { createExchangeListener } from './exchangeListener';
import { haltClosedContractsInUse } from './haltClosedContractsInUse';
import { createMarketSweep } from './marketSweep';
import { createOrderTriggers } from './triggers/orderTriggers';
import { startPriceAlerts } from './triggers/priceAlerts';
import type { Gateway, GatewayOptions } from './types';

const STORE_SWEEP_INTERVAL_MS = 5 * SECOND_MS;

/** A message unanswered for this long is followed by a status request. */
const ANSWER_TIMEOUT_MS = 3 * SECOND_MS;

/** Rebuilds the gateway's memory from the database, then connects to the exchange and starts acting. */
export async function startGateway(options: GatewayOptions): Promise<Gateway> {
  const { context, exchange, calendar } = options;
  const stopController = new AbortController();
  const { signal } = stopController;
  // Each report that is waiting for a retry listens to the signal.
  setMaxListeners(0, signal);
  let riskSettings = await readRiskSettings(context.db);
  let commitCount = 0;
  let bookedReportCount = 0;

  const tasks = createBackgroundTasks(context.logger);
  const link = createExchangeLink(context, exchange);
  const feed = await startMarketFeed(options);
  const triggers = createOrderTriggers(context.db, feed);
  const sweepMarket = createMarketSweep(context, feed);
  const smsTask = createSerialTask(() => sendPendingSms(context));
  const trailTask = createSerialTask(triggers.saveMovedTrails);
  const storeSweepTask = createSerialTask(sweepStore);

  const shared = { context, link, triggers, tasks, signal };
  const workers = await startAccountWorkers({
    ...shared,
    market: feed,
    calendar,
    getRiskSettings: () => riskSettings,
    onCommit: handleCommit,
  });
  const alerts = await startPriceAlerts(context, feed, tasks);
  exchange.connect(
    createExchangeListener({
      ...shared,
      feed,
      workers,
      alerts,
      onReportBooked: () => (bookedReportCount += 1),
    }),
  );
  const timers = [
    setInterval(runEverySecond, SECOND_MS),
    setInterval(runStoreSweep, STORE_SWEEP_INTERVAL_MS),
  ];
  runEverySecond();

  function handleCommit({ notices }: AccountDraft): void {
    commitCount += 1;
    if (notices.some(notice => notice.isSmsPending)) {
      tasks.track('sendSms', smsTask.run());
    }
  }

  function runEverySecond(): void {
    tasks.track('publishQuotes', feed.publish());
    tasks.track('saveTrails', trailTask.run());
    sweepMarket(workers.list(), riskSettings);
  }

  function runStoreSweep(): void {
    tasks.track('sweepStore', storeSweepTask.run());
    tasks.track('sendSms', smsTask.run());
    const sentBefore = context.clock.now() - ANSWER_TIMEOUT_MS;
    const awaitingOrders = workers.listOpenOrders().filter(isAwaitingExchange).filter(isClaimed);
    link.requestStatuses(
      awaitingOrders.filter(order => order.exchangeOrder.lastSentAt <= sentBefore),
    );
  }

  async function sweepStore(): Promise<void> {
    [riskSettings] = await Promise.all([
      readRiskSettings(context.db),
      workers.sweep(),
      alerts.sweep(),
    ]);
    await closeExpiredContracts(context, feed.contracts, workers.listAccounts());
    await haltClosedContractsInUse(context, feed.contracts, workers.listAccounts());
  }

  return {
    async drain() {
      let previousCommitCount = -1;
      while (commitCount !== previousCommitCount) {
        previousCommitCount = commitCount;
        for (const startTasks of [runStoreSweep, runEverySecond]) {
          if (!signal.aborted) {
            startTasks();
          }
          await tasks.waitUntilIdle();
        }
      }
    },

    getStatistics: () => ({
      isExchangeConnected: link.getConnection() !== null,
      openOrderCount: workers
        .listAccounts()
        .reduce((total, account) => total + account.openOrderCount, 0),
      sentRequestCount: link.getSentCount(),
      bookedReportCount,
      failedTaskCount: tasks.getFailureCount(),
    }),

    async stop() {
      stopController.abort(new Error('The gateway has stopped'));
      timers.forEach(clearInterval);
      // A claim that is being committed is still sent, which spares its order the recovery.
      await tasks.waitUntilIdle();
      link.setConnected(false);
      workers.stop();
      alerts.stop();
      await exchange.disconnect();
      tasks.track('saveTrails', trailTask.run());
      await Promise.all([tasks.waitUntilIdle(), feed.stop()]);
    },
  };
}
