import { expect, test } from 'vitest';
import { createAccount, postToLedger } from '../src';

const source = { sourceId: 'a', symbol: null, createdAt: 0 };

test('an entry carries the running balance and totals', () => {
  const { account } = postToLedger(createAccount('user'), {
    ...source,
    kind: 'Deposit',
    amountVnd: 1000,
  });

  const { entry } = postToLedger(account, { ...source, kind: 'Fee', amountVnd: -150 });

  expect(entry).toMatchObject({
    sequence: 2,
    balanceVnd: 850,
    totals: { Deposit: 1000, Fee: -150 },
  });
});

test('a fraction of a đồng cannot be posted', () => {
  expect(() =>
    postToLedger(createAccount('user'), { ...source, kind: 'Fee', amountVnd: -0.5 }),
  ).toThrow(RangeError);
});

test('an entry is never dated before the previous one', () => {
  const { account } = postToLedger(createAccount('user'), {
    ...source,
    kind: 'Deposit',
    amountVnd: 1,
    createdAt: 2000,
  });

  const { entry } = postToLedger(account, {
    ...source,
    kind: 'Fee',
    amountVnd: -1,
    createdAt: 1000,
  });

  expect(entry.createdAt).toBe(2000);
});
