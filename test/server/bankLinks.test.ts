import { listBankLinks } from '@phusa/backend/bankLinks/bankAccounts';
import { getAudit } from '@phusa/backend/store/collections';
import { MAX_BANK_LINKS } from '@phusa/core';
import { beforeAll, beforeEach, expect, test } from 'vitest';
import { buildBankAccount } from '../support/applicants';
import { getContext } from '../support/stack';
import { createTestUser, readLatestOtp } from '../support/users';

let staff, client;

beforeAll(async () => {
  staff = await createTestUser({ roles: ['operations'] });
});

beforeEach(async () => {
  client = await createTestUser();
});

async function readAddedLink(user) {
  return (await listBankLinks(getContext().db, user.id)).find(link => !link.isFromOnboarding);
}

async function addLink(user, bankAccount = buildBankAccount(user)) {
  await user.call('requestBankLinkOtp', bankAccount);
  await user.call('addBankLink', { ...bankAccount, code: await readLatestOtp(user.phone) });
  return readAddedLink(user);
}

test('a link added with its code is masked and unverified', async () => {
  expect(await addLink(client)).toEqual({
    id: expect.any(String),
    userId: client.id,
    bankCode: '970407',
    accountNumberMasked: '•••• 7890',
    holderName: 'TAI KHOAN MAU',
    verified: false,
    rejectionReason: null,
    isFromOnboarding: false,
    createdAt: expect.any(Number),
  });
});

test('the code for one account does not link another', async () => {
  await client.call('requestBankLinkOtp', buildBankAccount(client));
  const code = await readLatestOtp(client.phone);

  await expect(
    client.call('addBankLink', { ...buildBankAccount(client, '999888777'), code }),
  ).rejects.toMatchObject({ code: 'WrongCode' });
});

test('a sign-in code links nothing', async () => {
  await client.call('requestOtp', { phone: client.phone });
  const code = await readLatestOtp(client.phone);

  await expect(
    client.call('addBankLink', { ...buildBankAccount(client), code }),
  ).rejects.toMatchObject({ code: 'CodeExpired' });
});

test("an account in someone else's name is refused", async () => {
  const bankAccount = { ...buildBankAccount(client), holderName: 'NGUOI KHAC' };

  await expect(addLink(client, bankAccount)).rejects.toMatchObject({ code: 'HolderNameMismatch' });
});

test('an account is not linked twice, however it is typed', async () => {
  await addLink(client);

  await expect(
    addLink(client, buildBankAccount(client, '1900 1234 567 890')),
  ).rejects.toMatchObject({
    code: 'BankAlreadyLinked',
  });
});

test('a client has at most five links', async () => {
  for (let linkCount = 1; linkCount < MAX_BANK_LINKS; linkCount += 1) {
    await addLink(client, buildBankAccount(client, `10000000${linkCount}`));
  }

  await expect(addLink(client)).rejects.toMatchObject({ code: 'TooManyBankLinks' });
});

test("a client cannot remove another client's link", async () => {
  const { id } = await addLink(await createTestUser());

  await expect(client.call('removeBankLink', { id })).rejects.toMatchObject({ code: 'NotFound' });
});

test.each(['getBankLinkAccount', 'verifyBankLink', 'rejectBankLink'])(
  '%s is refused to the owner of the link',
  async name => {
    const { id } = await addLink(client);

    await expect(client.call(name, { id, reason: 'Closed' })).rejects.toMatchObject({
      code: 'Forbidden',
    });
  },
);

test('operations reads the full number', async () => {
  const { id } = await addLink(client);

  expect((await staff.call('getBankLinkAccount', { id })).accountNumber).toBe('19001234567890');
});

test.each(['verifyBankLink', 'rejectBankLink'])(
  'after %s the full number is refused',
  async name => {
    const { id } = await addLink(client);
    await staff.call(name, { id, reason: 'Closed' });

    await expect(staff.call('getBankLinkAccount', { id })).rejects.toMatchObject({
      code: 'AlreadyHandled',
    });
  },
);

test('verification is stored with an audit entry', async () => {
  const { id } = await addLink(client);

  await staff.call('verifyBankLink', { id });

  const entries = await getAudit(getContext().db).where('target', '==', `bankLinks/${id}`).get();
  expect((await readAddedLink(client)).verified).toBe(true);
  expect(entries.docs.map(entry => entry.data())).toMatchObject([
    { actorId: staff.id, action: 'verifyBankLink', after: { verified: true } },
  ]);
});

test('a rejected link cannot then be verified', async () => {
  const { id } = await addLink(client);
  await staff.call('rejectBankLink', { id, reason: 'Closed' });

  await expect(staff.call('verifyBankLink', { id })).rejects.toMatchObject({
    code: 'AlreadyHandled',
  });
});

test('staff cannot verify their own link', async () => {
  const { id } = await addLink(staff);

  await expect(staff.call('verifyBankLink', { id })).rejects.toMatchObject({
    code: 'SelfApproval',
  });
});
