import type { Handler } from '../functions/types';
import { getUsers } from '../store/collections';
import { updateUser } from './updateUser';

/** Raising `sessionVersion` stops ID tokens at once; revoking alone would leave them valid for an hour. */
export const signOutAllDevices: Handler<'signOutAllDevices'> = async ({ db, auth }, caller) => {
  await updateUser(db, caller.id, async user => ({ sessionVersion: user.sessionVersion + 1 }));
  await auth.revokeRefreshTokens(caller.id);
};

/**
 * The Auth SDK drops its user after a revocation and after a server error alike, and gives no
 * reason. The app, which then has no token, asks here before it deletes the saved session.
 */
export const checkSession: Handler<'checkSession'> = async ({ db }, _caller, request) => {
  const user = (await getUsers(db).doc(request.userId).get()).data();
  if (user?.closedAt) {
    return { status: 'accountClosed' };
  }
  return { status: user?.sessionVersion === request.sessionVersion ? 'valid' : 'revoked' };
};
