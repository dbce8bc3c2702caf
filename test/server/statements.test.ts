import { getContracts } from '@phusa/backend/store/collections';
import { beforeAll, describe, expect, test } from 'vitest';
import { buildContract } from '../../core/test/builders';
import { createSampleUser } from '../../dev/accounts/createSampleUser';
import { buildPnlPosting, commitPostings } from '../support/ledger';
import { drainGateway, listTestContract, setMarket } from '../support/market';
import { createIsolatedContext } from '../support/stack';
import { readBalance, withdrawAmount } from '../support/transfers';
import { createInProcessClient, createPhoneNumber, createTestUser } from '../support/users';

const ALL_TIME = { from: '2000-01-01', to: '2999-12-31' };

describe('after a deposit, a round trip and two withdrawals, one of them cancelled', () => {
  let user;
  let contract;
  let statement;

  beforeAll(async () => {
    user = await createTestUser({ balanceVnd: 10_000_000 });
    contract = await listTestContract({ feePerLotVnd: 150_000 });
    const order = { symbol: contract.symbol, type: 'Market', qty: 1 };
    await user.call('placeOrder', { ...order, id: 'open', side: 'Buy' });
    await drainGateway();
    await setMarket(contract, { bid: 188, ask: 188.05, last: 188 });
    await user.call('placeOrder', { ...order, id: 'close', side: 'Sell' });
    await drainGateway();
    await withdrawAmount(user, 3_000_000);
    await user.call('cancelWithdrawal', { id: (await withdrawAmount(user, 500_000)).id });
    statement = await user.call('getStatement', ALL_TIME);
  });

  test('the summary adds up to the balance', async () => {
    expect(statement).toMatchObject({
      openingBalanceVnd: 0,
      totals: {
        Deposit: 10_000_000,
        Withdrawal: -3_000_000,
        RealisedPnl: 2_000_000,
        Fee: -300_000,
      },
      closingBalanceVnd: 8_700_000,
    });
    expect(await readBalance(user)).toBe(8_700_000);
  });

  test('each line carries its fill or its transfer', () => {
    const sources = statement.lines.map(line => line.fill?.orderId ?? line.transfer.status);

    expect(sources).toEqual([
      'Cancelled',
      'Cancelled',
      'Requested',
      'close',
      'close',
      'open',
      'Credited',
    ]);
  });

  test('the totals by commodity agree with the summary', () => {
    expect(statement.commodities).toMatchObject([
      { commodity: contract.commodity, RealisedPnl: 2_000_000, Fee: -300_000 },
    ]);
  });

  test('the CSV lists every line between the two balances, oldest first', async () => {
    const { csv } = await user.call('exportStatement', { ...ALL_TIME, delimiter: ';' });

    const balances = csv
      .split('\r\n')
      .slice(1)
      .map(row => Number(row.split(';')[7]));
    const runningBalances = statement.lines.map(line => line.balanceVnd).reverse();
    expect(balances).toEqual([0, ...runningBalances, 8_700_000]);
  });

  test('another client gets none of the lines from the same range', async () => {
    const otherUser = await createTestUser();

    expect((await otherUser.call('listStatementLines', statement.range)).lines).toEqual([]);
  });

  test.each([
    { from: '2027-02-01', to: '2027-01-31' },
    { from: '2027-02-01', to: '2027-02-30' },
  ])('the period %j is refused', async period => {
    await expect(user.call('getStatement', period)).rejects.toMatchObject({
      code: 'InvalidRequest',
      details: { field: 'to' },
    });
  });
});

describe('with entries on both sides of a period', () => {
  const PERIOD = { from: '2027-01-31', to: '2027-02-01' };
  const CORN = { commodity: 'corn', symbol: 'ZCEH27', name: 'Corn' };
  const MICRO_CORN = { commodity: 'corn', symbol: 'MZCH27', name: 'Micro Corn', variant: 'micro' };
  const RESULTS = [
    ['2027-01-30T23:59:59.999', CORN, 1000],
    ...Array(30).fill(['2027-01-31T00:00:00.000', MICRO_CORN, 10]),
    ['2027-02-01T23:59:59.999', CORN, -50],
    ['2027-02-02T00:00:00.000', CORN, 7000],
  ];
  let call;
  let statement;

  beforeAll(async () => {
    const context = createIsolatedContext();
    const user = await createSampleUser(context, { phone: createPhoneNumber() });
    for (const contract of [CORN, MICRO_CORN]) {
      await getContracts(context.db).doc(contract.symbol).set(buildContract(contract));
    }
    for (const [time, contract, amountVnd] of RESULTS) {
      await commitPostings(context, user, [buildPnlPosting(contract, time, amountVnd)]);
    }
    call = createInProcessClient(context, user);
    statement = await call('getStatement', PERIOD);
  });

  test('the period runs from midnight to midnight in Vietnam', () => {
    expect(statement).toMatchObject({
      openingBalanceVnd: 1000,
      closingBalanceVnd: 1250,
      lineCount: 31,
    });
  });

  test('the daily results cover the days of the period in both months', () => {
    expect(statement.days).toEqual([
      { date: '2027-01-31', RealisedPnl: 300, Fee: 0 },
      { date: '2027-02-01', RealisedPnl: -50, Fee: 0 },
    ]);
  });

  test('the sizes of one commodity share a total under the standard product’s name', () => {
    expect(statement.commodities).toMatchObject([{ name: 'Corn', RealisedPnl: 250 }]);
  });

  test('the pages hold each line once, newest first', async () => {
    const lastPage = await call('listStatementLines', statement.nextRange);

    const sequences = [...statement.lines, ...lastPage.lines].map(line => line.sequence);
    expect(sequences).toEqual(Array.from({ length: 31 }, (_, index) => 32 - index));
    expect(lastPage.nextRange).toBeNull();
  });

  test('a period without entries carries the balance through', async () => {
    expect(await call('getStatement', { from: '2027-03-01', to: '2027-03-31' })).toMatchObject({
      openingBalanceVnd: 8250,
      closingBalanceVnd: 8250,
      lines: [],
      days: [],
    });
  });
});
