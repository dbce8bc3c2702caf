import { type Contract, type ContractChange, getListingTerms, type IsoDate } from '@phusa/core';

export type HolidayChange = { exchange: string; date: IsoDate; isHoliday: boolean };

/** Adds `date` to, or removes it from, the holidays of every contract on `exchange`. */
export function planHolidayChange(
  contracts: Contract[],
  { exchange, date, isHoliday }: HolidayChange,
): ContractChange[] {
  return contracts
    .filter(
      contract => contract.exchange === exchange && contract.holidays.includes(date) !== isHoliday,
    )
    .map(getListingTerms)
    .map(expected => {
      const holidays = isHoliday
        ? [...expected.holidays, date].sort()
        : expected.holidays.filter(holiday => holiday !== date);
      return { expected, terms: { ...expected, holidays } };
    });
}
