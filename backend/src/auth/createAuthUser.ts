import type { FunctionsContext } from '../context';
import { getUsers } from '../store/collections';

/**
 * Creates the Auth record of `phone` and returns its uid. The Admin SDK resends a request after a
 * timeout or a connection reset, and the resent request fails if the first one was applied. The
 * uid is therefore chosen here, so that such a record is recognised as this call's own.
 */
export async function createAuthUser(
  { auth, db }: FunctionsContext,
  phone: string,
  uid: string = getUsers(db).doc().id,
): Promise<string> {
  try {
    await auth.createUser({ uid, phoneNumber: phone });
  } catch (error) {
    const { users } = await auth.getUsers([{ uid }]);
    if (users[0]?.phoneNumber !== phone) {
      throw error;
    }
  }
  return uid;
}
