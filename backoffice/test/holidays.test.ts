import { expect, test } from 'vitest';
import { buildContract } from '../../core/test/builders';
import { planHolidayChange } from '../src/catalogue/holidays';

const CONTRACTS = [
  buildContract({ symbol: 'A', exchange: 'CBOT', holidays: ['2099-12-25'] }),
  buildContract({ symbol: 'B', exchange: 'CBOT', holidays: ['2099-07-03', '2099-12-25'] }),
  buildContract({ symbol: 'C', exchange: 'LME' }),
];

test.each([
  [true, { symbol: 'A', holidays: ['2099-07-03', '2099-12-25'] }],
  [false, { symbol: 'B', holidays: ['2099-12-25'] }],
])('isHoliday %s changes only the contracts of the exchange that differ', (isHoliday, terms) => {
  const changes = planHolidayChange(CONTRACTS, { exchange: 'CBOT', date: '2099-07-03', isHoliday });

  expect(changes).toMatchObject([{ terms }]);
});
