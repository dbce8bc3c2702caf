import type { TradingCalendar } from '@phusa/backend/market/types';
import { getUtcDate } from '@phusa/core';

const getAlwaysOpenState: TradingCalendar = (_contract, now) => ({
  isOpen: true,
  changesAt: null,
  tradingDay: getUtcDate(now),
});

/** Follows `hours`, except that a session closed by hand stays closed. */
export function createSimulatedCalendar(
  isSessionOpen: (symbol: string) => boolean,
  hours: TradingCalendar = getAlwaysOpenState,
): TradingCalendar {
  return (contract, now) => {
    const state = hours(contract, now);
    return isSessionOpen(contract.symbol) ? state : { ...state, isOpen: false, changesAt: null };
  };
}
