import type { Contract } from '../contracts';
import type { Side } from '../orders/types';
import { DAY_MS, type EpochMs } from '../units';

type CloseByTimes = Pick<Contract, 'longCloseBy' | 'shortCloseBy'>;

const FIRST_NOTICE_DAYS = 5;

/** The days left at which a holder is notified, in ascending order. Zero is the forced close. */
const NOTICE_DAYS = [0, 1, 2, FIRST_NOTICE_DAYS];

export type ExpiryState = {
  closeBy: EpochMs;
  /** Days until `closeBy`, rounded up. Zero once it has passed. */
  daysLeft: number;
  /** The latest notice that is due (5, 2, 1 or 0 days), or null before the first. */
  noticeDays: number | null;
  /** True from the last day on: no lot may be opened on this side. */
  isCloseOnly: boolean;
  /** True from `closeBy` on: the server closes what remains. */
  isOverdue: boolean;
};

/** `openingSide` is Buy for a long position and Sell for a short one. */
export function getExpiryState(
  contract: CloseByTimes,
  openingSide: Side,
  now: EpochMs,
): ExpiryState {
  const closeBy = openingSide === 'Buy' ? contract.longCloseBy : contract.shortCloseBy;
  const daysLeft = Math.max(0, Math.ceil((closeBy - now) / DAY_MS));
  return {
    closeBy,
    daysLeft,
    noticeDays: NOTICE_DAYS.find(days => daysLeft <= days) ?? null,
    isCloseOnly: daysLeft <= 1,
    isOverdue: daysLeft === 0,
  };
}

/** True from the first notice to either side. */
export function isNearExpiry(contract: CloseByTimes, now: EpochMs): boolean {
  return now >= Math.min(contract.longCloseBy, contract.shortCloseBy) - FIRST_NOTICE_DAYS * DAY_MS;
}

/** True once both longs and shorts are past their close-by time. */
export function isContractExpired(contract: CloseByTimes, now: EpochMs): boolean {
  return now >= Math.max(contract.longCloseBy, contract.shortCloseBy);
}
