import { documentIdSchema, type ExchangeReport, type FillReport, getFillId } from '@phusa/core';
import type { BackendContext } from '../context';
import { type Finding, raiseIncident } from '../reconciliation/raiseIncident';
import { getFills } from '../store/collections';
import type { AccountWorker } from './accounts/accountWorker';
import type { AccountWorkers } from './accounts/accountWorkers';

/**
 * Applies `report` to its account, or raises an incident: for a fill that is neither ours nor
 * booked, and for an accepted order that the exchange calls unknown.
 * Once `signal` is aborted, it may resolve without having done either.
 */
export async function bookReport(
  context: BackendContext,
  workers: AccountWorkers,
  report: ExchangeReport,
  signal: AbortSignal,
): Promise<void> {
  const worker = documentIdSchema.safeParse(report.accountId).success
    ? workers.get(report.accountId)
    : null;
  if (report.kind !== 'Fill') {
    await worker?.applyReport(report);
    if (worker && report.kind === 'UnknownOrder') {
      await raiseIncidentIfAccepted(context, worker, report.clientOrderId);
    }
    return;
  }
  if (await bookFill(context, worker, report)) {
    return;
  }
  // The claim may be one that another gateway saved after this one read the account.
  worker?.cache.invalidate();
  if (!(await bookFill(context, worker, report)) && !signal.aborted) {
    const { accountId, clientOrderId, symbol, side, execution } = report;
    const finding: Finding = {
      kind: 'UnmatchedFill',
      userId: worker?.cache.getLatestAccount()?.userId ?? null,
      symbol,
      details: { accountId, clientOrderId, side, ...execution },
    };
    await raiseIncident(context, finding, `UnmatchedFill_${getFillId(report)}`);
  }
}

/** Resolves to true if the fill is booked, now or earlier. */
async function bookFill(
  { db }: BackendContext,
  worker: AccountWorker | null,
  report: FillReport,
): Promise<boolean> {
  return (
    (await worker?.applyReport(report)) || (await getFills(db).doc(getFillId(report)).get()).exists
  );
}

/** The order stays open and keeps its margin, because it may have filled before the exchange lost it. */
async function raiseIncidentIfAccepted(
  context: BackendContext,
  worker: AccountWorker,
  clientOrderId: string,
): Promise<void> {
  const order = worker.cache
    .listOpenOrders()
    .find(
      ({ exchangeOrder }) =>
        exchangeOrder?.isAccepted && exchangeOrder.clientOrderId === clientOrderId,
    );
  if (order) {
    const { userId, symbol, side, qty, price } = order;
    const details = { clientOrderId, side, qty, price };
    await raiseIncident(context, { kind: 'UnknownOrder', userId, symbol, details });
  }
}
