import type { Exposure } from '../accounts';
import type { Contract } from '../contracts';
import { getUnrealisedPnl } from '../margin/valuation';
import { getSideSign } from '../orders/sides';
import type { Fill } from '../orders/types';
import { roundVnd } from '../prices';
import type { Lots, Vnd } from '../units';
import { getClosableQty } from './exposure';

type NetPosition = Pick<Exposure, 'netQty' | 'avgPrice'>;

export type NettedFill = {
  position: NetPosition;
  closedQty: Lots;
  openedQty: Lots;
  realisedPnlVnd: Vnd;
};

/** Adding re-averages a position, reducing keeps its average, and reversing restarts it. */
export function applyFillToPosition(
  { netQty, avgPrice }: NetPosition,
  { side, qty, price }: Pick<Fill, 'side' | 'qty' | 'price'>,
  contract: Pick<Contract, 'tickValueVnd'>,
): NettedFill {
  const sign = getSideSign(side);
  const closedQty = Math.min(qty, getClosableQty({ netQty }, side));
  const openedQty = qty - closedQty;
  const keptQty = Math.abs(netQty) - closedQty;
  const position = { netQty: netQty + sign * qty, avgPrice: keptQty > 0 ? avgPrice : 0 };
  if (openedQty > 0) {
    position.avgPrice = (keptQty * avgPrice + openedQty * price) / (keptQty + openedQty);
  }
  const closedLots = { netQty: -sign * closedQty, avgPrice };
  const realisedPnlVnd = roundVnd(getUnrealisedPnl(closedLots, price, contract));
  return { position, closedQty, openedQty, realisedPnlVnd };
}
