import { checkAccounts } from '@phusa/backend/reconciliation/checkAccounts';
import { createPositionComparison } from '@phusa/backend/reconciliation/positionComparison';
import {
  getAccounts,
  getFills,
  getIncidents,
  getPositions,
} from '@phusa/backend/store/collections';
import { Transaction } from 'firebase-admin/firestore';
import { beforeEach, describe, expect, onTestFinished, test, vi } from 'vitest';
import { createSampleUser } from '../../dev/accounts/createSampleUser';
import { createMovableClock } from '../../dev/stack/movableClock';
import { createIsolatedContext } from '../support/stack';
import { createPhoneNumber } from '../support/users';

const symbol = 'TESTZ99';

let context, db, userId;

beforeEach(async () => {
  context = { ...createIsolatedContext(), clock: createMovableClock() };
  db = context.db;
  userId = (await createSampleUser(context, { phone: createPhoneNumber(), balanceVnd: 1000 })).id;
  await getFills(db).add({ userId, symbol, side: 'Buy', qty: 3 });
  await getFills(db).add({ userId, symbol, side: 'Sell', qty: 1 });
  await getPositions(db).add({ userId, symbol, netQty: 2 });
  await getAccounts(db)
    .doc(userId)
    .update({ exposures: { [symbol]: { netQty: 2 } } });
});

async function readIncidents() {
  return (await getIncidents(db).get()).docs.map(snapshot => snapshot.data());
}

describe('the daily check', () => {
  test('raises nothing for a consistent account', async () => {
    await checkAccounts(context);

    expect(await readIncidents()).toEqual([]);
  });

  test('raises one incident a day for a balance that is a đồng off its ledger', async () => {
    await getAccounts(db).doc(userId).update({ balanceVnd: 1001 });

    await checkAccounts(context);
    await checkAccounts(context);

    expect(await readIncidents()).toMatchObject([
      { kind: 'BalanceMismatch', userId, details: { balanceVnd: 1001, ledgerSumVnd: 1000 } },
    ]);
  });

  test('raises an incident for fills that left no position', async () => {
    await getFills(db).add({ userId, symbol: 'OTHERZ99', side: 'Sell', qty: 4 });

    await checkAccounts(context);

    expect(await readIncidents()).toMatchObject([
      { symbol: 'OTHERZ99', details: { fillNetQty: -4, positionNetQty: 0 } },
    ]);
  });

  test('reads no ledger entry or fill of a consistent account', async () => {
    const readSpy = vi.spyOn(Transaction.prototype, 'get');
    onTestFinished(() => readSpy.mockRestore());

    await checkAccounts(context);

    const documents = readSpy.mock.settledResults.flatMap(({ value }) => value.docs ?? []);
    expect(documents.map(({ ref }) => ref.parent.id)).toEqual(['accounts', 'positions']);
  });

  test('raises an incident for a position that is not the sum of its fills', async () => {
    await getFills(db).add({ userId, symbol, side: 'Buy', qty: 1 });

    await checkAccounts(context);

    expect(await readIncidents()).toMatchObject([
      { kind: 'FillPositionMismatch', symbol, details: { fillNetQty: 3, positionNetQty: 2 } },
    ]);
  });
});

describe('the comparison with the exchange', () => {
  async function compareWith(...exchangeAnswers) {
    const requestPositions = async () =>
      exchangeAnswers.shift().map(netQty => ({ accountId: userId, symbol, netQty }));
    const comparePositions = createPositionComparison(context, { requestPositions });
    while (exchangeAnswers.length > 0) {
      await comparePositions();
    }
  }

  test('ignores disagreements that do not last', async () => {
    await compareWith([3], [4], [2], [2]);

    expect(await readIncidents()).toEqual([]);
  });

  test('raises an incident for a position that the exchange lacks twice', async () => {
    await compareWith([], []);

    expect(await readIncidents()).toMatchObject([
      {
        kind: 'ExchangePositionMismatch',
        userId,
        details: { exchangeNetQty: 0, positionNetQty: 2 },
      },
    ]);
  });
});
