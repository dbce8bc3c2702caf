import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  createAccount,
  getPeriodBounds,
  getPresetPeriod,
  groupResultsByDay,
  postToLedger,
  summarizeLedger,
} from '../src';

const LEDGER_KINDS = ['Deposit', 'Withdrawal', 'RealisedPnl', 'Fee'];

test.each([
  ['today', '2028-03-01', '2028-03-01'],
  ['last30Days', '2028-02-01', '2028-03-01'],
  ['thisMonth', '2028-03-01', '2028-03-01'],
  ['lastMonth', '2028-02-01', '2028-02-29'],
  ['thisYear', '2028-01-01', '2028-03-01'],
])('at midnight in Vietnam on 1 March 2028, %s runs from %s to %s', (preset, from, to) => {
  expect(getPresetPeriod(preset, Date.parse('2028-02-29T17:00:00Z'))).toEqual({ from, to });
});

test('a period is bounded by midnights in Vietnam', () => {
  expect(getPeriodBounds({ from: '2027-01-01', to: '2027-01-31' })).toEqual({
    startsAt: Date.parse('2027-01-01T00:00:00+07:00'),
    endsAt: Date.parse('2027-02-01T00:00:00+07:00'),
  });
});

test('results are grouped by the day in Vietnam, without transfers', () => {
  const midnight = Date.parse('2027-01-05T00:00:00+07:00');

  const days = groupResultsByDay([
    { kind: 'Fee', symbol: 'KCEH27', amountVnd: -350, createdAt: midnight - 1 },
    { kind: 'RealisedPnl', symbol: 'KCEH27', amountVnd: 900, createdAt: midnight },
    { kind: 'RealisedPnl', symbol: 'KCEH27', amountVnd: -200, createdAt: midnight },
    { kind: 'Deposit', symbol: null, amountVnd: 5000, createdAt: midnight },
  ]);

  expect(days).toEqual({
    '2027-01-04': { KCEH27: { RealisedPnl: 0, Fee: -350 } },
    '2027-01-05': { KCEH27: { RealisedPnl: 700, Fee: 0 } },
  });
});

test('a summary from two entries equals the sum of every entry between them', () => {
  const postingLists = fc.array(
    fc.record({ kind: fc.constantFrom(...LEDGER_KINDS), amountVnd: fc.integer() }),
  );
  const sumAmounts = postings => postings.reduce((sum, { amountVnd }) => sum + amountVnd, 0);
  const postAll = (start, postings) =>
    postings.reduce(({ account }, posting) => postToLedger(account, posting), start);

  fc.assert(
    fc.property(postingLists, postingLists, (earlier, included) => {
      const opening = postAll({ account: createAccount('user') }, earlier);
      const closing = postAll(opening, included);
      const sumKind = kind => sumAmounts(included.filter(posting => posting.kind === kind));

      expect(summarizeLedger(opening.entry, closing.entry)).toMatchObject({
        openingBalanceVnd: sumAmounts(earlier),
        totals: Object.fromEntries(LEDGER_KINDS.map(kind => [kind, sumKind(kind)])),
        closingBalanceVnd: sumAmounts([...earlier, ...included]),
        lineCount: included.length,
      });
    }),
  );
});
