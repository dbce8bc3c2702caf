import { getUsers } from '@phusa/backend/store/collections';
import { callables } from '@phusa/core';
import { expect, test } from 'vitest';
import { getContext } from '../support/stack';
import { callSignedOut, createTestUser } from '../support/users';

const protectedNames = Object.keys(callables).filter(name => callables[name].access !== 'public');

test.each(protectedNames)('%s refuses a signed-out caller', async name => {
  await expect(callSignedOut(name, {})).rejects.toMatchObject({ code: 'Unauthenticated' });
});

test('a token of an older session version is refused', async () => {
  const user = await createTestUser();
  await getUsers(getContext().db).doc(user.id).update({ sessionVersion: 1 });

  await expect(user.call('cancelOrder', { id: 'a' })).rejects.toMatchObject({
    code: 'SessionRevoked',
  });
});

test('a malformed request is refused with the name of the field', async () => {
  const user = await createTestUser();

  await expect(user.call('cancelOrder', { id: '../users/a' })).rejects.toMatchObject({
    code: 'InvalidRequest',
    details: { field: 'id' },
  });
});
