import { Refusal } from '../../api/refusal';
import { getExposure } from '../../positions/exposure';
import type { ProtectPositionRequest } from '../callables';
import { visitOpenOrders } from '../draft';
import { getLegId, LEG_TYPES, listLegIds } from '../legs';
import { requestCancel } from '../lifecycle';
import { splitOrderQty } from '../quantities';
import { getClosingSide } from '../sides';
import { LEG_NAMES, type LegName, type Order } from '../types';
import { placeCheckedOrder } from './place';
import type { OrderCommand } from './types';

/**
 * Places one pair of legs for each 100 lots of the position. Repeating `request.id` returns them.
 * The draft must hold the contract's open Stop Loss and Take Profit orders.
 */
export function createProtectCommand(request: ProtectPositionRequest): OrderCommand<Order[]> {
  const { symbol } = request;
  const pairIdPrefix = `${request.id}.pair`;
  return {
    orderIds: listLegIds(`${pairIdPrefix}1`),
    symbols: [symbol],
    apply(draft, user) {
      const legs = [...draft.orders.values()].filter(order => order.id.startsWith(pairIdPrefix));
      if (legs.length > 0) {
        return legs;
      }
      const { netQty } = getExposure(draft.account, symbol);
      if (netQty === 0) {
        throw new Refusal('ExceedsPosition');
      }
      visitOpenOrders(
        draft,
        order => order.symbol === symbol && isReplaceable(order),
        order => requestCancel(draft, order.id, 'ClientRequest'),
      );
      for (const [index, qty] of splitOrderQty(Math.abs(netQty)).entries()) {
        const pairId = `${pairIdPrefix}${index + 1}`;
        const exit = { symbol, side: getClosingSide(netQty), qty, reduceOnly: true };
        for (const legName of LEG_NAMES.filter(name => typeof request[name] === 'number')) {
          const leg = {
            id: getLegId(pairId, legName),
            type: LEG_TYPES[legName],
            trigger: request[legName],
          };
          try {
            legs.push(placeCheckedOrder(draft, user, { ...exit, ...leg }, pairId));
          } catch (error) {
            throw renameTriggerField(error, legName);
          }
        }
      }
      return legs;
    },
  };
}

/** A Stop Loss that has fired keeps going, and a leg that is not armed belongs to its entry. */
function isReplaceable({ type, reduceOnly, isArmed, firedAt }: Order): boolean {
  return (
    reduceOnly && isArmed && (type === 'TakeProfit' || (type === 'StopLoss' && firedAt === null))
  );
}

/** A refusal names the field of the request, in which a trigger goes by the name of its leg. */
function renameTriggerField(error: unknown, legName: LegName): unknown {
  const isTriggerRefusal = error instanceof Refusal && error.details.field === 'trigger';
  return isTriggerRefusal ? new Refusal(error.code, { field: legName }) : error;
}
