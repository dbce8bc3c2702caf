import { getContracts, getUsers } from '@phusa/backend/store/collections';
import { expect, test } from 'vitest';
import { createAccountReader } from '../support/accountReader';
import { drainGateway, listTestContract, setMarket } from '../support/market';
import { getContext } from '../support/stack';
import { createTestUser } from '../support/users';

const RESTING_BUY = { id: 'a', type: 'Limit', price: 186 };

async function createTrader({ profile = {}, contract: overrides = {} } = {}) {
  const [user, contract] = await Promise.all([
    createTestUser({ balanceVnd: 50_000_000, ...profile }),
    listTestContract(overrides),
  ]);
  async function placeOrder(request) {
    await user.call('placeOrder', {
      symbol: contract.symbol,
      side: 'Buy',
      type: 'Market',
      qty: 1,
      ...request,
    });
    await drainGateway();
  }
  return { ...user, ...createAccountReader(getContext().db, user.id), contract, placeOrder };
}

test.each([
  ['an unverified client', { profile: { kycState: 'Pending', balanceVnd: 0 } }, 'NotActive'],
  ['a halted contract', { contract: { status: 'Halted' } }, 'ContractNotOpen'],
])('placeOrder refuses %s', async (_title, setup, code) => {
  const trader = await createTrader(setup);

  await expect(trader.placeOrder(RESTING_BUY)).rejects.toMatchObject({ code });
  expect(await trader.listOrders()).toEqual([]);
});

test("nobody can amend or cancel another user's order", async () => {
  const [owner, otherUser] = await Promise.all([createTrader(), createTestUser()]);
  await owner.placeOrder(RESTING_BUY);

  for (const id of ['a', `${owner.id}_a`]) {
    await expect(otherUser.call('amendOrder', { id, qty: 2 })).rejects.toMatchObject({
      code: 'NotFound',
    });
    await expect(otherUser.call('cancelOrder', { id })).rejects.toMatchObject({ code: 'NotFound' });
  }
  expect(await owner.readOrder('a')).toMatchObject({ status: 'Working', pendingRequest: null });
});

test('cancelling needs neither an Active client nor an Open contract', async () => {
  const { db } = getContext();
  const trader = await createTrader();
  await trader.placeOrder(RESTING_BUY);
  await getUsers(db).doc(trader.id).update({ kycState: 'Rejected' });
  await getContracts(db).doc(trader.contract.symbol).update({ status: 'Halted' });

  await trader.call('cancelOrder', { id: 'a' });

  await expect.poll(() => trader.readOrder('a')).toMatchObject({ status: 'Cancelled' });
});

test('the margin check counts positions in other contracts', async () => {
  const [trader, { symbol }] = await Promise.all([createTrader(), listTestContract()]);
  await trader.placeOrder({ id: 'a', qty: 10 });

  await expect(trader.placeOrder({ id: 'b', symbol, qty: 3 })).rejects.toMatchObject({
    code: 'InsufficientMargin',
    details: { shortfallVnd: 2_000_000 },
  });
});

test('closing a position stores its fill and ledger entries and deletes the position', async () => {
  const trader = await createTrader({ contract: { feePerLotVnd: 150_000 } });
  const { symbol } = trader.contract;
  await trader.placeOrder({ id: 'a', qty: 2 });
  await setMarket(trader.contract, { bid: 187.25, ask: 187.3, last: 187.25 });

  const [order] = await trader.call('closePosition', { id: 'b', symbol, qty: 2 });
  await drainGateway();

  const fill = (await trader.listFills()).find(({ orderId }) => orderId === order.id);
  expect(fill).toMatchObject({ qty: 2, price: 3745, tickValueVnd: 100_000 });
  expect((await trader.listLedger()).filter(({ sourceId }) => sourceId === fill.id)).toMatchObject([
    { kind: 'RealisedPnl', amountVnd: 1_000_000 },
    { kind: 'Fee', amountVnd: -300_000, balanceVnd: 50_400_000 },
  ]);
  expect(await trader.readPosition(symbol)).toBeUndefined();
});

test('protectPosition replaces the attached legs', async () => {
  const trader = await createTrader();
  await trader.placeOrder({ id: 'a', stopLoss: 186 });

  const legs = await trader.call('protectPosition', {
    id: 'b',
    symbol: trader.contract.symbol,
    stopLoss: 185,
  });

  expect(legs).toMatchObject([{ type: 'StopLoss', status: 'Working', trigger: 3700 }]);
  expect(await trader.readOrder('a.stopLoss')).toMatchObject({ status: 'Cancelled' });
});

test("cancelAllOrders cancels the caller's orders only", async () => {
  const traders = await Promise.all([createTrader(), createTrader()]);
  await Promise.all(traders.map(trader => trader.placeOrder({ ...RESTING_BUY, stopLoss: 185 })));

  await traders[0].call('cancelAllOrders', {});
  await drainGateway();

  const accounts = await Promise.all(traders.map(trader => trader.readAccount()));
  expect(accounts).toMatchObject([{ openOrderCount: 0, usedMarginVnd: 0 }, { openOrderCount: 2 }]);
});

test('the inbox tells of fills and of orders that the server shrank or cancelled', async () => {
  const trader = await createTrader();
  await trader.placeOrder({ id: 'a', qty: 2, stopLoss: 186 });

  await trader.placeOrder({ id: 'b', side: 'Sell' });
  await trader.placeOrder({ id: 'c', side: 'Sell' });

  expect(await trader.listInbox('OrderFilled')).toHaveLength(3);
  expect(await trader.listInbox('OrderShrunk')).toMatchObject([
    { orderId: 'a.stopLoss', openQty: 1 },
  ]);
  expect(await trader.listInbox('OrderCancelled')).toMatchObject([
    { orderId: 'a.stopLoss', reason: 'PositionClosed' },
  ]);
});
