import type { Exposure } from '../accounts';
import type { Contract } from '../contracts';
import { getClosingSide, getSideSign } from '../orders/sides';
import type { Fill } from '../orders/types';
import type { Lots, Ticks, Vnd } from '../units';
import { applyFillToPosition } from './netting';

type ContractFigures = Pick<Contract, 'tickValueVnd' | 'feePerLotVnd'>;

/** Returns what closing `qty` lots of `position` at `price` adds to the balance, after its fee. */
export function getExitPnl(
  position: Pick<Exposure, 'netQty' | 'avgPrice'>,
  qty: Lots,
  price: Ticks,
  contract: ContractFigures,
): Vnd {
  const exit = { side: getClosingSide(position.netQty), qty, price };
  return applyFillToPosition(position, exit, contract).realisedPnlVnd - qty * contract.feePerLotVnd;
}

/** Returns the result of opening `entry` and closing it at `exitPrice`, after both fees. */
export function getRoundTripPnl(
  { side, qty, price }: Pick<Fill, 'side' | 'qty' | 'price'>,
  exitPrice: Ticks,
  contract: ContractFigures,
): Vnd {
  const position = { netQty: getSideSign(side) * qty, avgPrice: price };
  return getExitPnl(position, qty, exitPrice, contract) - qty * contract.feePerLotVnd;
}
