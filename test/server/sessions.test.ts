import { listBankLinks, readBankAccount } from '@phusa/backend/bankLinks/bankAccounts';
import { readIdDetails, readPhotos } from '@phusa/backend/kyc/documents';
import { getAccounts } from '@phusa/backend/store/collections';
import { describe, expect, test } from 'vitest';
import { createFunctionsClient, exchangeCustomToken } from '../../dev/stack/functionsClient';
import {
  createApplicantWithPhotos,
  createPendingApplicant,
  getDecisionRequest,
  readUser,
  submitIdDetails,
} from '../support/applicants';
import { drainGateway, listTestContract } from '../support/market';
import { getContext, getPorts, runCommand } from '../support/stack';
import { withdrawAmount } from '../support/transfers';
import {
  callSignedOut,
  createInProcessClient,
  createTestUser,
  readLatestOtp,
} from '../support/users';

async function signInWithOtp(phone) {
  await callSignedOut('requestOtp', { phone });
  return callSignedOut('verifyOtp', { phone, code: await readLatestOtp(phone) });
}

async function getSessionStatus({ id, sessionVersion }) {
  return (await callSignedOut('checkSession', { userId: id, sessionVersion })).status;
}

describe('signing out of all devices', () => {
  test('callables refuse the older token at once', async () => {
    const user = await createTestUser();

    await user.call('signOutAllDevices', {});

    await expect(user.call('closeAccount', {})).rejects.toMatchObject({ code: 'SessionRevoked' });
  });

  test('checkSession tells a revoked session from a valid one', async () => {
    const user = await createTestUser();

    expect(await getSessionStatus(user)).toBe('valid');
    await user.call('signOutAllDevices', {});
    expect(await getSessionStatus(user)).toBe('revoked');
  });

  test('a later sign-in gets a working token', async () => {
    const user = await createTestUser();
    await user.call('signOutAllDevices', {});

    const { customToken } = await signInWithOtp(user.phone);

    const call = createFunctionsClient(
      getPorts(),
      await exchangeCustomToken(getPorts(), customToken),
    );
    await expect(call('signOutAllDevices', {})).resolves.toBeNull();
  });
});

describe('closing an account', () => {
  test('is refused with money in it', async () => {
    const user = await createTestUser({ balanceVnd: 1 });

    await expect(user.call('closeAccount', {})).rejects.toMatchObject({ code: 'HasBalance' });
  });

  test.each([
    [{ type: 'Market' }, 'HasPositions'],
    [{ type: 'Limit', price: 180 }, 'HasOpenOrders'],
  ])('after the order %o is refused with %s', async (terms, code) => {
    const user = await createTestUser({ balanceVnd: 1_000_000_000 });
    const { symbol } = await listTestContract();
    await user.call('placeOrder', { id: 'order', symbol, side: 'Buy', qty: 1, ...terms });
    await drainGateway();

    await expect(user.call('closeAccount', {})).rejects.toMatchObject({ code });
  });

  test('is refused while a withdrawal could still be returned', async () => {
    const user = await createTestUser({ balanceVnd: 1_000_000 });
    await withdrawAmount(user, 1_000_000);

    await expect(user.call('closeAccount', {})).rejects.toMatchObject({
      code: 'HasPendingWithdrawal',
    });
  });

  test('marks the account closed and ends its sessions', async () => {
    const user = await createTestUser();

    await user.call('closeAccount', {});

    expect((await getAccounts(getContext().db).doc(user.id).get()).get('isClosed')).toBe(true);
    expect(await getSessionStatus(user)).toBe('accountClosed');
    await expect(user.call('closeAccount', {})).rejects.toMatchObject({ code: 'SessionRevoked' });
  });

  test('frees the phone number and the ID number', async () => {
    const applicant = await createPendingApplicant();

    await applicant.call('closeAccount', {});

    expect((await signInWithOtp(applicant.phone)).isNewUser).toBe(true);
    expect(await submitIdDetails(await createApplicantWithPhotos(), applicant.idNumber)).toEqual(
      {},
    );
  });

  test('is finished by the next sign-in if it was interrupted', async () => {
    const user = await createTestUser();
    const auth = { deleteUser: () => Promise.reject(new Error('Auth is unavailable')) };
    const call = createInProcessClient({ ...getContext(), auth }, user);
    await expect(call('closeAccount', {})).rejects.toThrow('Auth is unavailable');

    expect(await signInWithOtp(user.phone)).toMatchObject({
      isNewUser: true,
      user: { closedAt: null },
    });
  });

  test('deletes all personal data of an applicant who was never approved', async () => {
    const { db } = getContext();
    const applicant = await createPendingApplicant();
    const [link] = await listBankLinks(db, applicant.id);

    await applicant.call('closeAccount', {});

    expect(await readUser(applicant)).toMatchObject({ phone: '', email: '', fullName: '' });
    await expect(readPhotos(db, applicant.id)).rejects.toMatchObject({ code: 'NotFound' });
    await expect(readIdDetails(db, applicant.id)).rejects.toMatchObject({ code: 'NotFound' });
    await expect(readBankAccount(db, link.id)).rejects.toMatchObject({ code: 'NotFound' });
  });

  test("keeps an approved client's identity records, but not the email or bank links", async () => {
    const { db } = getContext();
    const client = await createPendingApplicant();
    await runCommand('approveKyc', getDecisionRequest(client));

    await client.call('closeAccount', {});

    expect(await readUser(client)).toMatchObject({ email: '', fullName: client.fullName });
    expect((await readIdDetails(db, client.id)).idNumber).toBe(client.idNumber);
    expect(await listBankLinks(db, client.id)).toEqual([]);
  });
});
