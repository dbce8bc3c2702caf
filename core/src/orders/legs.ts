import type { Ticks } from '../units';
import { getSideSign } from './sides';
import { isOpenOrder } from './status';
import {
  LEG_NAMES,
  type LegName,
  type LegTriggers,
  type Order,
  type OrderType,
  type Side,
} from './types';

export const LEG_TYPES: Record<LegName, OrderType> = {
  stopLoss: 'StopLoss',
  takeProfit: 'TakeProfit',
};

export function getLegId(parentId: string, legName: LegName): string {
  return `${parentId}.${legName}`;
}

export function listLegIds(parentId: string): string[] {
  return LEG_NAMES.map(legName => getLegId(parentId, legName));
}

/** Returns the triggers of the open legs of entry `parentId` that are among `orders`. */
export function getLegTriggers(parentId: string, orders: Order[]): LegTriggers {
  const findTrigger = (legName: LegName): Ticks | null =>
    orders.find(order => order.id === getLegId(parentId, legName) && isOpenOrder(order))?.trigger ??
    null;
  return { stopLoss: findTrigger('stopLoss'), takeProfit: findTrigger('takeProfit') };
}

/** Returns the trigger that lies `distance` from `entryPrice`: at a loss for a Stop Loss, at a gain otherwise. */
export function getLegTriggerAt(
  entrySide: Side,
  legName: LegName,
  entryPrice: Ticks,
  distance: Ticks,
): Ticks {
  return entryPrice + getSideSign(entrySide) * (legName === 'takeProfit' ? distance : -distance);
}
