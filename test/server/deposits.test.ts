import { getBankTransactions } from '@phusa/backend/transfers/collections';
import { DUPLICATE_WINDOW_MS } from '@phusa/backend/transfers/findDuplicate';
import { beforeAll, describe, expect, test } from 'vitest';
import { createSampleUser } from '../../dev/accounts/createSampleUser';
import { createBankReference } from '../../dev/bank/feedClient';
import { SAMPLE_TRANSFER_SETTINGS } from '../../dev/bank/sampleSettings';
import { createMovableClock } from '../../dev/stack/movableClock';
import { createIsolatedContext, getContext } from '../support/stack';
import {
  buildOwnTransfer,
  listAuditedActions,
  readBalance,
  readBankTransaction,
  sendBankTransfer,
} from '../support/transfers';
import { createInProcessClient, createPhoneNumber, createTestUser } from '../support/users';

const AMOUNT_VND = 6_000_000;

let staff;

beforeAll(async () => {
  staff = await createTestUser({ roles: ['operations'] });
});

async function createUnmatchedDeposit(overrides = {}) {
  const transfer = { amountVnd: AMOUNT_VND, memo: 'chuyen tien', ...overrides };
  return (await sendBankTransfer(transfer)).bankReference;
}

function buildConfirmation(user, bankReference = createBankReference()) {
  return { userId: user.id, amountVnd: AMOUNT_VND, bankReference };
}

function confirmDeposit(user, bankReference = createBankReference()) {
  return staff.call('confirmDeposit', buildConfirmation(user, bankReference));
}

describe('getDepositInfo', () => {
  test('gives the designated bank and the same code each time', async () => {
    const user = await createTestUser();

    const { memoCode } = await user.call('getDepositInfo', {});

    expect(await user.call('getDepositInfo', {})).toEqual({
      ...SAMPLE_TRANSFER_SETTINGS.designatedBank,
      memoCode,
    });
  });

  test('refuses a client who is not verified', async () => {
    const user = await createTestUser({ kycState: 'None' });

    await expect(user.call('getDepositInfo', {})).rejects.toMatchObject({ code: 'NotActive' });
  });

  test('refuses until operations has named a bank', async () => {
    const context = createIsolatedContext();
    const user = await createSampleUser(context, { phone: createPhoneNumber() });

    await expect(createInProcessClient(context, user)('getDepositInfo', {})).rejects.toMatchObject({
      code: 'DepositsUnavailable',
    });
  });
});

describe('a deposit that staff confirm', () => {
  test('is credited and audited', async () => {
    const user = await createTestUser();

    const { id } = await confirmDeposit(user);

    expect(await readBalance(user)).toBe(AMOUNT_VND);
    expect(await listAuditedActions(`bankTransactions/${id}`)).toEqual(['confirmDeposit']);
  });

  test('is not credited again when the feed spells its reference differently', async () => {
    const user = await createTestUser();
    const reference = createBankReference();
    await confirmDeposit(user, ` ${reference.replace('FT', 'ft - ')}`);

    const transfer = await buildOwnTransfer(user, AMOUNT_VND);
    const { outcome } = await sendBankTransfer({ ...transfer, reference });

    expect(outcome).toBe('duplicate');
    expect(await readBalance(user)).toBe(AMOUNT_VND);
  });

  test('under a mistyped reference makes the feed’s row a duplicate that staff can dismiss', async () => {
    const user = await createTestUser();
    const confirmed = await confirmDeposit(user);

    const { bankReference: id } = await sendBankTransfer(await buildOwnTransfer(user, AMOUNT_VND));

    expect(await staff.call('dismissDeposit', { id })).toMatchObject({
      status: 'Dismissed',
      duplicateOfId: confirmed.id,
    });
    expect(await readBalance(user)).toBe(AMOUNT_VND);
  });

  test('accounts for only one of two equal rows from the feed', async () => {
    const user = await createTestUser();
    const transfer = await buildOwnTransfer(user, AMOUNT_VND);
    await confirmDeposit(user);
    const firstId = await createUnmatchedDeposit(transfer);
    const secondId = await createUnmatchedDeposit(transfer);
    await staff.call('dismissDeposit', { id: firstId });

    await expect(staff.call('dismissDeposit', { id: secondId })).rejects.toMatchObject({
      code: 'NotDuplicate',
    });
  });

  test('does not hide another client’s transfer with that reference', async () => {
    const [user, sender] = await Promise.all([createTestUser(), createTestUser()]);
    const { id } = await confirmDeposit(user);

    await sendBankTransfer({ ...(await buildOwnTransfer(sender, AMOUNT_VND)), reference: id });

    const queued = await getBankTransactions(getContext().db)
      .where('duplicateOfId', '==', id)
      .get();
    expect(queued.docs.map(doc => doc.data())).toMatchObject([
      { status: 'Unmatched', userId: sender.id },
    ]);
  });

  test('is refused when the feed has already credited it', async () => {
    const user = await createTestUser();
    const { bankReference } = await sendBankTransfer(await buildOwnTransfer(user, AMOUNT_VND));

    await expect(confirmDeposit(user, bankReference)).rejects.toMatchObject({
      code: 'AlreadyHandled',
    });
  });

  test('is refused when the feed has credited that amount under another reference', async () => {
    const user = await createTestUser();
    const { bankReference } = await sendBankTransfer(await buildOwnTransfer(user, AMOUNT_VND));

    await expect(confirmDeposit(user)).rejects.toMatchObject({
      code: 'LikelyDuplicate',
      details: { duplicateOfId: bankReference },
    });
    expect(await readBalance(user)).toBe(AMOUNT_VND);
  });

  test('is credited once when two requests state that it is separate from the same deposit', async () => {
    const user = await createTestUser();
    const { id: separateFromId } = await confirmDeposit(user);
    const confirmSeparate = () =>
      staff.call('confirmDeposit', { ...buildConfirmation(user), separateFromId });

    await Promise.allSettled([confirmSeparate(), confirmSeparate()]);

    expect(await readBalance(user)).toBe(2 * AMOUNT_VND);
  });

  test('is credited when the equal deposit is older than the duplicate window', async () => {
    const user = await createTestUser();
    const { createdAt } = await confirmDeposit(user);
    const clock = createMovableClock(createdAt + DUPLICATE_WINDOW_MS + 1);

    await createInProcessClient({ ...getContext(), clock }, staff)(
      'confirmDeposit',
      buildConfirmation(user),
    );

    expect(await readBalance(user)).toBe(2 * AMOUNT_VND);
  });

  test('is refused for their own account', async () => {
    await expect(confirmDeposit(staff)).rejects.toMatchObject({ code: 'SelfApproval' });
  });
});

describe('a row without a code, assigned to a client whose equal deposit staff confirmed', () => {
  async function attemptAssignment() {
    const [user, id] = await Promise.all([createTestUser(), createUnmatchedDeposit()]);
    const { id: confirmedId } = await confirmDeposit(user);
    const refusal = await staff
      .call('assignDeposit', { id, userId: user.id })
      .catch(error => error);
    return { user, id, confirmedId, refusal };
  }

  test('is refused as a likely duplicate', async () => {
    const { user, confirmedId, refusal } = await attemptAssignment();

    expect(refusal).toMatchObject({
      code: 'LikelyDuplicate',
      details: { duplicateOfId: confirmedId },
    });
    expect(await readBalance(user)).toBe(AMOUNT_VND);
  });

  test('can then be dismissed', async () => {
    const { id } = await attemptAssignment();

    expect(await staff.call('dismissDeposit', { id })).toMatchObject({ status: 'Dismissed' });
  });

  test('is credited when staff state that it is separate', async () => {
    const { user, id, confirmedId } = await attemptAssignment();

    await staff.call('assignDeposit', { id, userId: user.id, separateFromId: confirmedId });

    expect(await readBalance(user)).toBe(2 * AMOUNT_VND);
  });
});

describe('an unmatched deposit', () => {
  test('is credited to the client that staff assign it to', async () => {
    const [user, id] = await Promise.all([createTestUser(), createUnmatchedDeposit()]);

    await staff.call('assignDeposit', { id, userId: user.id });

    expect(await readBalance(user)).toBe(AMOUNT_VND);
    expect(await listAuditedActions(`bankTransactions/${id}`)).toEqual(['assignDeposit']);
  });

  test('cannot be assigned once it is returned', async () => {
    const [user, id] = await Promise.all([createTestUser(), createUnmatchedDeposit()]);
    await staff.call('returnDeposit', { id, bankReference: createBankReference() });

    await expect(staff.call('assignDeposit', { id, userId: user.id })).rejects.toMatchObject({
      code: 'AlreadyHandled',
      details: { status: 'Returned' },
    });
  });

  test('stays in the queue when its client is not verified', async () => {
    const user = await createTestUser({ kycState: 'None' });
    const id = await createUnmatchedDeposit();

    await expect(staff.call('assignDeposit', { id, userId: user.id })).rejects.toMatchObject({
      code: 'NotActive',
    });
    expect(await readBankTransaction(id)).toMatchObject({ status: 'Unmatched' });
  });

  test('cannot be assigned by staff to themselves', async () => {
    const id = await createUnmatchedDeposit();

    await expect(staff.call('assignDeposit', { id, userId: staff.id })).rejects.toMatchObject({
      code: 'SelfApproval',
    });
  });

  test('cannot be returned by the staff member whose code it carries', async () => {
    const { memo } = await buildOwnTransfer(staff, AMOUNT_VND);
    const id = await createUnmatchedDeposit({ memo });

    await expect(staff.call('returnDeposit', { id, bankReference: 'FT1' })).rejects.toMatchObject({
      code: 'SelfApproval',
    });
  });

  test('cannot be dismissed unless it is a possible duplicate', async () => {
    const id = await createUnmatchedDeposit();

    await expect(staff.call('dismissDeposit', { id })).rejects.toMatchObject({
      code: 'NotDuplicate',
    });
  });
});
