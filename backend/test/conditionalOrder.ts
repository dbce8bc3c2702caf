import { getTriggerDirection } from '@phusa/core';

/** Returns the fields that the trigger index reads of a Working order, `distance` ticks from `lastPrice`. */
export function buildConditionalOrder({ id, side, type, distance }, lastPrice: number) {
  const isTrail = type === 'TrailingStop';
  return {
    id,
    userId: 'user',
    side,
    type,
    trigger: lastPrice + (getTriggerDirection({ side, type }) === 'Above' ? distance : -distance),
    trailDistance: isTrail ? distance : null,
    trailPeak: isTrail ? lastPrice : null,
    status: 'Working',
    isArmed: true,
    isDue: false,
    firedAt: null,
    exchangeOrder: null,
  };
}
