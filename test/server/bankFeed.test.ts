import { randomInt } from 'node:crypto';
import { getAccounts } from '@phusa/backend/store/collections';
import {
  MAX_BODY_BYTES,
  MAX_ROW_COUNT,
  SIGNATURE_HEADER,
  signFeedBody,
} from '@phusa/backend/transfers/bankFeedFormat';
import { getTransfers } from '@phusa/backend/transfers/collections';
import { createMemoCode } from '@phusa/core';
import { beforeAll, describe, expect, test } from 'vitest';
import { createBankReference, postToBankFeed } from '../../dev/bank/feedClient';
import { SAMPLE_TRANSFER_SETTINGS } from '../../dev/bank/sampleSettings';
import { getContext } from '../support/stack';
import {
  buildOwnTransfer,
  readBalance,
  readBankTransaction,
  sendBankTransfer,
} from '../support/transfers';
import { createTestUser } from '../support/users';

const AMOUNT_VND = 6_000_000;

async function createDepositor() {
  const user = await createTestUser();
  const row = {
    direction: 'in',
    reference: createBankReference(),
    accountNumber: SAMPLE_TRANSFER_SETTINGS.designatedBank.accountNumber,
    postedAt: '2027-01-07T22:32:01+07:00',
    ...(await buildOwnTransfer(user, AMOUNT_VND)),
  };
  return { user, row };
}

function postRows(transactions, extraFields = {}) {
  return postToBankFeed(getContext().config, JSON.stringify({ transactions, ...extraFields }));
}

test('a transfer with a mangled code from the client is credited', async () => {
  const { user, row } = await createDepositor();
  const memo = `MBVCB.123.${row.memo.slice(0, 5).toLowerCase()} ${row.memo.slice(5)}.CT tu 001`;

  const { outcome } = await sendBankTransfer({ ...row, memo });

  const transfers = await getTransfers(getContext().db).where('userId', '==', user.id).get();
  expect(outcome).toBe('credited');
  expect(await readBalance(user)).toBe(AMOUNT_VND);
  expect(transfers.docs.map(transfer => transfer.data())).toMatchObject([
    { status: 'Credited', amountVnd: AMOUNT_VND, memoCode: row.memo, bankReference: row.reference },
  ]);
});

test('a row repeated in one request is credited once', async () => {
  const { user, row } = await createDepositor();

  const { results } = await (await postRows([row, row])).json();

  expect(results.map(result => result.outcome)).toEqual(['credited', 'duplicate']);
  expect(await readBalance(user)).toBe(AMOUNT_VND);
});

test('two equal transfers with their own references are both credited', async () => {
  const { user, row } = await createDepositor();

  await postRows([row, { ...row, reference: createBankReference() }]);

  expect(await readBalance(user)).toBe(2 * AMOUNT_VND);
});

test('a known reference with another amount is queued once and not credited', async () => {
  const { user, row } = await createDepositor();
  const changedRow = { ...row, amountVnd: 1 };

  const { results } = await (await postRows([row, changedRow, changedRow])).json();

  expect(results.map(result => result.outcome)).toEqual(['credited', 'review', 'duplicate']);
  expect(await readBalance(user)).toBe(AMOUNT_VND);
});

test('a transfer to a closed account goes to review', async () => {
  const { user, row } = await createDepositor();
  await getAccounts(getContext().db).doc(user.id).update({ isClosed: true });

  await sendBankTransfer(row);

  expect(await readBankTransaction(row.reference)).toMatchObject({
    reviewReason: 'InactiveClient',
  });
});

describe('nothing is credited', () => {
  let user;
  let row;

  beforeAll(async () => {
    ({ user, row } = await createDepositor());
  });

  async function expectNothingStored() {
    expect(await readBankTransaction(row.reference)).toBeUndefined();
    expect(await readBalance(user)).toBe(0);
  }

  test.each([
    ['NoCode', () => ({ memo: 'NGUYEN VAN A Chuyen tien Ma giao dich Trace123456 Trace 123456' })],
    ['NoCode', () => ({ memo: null })],
    ['SeveralCodes', () => ({ memo: `${row.memo} ${createMemoCode(randomInt)}` })],
    ['UnknownCode', () => ({ memo: createMemoCode(randomInt) })],
    ['SenderMismatch', () => ({ senderName: 'NGUOI KHAC' })],
    ['UnknownSender', () => ({ senderName: ' ' })],
    ['OtherAccount', () => ({ accountNumber: '999999' })],
  ])('for a transfer that goes to review as %s', async (reviewReason, getOverrides) => {
    const reference = createBankReference();

    await sendBankTransfer({ ...row, reference, ...getOverrides() });

    expect(await readBankTransaction(reference)).toMatchObject({
      status: 'Unmatched',
      reviewReason,
      amountVnd: AMOUNT_VND,
    });
    expect(await readBalance(user)).toBe(0);
  });

  test('for an outgoing row', async () => {
    expect((await sendBankTransfer({ ...row, direction: 'out' })).outcome).toBe('ignored');
    await expectNothingStored();
  });

  test.each([
    ['no signature', () => undefined],
    ['a truncated signature', (body, secret) => signFeedBody(body, secret).slice(0, -1)],
    ['a signature with another secret', body => signFeedBody(body, 'another secret')],
    ['the signature of another body', (_body, secret) => signFeedBody('{}', secret)],
  ])('for a request with %s', async (_description, createSignature) => {
    const { functionsUrl, bankFeedSecret } = getContext().config;
    const body = JSON.stringify({ transactions: [row] });
    const signature = createSignature(body, bankFeedSecret);
    const headers = {
      'content-type': 'application/json',
      ...(signature ? { [SIGNATURE_HEADER]: signature } : {}),
    };

    const response = await fetch(`${functionsUrl}/bankFeed`, { method: 'POST', headers, body });

    expect(response.status).toBe(401);
    await expectNothingStored();
  });

  test.each([
    ['amountVnd', '6.000.000'],
    ['amountVnd', 1.5],
    ['amountVnd', -1],
    ['amountVnd', 1e15],
    ['reference', '--'],
    ['reference', undefined],
    ['accountNumber', 123456],
    ['direction', 'credit'],
    ['postedAt', '2027-01-07 22:32:01'],
  ])('for a request whose second row has the %s %j', async (field, value) => {
    const response = await postRows([row, { ...row, [field]: value }]);

    expect(response.status).toBe(400);
    expect((await response.json()).error).toContain(`transactions[1].${field}`);
    await expectNothingStored();
  });

  test('for truncated JSON', async () => {
    const body = JSON.stringify({ transactions: [row] }).slice(0, -1);

    expect((await postToBankFeed(getContext().config, body)).status).toBe(400);
    await expectNothingStored();
  });

  test('for too many rows', async () => {
    expect((await postRows(Array(MAX_ROW_COUNT + 1).fill(row))).status).toBe(400);
    await expectNothingStored();
  });

  test('for an oversized body', async () => {
    expect((await postRows([row], { padding: ' '.repeat(MAX_BODY_BYTES) })).status).toBe(413);
    await expectNothingStored();
  });
});
