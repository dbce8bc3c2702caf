import type { Contract } from '../contracts';
import { MAX_ORDER_QTY, type Side } from '../orders';
import { getRoundTripPnl } from '../positions';
import type { Lots, Ticks, Vnd } from '../units';

export type RiskPlan = {
  contract: Contract;
  side: Side;
  price: Ticks;
  stopLoss: Ticks;
  maxLossVnd: Vnd;
};

export type RiskSize = {
  /** Zero when one lot would lose more than `maxLossVnd`. At most `MAX_ORDER_QTY`. */
  qty: Lots;
  /** For a fill exactly at the stop, with the fees of opening and closing. */
  lossPerLotVnd: Vnd;
};

/** Returns the most lots that lose at most `maxLossVnd`, or null if `stopLoss` is on the wrong side. */
export function sizeByRisk({
  contract,
  side,
  price,
  stopLoss,
  maxLossVnd,
}: RiskPlan): RiskSize | null {
  if (side === 'Buy' ? stopLoss >= price : stopLoss <= price) {
    return null;
  }
  const lossPerLotVnd = -getRoundTripPnl({ side, qty: 1, price }, stopLoss, contract);
  return { qty: Math.min(MAX_ORDER_QTY, Math.floor(maxLossVnd / lossPerLotVnd)), lossPerLotVnd };
}
