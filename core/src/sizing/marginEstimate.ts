import type { Contract } from '../contracts';
import { getMarginCallPrice } from '../margin';
import { getSideSign, type Side } from '../orders';
import { getExposure } from '../positions';
import { roundVnd } from '../prices';
import { getChangePct } from '../quotes';
import type { Lots, Ticks, Vnd } from '../units';

export type PlannedPosition = {
  contract: Contract;
  side: Side;
  qty: Lots;
  price: Ticks;
  /** Notional value per đồng of capital. `Max` backs the position with its initial margin alone. */
  leverage: number | 'Max';
};

export type MarginCallMove = {
  /** Signed: negative for a long position. */
  move: Ticks;
  movePct: number | null;
  price: Ticks;
};

export type MarginEstimate = {
  initialMarginVnd: Vnd;
  maintenanceMarginVnd: Vnd;
  /** For opening and closing, paid on top of `capitalVnd`. */
  roundTripFeeVnd: Vnd;
  /** In the contract's currency. */
  notional: number;
  notionalVnd: Vnd;
  /** The money behind the position: never less than its initial margin. */
  capitalVnd: Vnd;
  leverage: number;
  /** Null when the price cannot move that far. */
  marginCall: MarginCallMove | null;
};

/** Estimates one position on its own. A margin call comes below `warningRatio` of its maintenance margin. */
export function estimateMargin(position: PlannedPosition, warningRatio: number): MarginEstimate {
  const { contract, qty, price, leverage } = position;
  const { contractSize, tickSize, quoteScale, exchangeRate } = contract;
  const initialMarginVnd = qty * contract.initialMarginVnd;
  const maintenanceMarginVnd = qty * contract.maintenanceMarginVnd;
  const notional = qty * contractSize * Math.abs(price) * tickSize * quoteScale;
  const notionalVnd = roundVnd(notional * exchangeRate.vndPerUnit);
  const capitalVnd =
    leverage === 'Max'
      ? initialMarginVnd
      : Math.max(initialMarginVnd, roundVnd(notionalVnd / leverage));
  return {
    initialMarginVnd,
    maintenanceMarginVnd,
    roundTripFeeVnd: 2 * qty * contract.feePerLotVnd,
    notional,
    notionalVnd,
    capitalVnd,
    leverage: notionalVnd / capitalVnd,
    marginCall: findMarginCallMove(position, capitalVnd, warningRatio),
  };
}

function findMarginCallMove(
  { contract, side, qty, price }: PlannedPosition,
  capitalVnd: Vnd,
  warningRatio: number,
): MarginCallMove | null {
  const { symbol } = contract;
  const flatExposure = getExposure({ exposures: {} }, symbol);
  const exposure = { ...flatExposure, netQty: getSideSign(side) * qty, avgPrice: price };
  const account = { balanceVnd: capitalVnd, exposures: { [symbol]: exposure } };
  const market = { contracts: new Map([[symbol, contract]]), quotes: new Map() };
  const threshold = getMarginCallPrice(account, symbol, market, warningRatio);
  if (threshold === null) {
    return null;
  }
  // With a high `warningRatio` the position is in a margin call as soon as it opens.
  const callPrice = side === 'Buy' ? Math.min(threshold, price) : Math.max(threshold, price);
  return { move: callPrice - price, movePct: getChangePct(callPrice, price), price: callPrice };
}
