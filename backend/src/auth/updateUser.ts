import { Refusal, type User } from '@phusa/core';
import type { Firestore, WriteBatch } from 'firebase-admin/firestore';
import { getUsers } from '../store/collections';
import { retryOnConflict } from '../store/retryOnConflict';

/**
 * Commits the fields that `decide` returns together with the writes that it adds to `batch`, or
 * nothing when it returns null. `decide` runs again if the user changed in the meantime.
 */
export function updateUser(
  db: Firestore,
  userId: string,
  decide: (user: User, batch: WriteBatch) => Promise<Partial<User> | null>,
): Promise<User> {
  const userRef = getUsers(db).doc(userId);
  return retryOnConflict(async () => {
    const snapshot = await userRef.get();
    const user = snapshot.data();
    if (!user || user.closedAt !== null) {
      throw new Refusal('NotFound');
    }
    const batch = db.batch();
    const changes = await decide(user, batch);
    if (changes) {
      await batch.update(userRef, changes, { lastUpdateTime: snapshot.updateTime }).commit();
    }
    return { ...user, ...changes };
  });
}
