import { getContracts } from '@phusa/backend/store/collections';
import { getPeriodBounds } from '@phusa/core';
import { Query } from 'firebase-admin/firestore';
import { beforeAll, expect, test, vi } from 'vitest';
import { buildContract } from '../../core/test/builders';
import { createSampleUser } from '../../dev/accounts/createSampleUser';
import { commitPostings } from '../support/ledger';
import { createIsolatedContext } from '../support/stack';
import { createInProcessClient, createPhoneNumber } from '../support/users';

const PERIOD = { from: '2026-01-01', to: '2026-12-31' };
const COMMIT_SIZE = 500;

let smallLedger;
let largeLedger;

beforeAll(async () => {
  smallLedger = await createLedger(500);
  largeLedger = await createLedger(50_000);
});

/** Stores `entryCount` fees of one đồng, spread evenly over the period. */
async function createLedger(entryCount) {
  const context = createIsolatedContext();
  const contract = buildContract();
  const user = await createSampleUser(context, { phone: createPhoneNumber() });
  await getContracts(context.db).doc(contract.symbol).set(contract);
  const { startsAt, endsAt } = getPeriodBounds(PERIOD);
  const postings = Array.from({ length: entryCount }, (_, index) => ({
    kind: 'Fee',
    amountVnd: -1,
    sourceId: `fill${index}`,
    symbol: contract.symbol,
    createdAt: startsAt + Math.floor(((endsAt - startsAt) * index) / entryCount),
  }));
  for (let index = 0; index < entryCount; index += COMMIT_SIZE) {
    await commitPostings(context, user, postings.slice(index, index + COMMIT_SIZE));
  }
  return { db: context.db, call: createInProcessClient(context, user) };
}

/** Counts the documents that `getStatement` reads. The SDK reads a single document through `getAll` too. */
async function measureFirstPage({ db, call }) {
  const spies = [vi.spyOn(db, 'getAll'), vi.spyOn(Query.prototype, 'get')];
  const statement = await call('getStatement', PERIOD);
  const results = spies.flatMap(spy => spy.mock.settledResults);
  const readCount = results.flatMap(({ value }) => value.docs ?? value).length;
  spies.forEach(spy => spy.mockRestore());
  return { statement, readCount };
}

test('the first page takes no more reads with 50,000 entries than with 500', async () => {
  const small = await measureFirstPage(smallLedger);
  const large = await measureFirstPage(largeLedger);

  expect(large.statement.totals.Fee).toBe(-50_000);
  expect(large.statement.commodities).toMatchObject([{ Fee: -50_000 }]);
  expect(large.readCount).toBeGreaterThan(large.statement.lines.length);
  expect(large.readCount).toBeLessThanOrEqual(small.readCount);
});

test('a CSV of 50,000 entries is refused', async () => {
  await expect(
    largeLedger.call('exportStatement', { ...PERIOD, delimiter: ',' }),
  ).rejects.toMatchObject({ code: 'StatementTooLarge' });
});
