import { getProtection, type Protection } from '@phusa/core';
import { useOpenOrders } from '../../store/portfolio';
import type { OpenPosition } from './usePositions';

/** Undefined until the open orders have loaded. */
export function useProtection({ contract, netQty }: OpenPosition): Protection | undefined {
  const orders = useOpenOrders().data?.filter(order => order.symbol === contract.symbol);
  return orders && getProtection(netQty, orders);
}
