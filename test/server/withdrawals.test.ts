import { listBankLinks, readBankAccount } from '@phusa/backend/bankLinks/bankAccounts';
import { getBoardRef, getQuoteDetails } from '@phusa/backend/market/readMarket';
import { getAccounts, getBankLinks, getContracts } from '@phusa/backend/store/collections';
import { encodeBoardRows, HOUR_MS } from '@phusa/core';
import { beforeAll, describe, expect, test } from 'vitest';
import { buildContract, buildQuote } from '../../core/test/builders';
import { createSampleUser } from '../../dev/accounts/createSampleUser';
import { SAMPLE_TRANSFER_SETTINGS } from '../../dev/bank/sampleSettings';
import { createMovableClock } from '../../dev/stack/movableClock';
import { listTestContract } from '../support/market';
import { createIsolatedContext, getContext, runCommand } from '../support/stack';
import {
  listAuditedActions,
  payWithdrawal,
  prepareWithdrawal,
  readBalance,
  withdrawAmount,
} from '../support/transfers';
import { createInProcessClient, createPhoneNumber, createTestUser } from '../support/users';

const BALANCE_VND = 5_000_000;
const AMOUNT_VND = 3_000_000;

let staff;

beforeAll(async () => {
  staff = await createTestUser({ roles: ['operations'], balanceVnd: BALANCE_VND });
});

function createClient() {
  return createTestUser({ balanceVnd: BALANCE_VND });
}

async function createWithdrawal(status = 'Requested') {
  const user = await createClient();
  const transfer = await withdrawAmount(user, AMOUNT_VND);
  if (status === 'Processing') {
    await staff.call('advanceWithdrawal', { id: transfer.id, status });
  }
  return { user, ...transfer };
}

describe('confirmation', () => {
  test('takes the amount from the balance', async () => {
    const { user, status } = await createWithdrawal();

    expect(status).toBe('Requested');
    expect(await readBalance(user)).toBe(BALANCE_VND - AMOUNT_VND);
  });

  test('is asked for by an SMS that names the amount and the account', async () => {
    const user = await createClient();

    await prepareWithdrawal(user, AMOUNT_VND);

    const [{ text }] = await runCommand('listSms', { to: user.phone });
    expect(text).toMatch(/withdraw 3,000,000 VND to Vietcombank \*\d{4}/);
  });

  test.each([{ amountVnd: AMOUNT_VND + 1 }, { bankLinkId: 'another' }, { id: 'another' }])(
    'treats the code as wrong after the change %j',
    async change => {
      const user = await createClient();
      const request = await prepareWithdrawal(user, AMOUNT_VND);

      await expect(user.call('confirmWithdrawal', { ...request, ...change })).rejects.toMatchObject(
        {
          code: 'WrongCode',
        },
      );
    },
  );

  test('can be repeated without a second debit', async () => {
    const user = await createClient();
    const request = await prepareWithdrawal(user, 1_000_000);
    const transfer = await user.call('confirmWithdrawal', request);

    expect(await user.call('confirmWithdrawal', request)).toEqual(transfer);
    expect(await readBalance(user)).toBe(BALANCE_VND - 1_000_000);
  });

  test('checks the limit again', async () => {
    const [user, { symbol }] = await Promise.all([createClient(), listTestContract()]);
    const request = await prepareWithdrawal(user, AMOUNT_VND);
    await user.call('placeOrder', {
      id: 'a',
      symbol,
      side: 'Buy',
      type: 'Limit',
      qty: 1,
      price: 180,
    });

    await expect(user.call('confirmWithdrawal', request)).rejects.toMatchObject({
      code: 'ExceedsFreeMargin',
      details: { withdrawableVnd: 1_000_000 },
    });
  });
});

describe('a request', () => {
  async function buildRequest(context, user) {
    const [link] = await listBankLinks(context.db, user.id);
    return { id: 'a', amountVnd: 1, bankLinkId: link.id };
  }

  test('to another client’s bank link is refused', async () => {
    const user = await createClient();
    const request = await buildRequest(getContext(), staff);

    await expect(user.call('requestWithdrawalOtp', request)).rejects.toMatchObject({
      code: 'NotFound',
    });
  });

  test('to a link added after onboarding waits for the configured time', async () => {
    const clock = createMovableClock();
    const context = { ...getContext(), clock };
    const user = await createSampleUser(context, { phone: createPhoneNumber(), balanceVnd: 1 });
    const request = await buildRequest(context, user);
    await getBankLinks(context.db).doc(request.bankLinkId).update({ isFromOnboarding: false });
    const requestOtp = () => createInProcessClient(context, user)('requestWithdrawalOtp', request);
    const usableAt = clock.now() + SAMPLE_TRANSFER_SETTINGS.newBankLinkWaitHours * HOUR_MS;

    await expect(requestOtp()).rejects.toMatchObject({
      code: 'BankLinkTooNew',
      details: { usableAt },
    });
    clock.setTime(usableAt);
    await expect(requestOtp()).resolves.toBeUndefined();
  });

  test('is refused once a session is due that a stopped gateway never opened', async () => {
    const clock = createMovableClock();
    const context = { ...createIsolatedContext(), clock };
    const { db } = context;
    const contract = buildContract();
    const profile = { phone: createPhoneNumber(), balanceVnd: BALANCE_VND };
    const user = await createSampleUser(context, profile);
    const exposure = { netQty: 1, avgPrice: 3740, openBuyQty: 0, openSellQty: 0 };
    const rows = encodeBoardRows([buildQuote({ isSessionOpen: false, isFeedFresh: false })]);
    await db
      .batch()
      .set(getContracts(db).doc(contract.symbol), contract)
      .set(getBoardRef(db), { rows })
      .set(getQuoteDetails(db).doc(contract.symbol), { sessionChangesAt: clock.now() + HOUR_MS })
      .update(getAccounts(db).doc(user.id), { exposures: { [contract.symbol]: exposure } })
      .commit();
    const request = await buildRequest(context, user);
    const requestOtp = () => createInProcessClient(context, user)('requestWithdrawalOtp', request);

    await expect(requestOtp()).resolves.toBeUndefined();
    clock.advance(HOUR_MS);
    await expect(requestOtp()).rejects.toMatchObject({ code: 'StalePrices' });
  });
});

describe('cancelling', () => {
  test('twice returns the money once', async () => {
    const { user, id } = await createWithdrawal();

    await user.call('cancelWithdrawal', { id });

    expect(await user.call('cancelWithdrawal', { id })).toMatchObject({ status: 'Cancelled' });
    expect(await readBalance(user)).toBe(BALANCE_VND);
  });

  test('is refused once the withdrawal is Processing', async () => {
    const { user, id } = await createWithdrawal('Processing');

    await expect(user.call('cancelWithdrawal', { id })).rejects.toMatchObject({
      code: 'NotCancellable',
    });
  });

  test('another client’s withdrawal is refused', async () => {
    const { id } = await createWithdrawal();

    await expect(staff.call('cancelWithdrawal', { id })).rejects.toMatchObject({
      code: 'NotFound',
    });
  });
});

describe('staff', () => {
  function failWithdrawal(id) {
    return staff.call('advanceWithdrawal', { id, status: 'Failed', failureReason: 'BankRejected' });
  }

  test('pay a withdrawal without a second debit', async () => {
    const { user, id } = await createWithdrawal();

    expect(await payWithdrawal(staff, id)).toMatchObject({ status: 'Paid' });
    expect(await readBalance(user)).toBe(BALANCE_VND - AMOUNT_VND);
  });

  test('return the money of a failed withdrawal once', async () => {
    const { user, id } = await createWithdrawal('Processing');

    await failWithdrawal(id);

    await expect(failWithdrawal(id)).rejects.toMatchObject({ code: 'AlreadyHandled' });
    expect(await readBalance(user)).toBe(BALANCE_VND);
  });

  test('cannot fail a withdrawal that is Paid', async () => {
    const { id } = await createWithdrawal();
    await payWithdrawal(staff, id);

    await expect(failWithdrawal(id)).rejects.toMatchObject({ code: 'AlreadyHandled' });
  });

  test('cannot process their own withdrawal', async () => {
    const { id } = await withdrawAmount(staff, AMOUNT_VND);

    await expect(payWithdrawal(staff, id)).rejects.toMatchObject({ code: 'SelfApproval' });
  });

  test('get the full account number, with an audit entry, also after its link is removed', async () => {
    const { user, id, bankLinkId } = await createWithdrawal('Processing');
    const bankAccount = await readBankAccount(getContext().db, bankLinkId);
    await user.call('removeBankLink', { id: bankLinkId });

    expect(await staff.call('revealPayoutAccount', { id })).toEqual(bankAccount);
    expect(await listAuditedActions(`transfers/${id}`)).toContain('revealPayoutAccount');
  });

  test('do not get the account number of a withdrawal that a colleague is paying', async () => {
    const { id } = await createWithdrawal('Processing');
    const colleague = await createTestUser({ roles: ['operations'] });

    await expect(colleague.call('revealPayoutAccount', { id })).rejects.toMatchObject({
      code: 'AlreadyHandled',
    });
  });
});
