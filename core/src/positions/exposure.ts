import type { Account, Exposure } from '../accounts';
import { getHeldQty } from '../orders/quantities';
import { getSideSign } from '../orders/sides';
import type { Order, Side } from '../orders/types';
import type { Lots } from '../units';

type ExposedAccount = Pick<Account, 'exposures'>;

const NO_EXPOSURE: Exposure = {
  netQty: 0,
  avgPrice: 0,
  openBuyQty: 0,
  openSellQty: 0,
  restingExitQty: 0,
};

const OPEN_QTY_FIELDS = { Buy: 'openBuyQty', Sell: 'openSellQty' } as const;

export function getExposure(account: ExposedAccount, symbol: string): Exposure {
  return account.exposures[symbol] ?? NO_EXPOSURE;
}

/** Returns `account` with `changes` made to its exposure in `symbol`. An empty exposure is dropped. */
export function changeExposure(
  account: Account,
  symbol: string,
  changes: Partial<Exposure>,
): Account {
  const exposure = { ...getExposure(account, symbol), ...changes };
  const exposures = { ...account.exposures, [symbol]: exposure };
  if (Object.values(exposure).every(value => value === 0)) {
    delete exposures[symbol];
  }
  return { ...account, exposures };
}

/** Returns `account` with `qty` more open lots of an order like `order`. `qty` may be negative. */
export function addOpenQty(
  account: Account,
  order: Pick<Order, 'symbol' | 'side' | 'type' | 'reduceOnly'>,
  qty: Lots,
): Account {
  const { symbol, side, type, reduceOnly } = order;
  if (qty === 0 || (reduceOnly && type !== 'Limit')) {
    return account;
  }
  const field = reduceOnly ? 'restingExitQty' : OPEN_QTY_FIELDS[side];
  return changeExposure(account, symbol, { [field]: getExposure(account, symbol)[field] + qty });
}

export function removeOrderExposure(account: Account, order: Order): Account {
  return addOpenQty(account, order, -getHeldQty(order));
}

/** Returns the lots of the position that an order of `side` would close. */
export function getClosableQty({ netQty }: Pick<Exposure, 'netQty'>, side: Side): Lots {
  return Math.max(0, -getSideSign(side) * netQty);
}

/** Returns the most lots with which a new plain order of `side` fits inside the opposite position. */
function getFittingQty(exposure: Exposure, side: Side): Lots {
  return Math.max(0, getClosableQty(exposure, side) - exposure[OPEN_QTY_FIELDS[side]]);
}

/** True if a new order can only close lots: it is reduce-only, or plain and fits. */
export function isExitOrder(
  { symbol, side, qty, reduceOnly }: Pick<Order, 'symbol' | 'side' | 'qty' | 'reduceOnly'>,
  account: ExposedAccount,
): boolean {
  return reduceOnly || qty <= getFittingQty(getExposure(account, symbol), side);
}
