import type { Contract } from '../contracts';
import type { EpochMs, IsoDate } from '../units';

export type TradingHours = Pick<Contract, 'sessions' | 'holidays'>;

export type SessionWindow = { opensAt: EpochMs; closesAt: EpochMs };

export type SessionState = {
  isOpen: boolean;
  /** The next close while open, otherwise the next open. Null when there is none. */
  changesAt: EpochMs | null;
  /** The exchange's trading day of the current session, or of the next one while closed. */
  tradingDay: IsoDate;
};
