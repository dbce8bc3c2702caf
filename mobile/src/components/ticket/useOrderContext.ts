import type { OrderContext } from '@phusa/core';
import { useAccount, useAccountMarket } from '../../store/portfolio';
import { useUser } from '../../store/session';
import { useCurrentMinute } from '../../store/useCurrentMinute';

/** Returns the live inputs of an order preview for `symbol`, or null until they have loaded. */
export function useOrderContext(symbol: string): OrderContext | null {
  const user = useUser();
  const account = useAccount().data;
  const market = useAccountMarket(symbol);
  const now = useCurrentMinute();
  return account && market ? { user, account, market, now } : null;
}
