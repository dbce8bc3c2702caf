import { updateAccount } from '@phusa/backend/accounts/updateAccount';
import { getAccounts, getUsers } from '@phusa/backend/store/collections';
import { expect, test } from 'vitest';
import { getContext } from '../support/stack';
import { createTestUser } from '../support/users';

test('decides again when another process commits first', async () => {
  const { db } = getContext();
  const user = await createTestUser();
  const seenVersions = [];

  await updateAccount(db, user.id, async account => {
    seenVersions.push(account.version);
    if (account.version === 0) {
      await getAccounts(db).doc(user.id).update({ version: 1 });
    }
    return { account, result: null };
  });

  expect(seenVersions).toEqual([0, 1]);
  expect((await getAccounts(db).doc(user.id).get()).get('version')).toBe(2);
});

test('commits no write when the decision throws', async () => {
  const { db } = getContext();
  const user = await createTestUser();

  const update = updateAccount(db, user.id, async (_account, batch) => {
    batch.update(getUsers(db).doc(user.id), { fullName: 'Changed' });
    throw new Error('refused');
  });

  await expect(update).rejects.toThrow('refused');
  expect((await getUsers(db).doc(user.id).get()).get('fullName')).toBe(user.fullName);
});
