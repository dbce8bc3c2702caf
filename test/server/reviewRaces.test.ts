import { listBankLinks } from '@phusa/backend/bankLinks/bankAccounts';
import { beforeAll, expect, test } from 'vitest';
import { createPendingApplicant, getDecisionRequest } from '../support/applicants';
import { getContext } from '../support/stack';
import { listOutcomes } from '../support/staff';
import { createInProcessClient, createTestUser } from '../support/users';

let callAsFirst;
let callAsSecond;

// Calls made in this process overlap, which the single process of the functions emulator prevents.
beforeAll(async () => {
  callAsFirst = createInProcessClient(
    getContext(),
    await createTestUser({ roles: ['operations'] }),
  );
  callAsSecond = createInProcessClient(
    getContext(),
    await createTestUser({ roles: ['operations'] }),
  );
});

test('of an approval and a rejection of one application, one succeeds', async () => {
  const decision = getDecisionRequest(await createPendingApplicant());

  const outcomes = await listOutcomes([
    callAsFirst('approveKyc', decision),
    callAsSecond('rejectKyc', { ...decision, reason: 'Blurred' }),
  ]);

  expect(outcomes).toEqual(['AlreadyHandled', 'Succeeded']);
});

test('of a verification and a rejection of one bank link, one succeeds', async () => {
  const [{ id }] = await listBankLinks(getContext().db, (await createPendingApplicant()).id);

  const outcomes = await listOutcomes([
    callAsFirst('verifyBankLink', { id }),
    callAsSecond('rejectBankLink', { id, reason: 'Another holder' }),
  ]);

  expect(outcomes).toEqual(['AlreadyHandled', 'Succeeded']);
});
