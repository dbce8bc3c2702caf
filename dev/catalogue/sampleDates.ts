import { tz } from '@date-fns/tz';
import { type Contract, DAY_MS, type EpochMs, MONTH_CODES } from '@phusa/core';
import { addBusinessDays } from 'date-fns/addBusinessDays';
import { addMonths } from 'date-fns/addMonths';
import { format } from 'date-fns/format';
import { setHours } from 'date-fns/setHours';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfMonth } from 'date-fns/startOfMonth';

export type ContractDates = Pick<
  Contract,
  'deliveryMonth' | 'expiry' | 'longCloseBy' | 'shortCloseBy'
>;

/** A newly listed month has at least this long to run, so it starts with no expiry warning. */
export const MINIMUM_LIFETIME_MS = 7 * DAY_MS;

const LISTED_MONTH_COUNT = 2;
const SEARCHED_MONTH_COUNT = 26;
const CLOSE_BY_HOUR = 21;
const IN_VIETNAM = { in: tz('Asia/Ho_Chi_Minh') };

/**
 * Returns the dates of the two nearest of `listedMonths`, or of the one rolling `3M` contract.
 * They are samples: a month expires on the tenth business day after its first day.
 */
export function listSampleDates(listedMonths: string, now: EpochMs): ContractDates[] {
  if (listedMonths === '3M') {
    const expiryDay = addBusinessDays(addMonths(startOfDay(now, IN_VIETNAM), 3), -1);
    return [{ deliveryMonth: null, ...getDeadlines(expiryDay, expiryDay) }];
  }
  const currentMonth = startOfMonth(now, IN_VIETNAM);
  return Array.from({ length: SEARCHED_MONTH_COUNT }, (_, index) => addMonths(currentMonth, index))
    .filter(month => listedMonths.includes(MONTH_CODES[month.getMonth()]))
    .map(month => ({
      deliveryMonth: format(month, 'yyyy-MM'),
      ...getDeadlines(month, addBusinessDays(month, 10)),
    }))
    .filter(dates => dates.longCloseBy > now + MINIMUM_LIFETIME_MS)
    .slice(0, LISTED_MONTH_COUNT);
}

/** Longs close two business days before `firstNoticeDay`, and shorts two before `expiryDay`. */
function getDeadlines(firstNoticeDay: Date, expiryDay: Date): Omit<ContractDates, 'deliveryMonth'> {
  return {
    expiry: format(expiryDay, 'yyyy-MM-dd'),
    longCloseBy: setHours(addBusinessDays(firstNoticeDay, -2), CLOSE_BY_HOUR).getTime(),
    shortCloseBy: setHours(addBusinessDays(expiryDay, -2), CLOSE_BY_HOUR).getTime(),
  };
}
