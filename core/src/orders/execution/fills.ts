import { postToLedger } from '../../accounts';
import { changeExposure, getExposure } from '../../positions/exposure';
import { applyFillToPosition, type NettedFill } from '../../positions/netting';
import type { Lots } from '../../units';
import { type AccountDraft, addNotice } from '../draft';
import type { FillReport } from '../exchangeMessages';
import { applyOrderEvent, getOrderReference, listOpenLegs } from '../lifecycle';
import { getOpenQty } from '../quantities';
import { getListedContract } from '../terms';
import type { Fill } from '../types';
import { type ClaimedOrder, getClaimedOrder, getFillId } from './exchangeOrder';

/** Books a new fill to the position, the ledger, the order and its legs. */
export function bookFill(draft: AccountDraft, orderId: string, report: FillReport): NettedFill {
  const order = getClaimedOrder(draft, orderId);
  const { userId, symbol, side } = order;
  const { executionId, tradeDate, qty, price } = report.execution;
  const contract = getListedContract(draft.market, symbol);
  const nettedFill = applyFillToPosition(
    getExposure(draft.account, symbol),
    { side, qty, price },
    contract,
  );
  const fill: Fill = {
    id: getFillId(report),
    userId,
    orderId,
    clientOrderId: report.clientOrderId,
    executionId,
    tradeDate,
    symbol,
    side,
    qty,
    price,
    tickValueVnd: contract.tickValueVnd,
    feeVnd: qty * contract.feePerLotVnd,
    realisedPnlVnd: nettedFill.realisedPnlVnd,
    createdAt: draft.now,
  };
  draft.fills.push(fill);
  draft.account = changeExposure(draft.account, symbol, nettedFill.position);
  postFill(draft, fill);
  addFillToOrder(draft, order, fill);
  if (nettedFill.openedQty > 0) {
    armLegs(draft, orderId, nettedFill.openedQty);
  }
  addNotice(draft, { ...getOrderReference(order), kind: 'OrderFilled', qty, price });
  return nettedFill;
}

function postFill(
  draft: AccountDraft,
  { id, symbol, realisedPnlVnd, feeVnd, createdAt }: Fill,
): void {
  const postings = [
    { kind: 'RealisedPnl', amountVnd: realisedPnlVnd },
    { kind: 'Fee', amountVnd: -feeVnd },
  ] as const;
  for (const posting of postings.filter(({ amountVnd }) => amountVnd !== 0)) {
    const { account, entry } = postToLedger(draft.account, {
      ...posting,
      sourceId: id,
      symbol,
      createdAt,
    });
    draft.account = account;
    draft.ledgerEntries.push(entry);
  }
}

/** The order becomes Filled only when its claim is released. */
function addFillToOrder(draft: AccountDraft, order: ClaimedOrder, fill: Fill): void {
  const { exchangeOrder } = order;
  const filledQty = order.filledQty + fill.qty;
  applyOrderEvent(draft, order.id, 'PartFill', {
    // The exchange can fill lots that a shrink has not withdrawn yet.
    qty: Math.max(order.qty, filledQty),
    filledQty,
    avgFill: ((order.avgFill ?? 0) * order.filledQty + fill.price * fill.qty) / filledQty,
    realisedPnlVnd: order.realisedPnlVnd + fill.realisedPnlVnd,
    feeVnd: order.feeVnd + fill.feeVnd,
    exchangeOrder: {
      ...exchangeOrder,
      bookedQty: exchangeOrder.bookedQty + fill.qty,
      bookedFillIds: [...exchangeOrder.bookedFillIds, fill.id],
    },
  });
}

function armLegs(draft: AccountDraft, entryId: string, openedQty: Lots): void {
  for (const leg of listOpenLegs(draft, entryId)) {
    const qty = leg.filledQty + getOpenQty(leg) + openedQty;
    applyOrderEvent(draft, leg.id, 'Accept', { isArmed: true, qty });
  }
}
