import { getUtcDate } from '../dates';
import type { EpochMs } from '../units';
import { generateWindows } from './sessionWindows';
import type { SessionState, TradingHours } from './types';

const cachedStates = new WeakMap<TradingHours, { computedAt: EpochMs; state: SessionState }>();

/**
 * Returns the state of the session at `now`. Time zone conversion is slow, so the
 * result is cached until it changes. The cache key is `hours`, which must not be mutated.
 */
export function getSessionState(hours: TradingHours, now: EpochMs): SessionState {
  const cached = cachedStates.get(hours);
  if (cached && cached.computedAt <= now && now < (cached.state.changesAt ?? now)) {
    return cached.state;
  }
  const state = computeSessionState(hours, now);
  cachedStates.set(hours, { computedAt: now, state });
  return state;
}

function computeSessionState(hours: TradingHours, now: EpochMs): SessionState {
  const window = generateWindows(hours, now).next().value;
  if (!window) {
    return { isOpen: false, changesAt: null, tradingDay: getUtcDate(now) };
  }
  const isOpen = window.opensAt <= now;
  return {
    isOpen,
    changesAt: isOpen ? window.closesAt : window.opensAt,
    tradingDay: window.tradingDay,
  };
}
