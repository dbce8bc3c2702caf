import type { TriggerDirection } from '../orders/triggers';
import type { EpochMs, Ticks } from '../units';

/** Per user. */
export const MAX_ALERTS = 500;

/** `alerts/{userId}_{id}`. Deleted when it fires; the inbox keeps the record. */
export type PriceAlert = {
  id: string;
  userId: string;
  symbol: string;
  direction: TriggerDirection;
  price: Ticks;
  createdAt: EpochMs;
};
