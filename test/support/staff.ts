import { getAudit } from '@phusa/backend/store/collections';
import { createSampleUser } from '../../dev/accounts/createSampleUser';
import { createIsolatedContext } from './stack';
import { createInProcessClient, createPhoneNumber } from './users';

/** Stores a user with `roles`, by default in an empty project. Its `call` runs in this process. */
export async function createIsolatedStaff(roles, context = createIsolatedContext()) {
  const user = await createSampleUser(context, {
    phone: createPhoneNumber(),
    kycState: 'None',
    roles,
  });
  return { ...user, context, db: context.db, call: createInProcessClient(context, user) };
}

export async function listAuditEntries(db, action) {
  return (await getAudit(db).where('action', '==', action).get()).docs.map(entry => entry.data());
}

/** Returns the sorted outcomes of concurrent `calls`: `Succeeded`, or the code of a refusal. */
export async function listOutcomes(calls) {
  const results = await Promise.allSettled(calls);
  return results.map(result => result.reason?.code ?? result.reason ?? 'Succeeded').sort();
}
