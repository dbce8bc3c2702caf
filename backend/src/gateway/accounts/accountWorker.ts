import { randomBytes } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';
import {
  type AccountDraft,
  collectChanges,
  createDraft,
  EXCHANGE_ORDER_ID_LENGTH,
  type ExchangeReport,
  getListedContract,
  isAwaitingExchange,
  isGoingToMarket,
  isWatchingTrades,
  type MarketSnapshot,
  reviewAccount,
  type RiskSettings,
  type TriggerHit,
} from '@phusa/core';
import { commitAccount, type StoredAccount } from '../../accounts/storedAccount';
import { createSerialTask } from '../../common/serialTask';
import type { BackendContext } from '../../context';
import type { TradingCalendar } from '../../market/types';
import { writeOrderChanges } from '../../orders/orderStore';
import { getAccounts } from '../../store/collections';
import { retryOnConflict } from '../../store/retryOnConflict';
import type { BackgroundTasks } from '../backgroundTasks';
import type { Connection, ExchangeLink } from '../exchangeLink';
import type { OrderTriggers } from '../triggers/orderTriggers';
import { type CachedAccount, createCachedAccount } from './cachedAccount';

export type WorkerDependencies = {
  context: BackendContext;
  market: MarketSnapshot;
  calendar: TradingCalendar;
  link: ExchangeLink;
  triggers: OrderTriggers;
  tasks: BackgroundTasks;
  /** Aborted when the gateway stops. No review starts after that. */
  signal: AbortSignal;
  getRiskSettings: () => RiskSettings;
  onCommit: (draft: AccountDraft) => void;
};

/** Reviews one account, one review at a time. Whatever arrives meanwhile shares the next commit. */
export type AccountWorker = {
  cache: CachedAccount;
  requestReview: () => void;
  requestRiskCheck: () => void;
  addTriggerHit: (hit: TriggerHit) => void;
  /** Resolves once `report` is applied and committed: to false if it is a fill that matched no claim. */
  applyReport: (report: ExchangeReport) => Promise<boolean>;
  /** True if the latest review failed. Its input is kept for the next one. */
  hasFailed: () => boolean;
};

export function createAccountWorker(
  dependencies: WorkerDependencies,
  userId: string,
): AccountWorker {
  const { context, market, calendar, link, triggers, tasks, signal } = dependencies;
  const { db, clock } = context;
  const cache = createCachedAccount(db, userId, triggers.syncOrder);
  const reports = new Set<ExchangeReport>();
  const matchedReports = new WeakSet<ExchangeReport>();
  const hits = new Set<TriggerHit>();
  let isRiskCheckDue = false;
  let hasFailed = false;

  const reviewTask = createSerialTask(async () => {
    // Reports and trades that arrived together are decided together.
    await setImmediate();
    if (!signal.aborted) {
      await retryOnConflict(attemptReview);
    }
  });

  function requestReview(): void {
    tasks.track('reviewAccount', reviewTask.run());
  }

  async function attemptReview(): Promise<void> {
    try {
      const stored = await cache.refresh();
      if (stored) {
        await decideAndCommit(stored);
      } else {
        reports.clear();
      }
      hasFailed = false;
    } catch (error) {
      hasFailed = true;
      cache.invalidate();
      throw error;
    }
  }

  async function decideAndCommit(stored: StoredAccount): Promise<void> {
    const input = { reports: [...reports], hits: [...hits], isRiskCheckDue };
    const connection = link.getConnection();
    const draft = createDraft(
      stored.account,
      cache.listOpenOrders().map(triggers.getLiveOrder),
      market,
      clock.now(),
    );
    const unmatchedFills = new Set<ExchangeReport>(
      reviewAccount(draft, input, {
        riskSettings: dependencies.getRiskSettings(),
        connectedSince: connection?.since ?? null,
        getTradingDay: (symbol, time) =>
          calendar(getListedContract(market, symbol), time).tradingDay,
        createExchangeOrderId: () => randomBytes(EXCHANGE_ORDER_ID_LENGTH / 2).toString('hex'),
      }),
    );
    await commitDraft(stored, draft, connection);

    for (const report of input.reports) {
      reports.delete(report);
      if (!unmatchedFills.has(report)) {
        matchedReports.add(report);
      }
    }
    input.hits.forEach(hit => hits.delete(hit));
    isRiskCheckDue &&= !input.isRiskCheckDue;
  }

  async function commitDraft(
    stored: StoredAccount,
    draft: AccountDraft,
    connection: Connection | null,
  ): Promise<void> {
    const isWaiting = [...draft.orders.values()].some(
      order => isAwaitingExchange(order) || isGoingToMarket(order),
    );
    const pendingWork = isWaiting ? 'Exchange' : null;
    if (draft.account !== stored.account) {
      draft.account = { ...draft.account, pendingWork };
      const changes = collectChanges(draft);
      const batch = db.batch();
      writeOrderChanges(db, batch, changes);
      // Nothing may come between caching a claim and sending it, or a status request could overtake it.
      cache.update({
        stored: await commitAccount(db, batch, stored, changes),
        orders: changes.orders,
      });
      link.sendClaimedMessages(changes, connection);
      dependencies.onCommit(draft);
      if (changes.orders.some(isWatchingTrades)) {
        // A trade during the commit found these orders missing from the trigger index.
        requestReview();
      }
    } else if (pendingWork !== stored.account.pendingWork) {
      const accountRef = getAccounts(db).doc(userId);
      const { writeTime } = await accountRef.update(
        { pendingWork },
        { lastUpdateTime: stored.updateTime },
      );
      cache.observe({ account: { ...stored.account, pendingWork }, updateTime: writeTime });
    }
  }

  return {
    cache,
    requestReview,
    requestRiskCheck() {
      isRiskCheckDue = true;
      requestReview();
    },
    addTriggerHit(hit) {
      hits.add(hit);
      requestReview();
    },
    async applyReport(report) {
      reports.add(report);
      await reviewTask.run();
      return matchedReports.has(report);
    },
    hasFailed: () => hasFailed,
  };
}
