import { getAccounts, getLedger } from '@phusa/backend/store/collections';
import { Refusal } from '@phusa/core';
import { expect, test } from 'vitest';
import { createBankReference } from '../../dev/bank/feedClient';
import { listTestContract } from '../support/market';
import { getContext } from '../support/stack';
import {
  buildOwnTransfer,
  prepareWithdrawal,
  readBalance,
  sendBankTransfer,
  withdrawAmount,
} from '../support/transfers';
import { createInProcessClient, createTestUser } from '../support/users';

/** Also the initial margin of one lot of the test contract. */
const AMOUNT_VND = 4_000_000;

/** Counts the `calls` that succeed. A failure other than a refusal fails the test. */
async function countAccepted(calls) {
  const results = await Promise.allSettled(calls);
  const errors = results.flatMap(result => result.reason ?? []);
  expect(errors.filter(error => !(error instanceof Refusal))).toEqual([]);
  return results.length - errors.length;
}

function createStaffMember() {
  return createTestUser({ roles: ['operations'] });
}

/** A user has one live code per hash key, so a key of its own lets each client hold a code at once. */
function createKeyedClient(user, hashKey) {
  const context = { ...getContext(), config: { ...getContext().config, hashKey } };
  return { ...user, call: createInProcessClient(context, user) };
}

test('twenty concurrent replays of a transfer credit it once', async () => {
  const user = await createTestUser();
  const row = {
    ...(await buildOwnTransfer(user, AMOUNT_VND)),
    reference: createBankReference(),
    postedAt: '2027-01-07T22:32:01+07:00',
  };

  const deliveries = await Promise.all(Array.from({ length: 20 }, () => sendBankTransfer(row)));

  const outcomes = deliveries.map(delivery => delivery.outcome).sort();
  expect(outcomes).toEqual(['credited', ...Array(19).fill('duplicate')]);
  expect(await readBalance(user)).toBe(AMOUNT_VND);
});

test('withdrawals that race orders and each other never overspend', async () => {
  const { db } = getContext();
  const user = await createTestUser({ balanceVnd: 3 * AMOUNT_VND });
  const { symbol } = await listTestContract();
  const clients = [user, ...['a', 'b', 'c'].map(hashKey => createKeyedClient(user, hashKey))];
  const requests = [];
  for (const client of clients) {
    requests.push(await prepareWithdrawal(client, AMOUNT_VND));
  }
  const order = { symbol, side: 'Buy', type: 'Limit', qty: 1, price: 180 };
  // A cold worker would start after the race is over.
  await countAccepted([user.call('placeOrder', {}), user.call('confirmWithdrawal', {})]);

  const [orderCount, withdrawalCount] = await Promise.all([
    countAccepted(['a', 'b', 'c', 'd'].map(id => user.call('placeOrder', { ...order, id }))),
    countAccepted(
      clients.map((client, index) => client.call('confirmWithdrawal', requests[index])),
    ),
  ]);

  const account = (await getAccounts(db).doc(user.id).get()).data();
  const ledger = await getLedger(db).where('userId', '==', user.id).get();
  expect(withdrawalCount + orderCount).toBe(3);
  expect(account).toMatchObject({ balanceVnd: orderCount * AMOUNT_VND, freeMarginVnd: 0 });
  expect(ledger.docs.reduce((sum, entry) => sum + entry.get('amountVnd'), 0)).toBe(
    account.balanceVnd,
  );
});

test('of two staff who assign one deposit to different clients, one succeeds', async () => {
  const staff = await Promise.all([createStaffMember(), createStaffMember()]);
  const clients = await Promise.all([createTestUser(), createTestUser()]);
  const { bankReference: id } = await sendBankTransfer({ amountVnd: AMOUNT_VND });

  const acceptedCount = await countAccepted(
    staff.map((member, index) => member.call('assignDeposit', { id, userId: clients[index].id })),
  );

  expect(acceptedCount).toBe(1);
  expect((await Promise.all(clients.map(readBalance))).sort()).toEqual([0, AMOUNT_VND]);
});

test('of a client who cancels and two staff who start to pay, one succeeds', async () => {
  const staff = await Promise.all([createStaffMember(), createStaffMember()]);
  const user = await createTestUser({ balanceVnd: AMOUNT_VND });
  const { id } = await withdrawAmount(user, AMOUNT_VND);

  const acceptedCount = await countAccepted([
    user.call('cancelWithdrawal', { id }),
    ...staff.map(member => member.call('advanceWithdrawal', { id, status: 'Processing' })),
  ]);

  expect(acceptedCount).toBe(1);
});
