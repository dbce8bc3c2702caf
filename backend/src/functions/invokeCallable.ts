import {
  type CallableName,
  callables,
  type CallableSpec,
  Refusal,
  type Role,
  type User,
} from '@phusa/core';
import type { FunctionsContext } from '../context';
import { getStaff, getUsers } from '../store/collections';
import { handlers } from './registry';
import type { AnonymousCaller } from './types';

export type Invocation = {
  /** From the verified ID token, or null when signed out. */
  identity: { userId: string; sessionVersion: unknown } | null;
  ipAddress: string;
  data: unknown;
};

type UntypedHandler = (
  context: FunctionsContext,
  caller: User | AnonymousCaller,
  request: unknown,
) => Promise<unknown>;

/** Checks access, then the request's shape, then runs the handler. Throws a `Refusal`. */
export async function invokeCallable(
  context: FunctionsContext,
  name: CallableName,
  { identity, ipAddress, data }: Invocation,
): Promise<unknown> {
  const { access, request } = callables[name] as CallableSpec;
  const caller =
    access === 'public' ? { ipAddress } : await authorizeUser(context, identity, access);
  const parsed = request.safeParse(data);
  if (!parsed.success) {
    const [issue] = parsed.error.issues;
    throw new Refusal('InvalidRequest', { field: issue.path.join('.'), problem: issue.message });
  }
  return (handlers[name] as UntypedHandler)(context, caller, parsed.data);
}

async function authorizeUser(
  { db }: FunctionsContext,
  identity: Invocation['identity'],
  access: 'client' | Role,
): Promise<User> {
  if (!identity) {
    throw new Refusal('Unauthenticated');
  }
  const user = (await getUsers(db).doc(identity.userId).get()).data();
  if (!user || user.sessionVersion !== identity.sessionVersion) {
    throw new Refusal('SessionRevoked');
  }
  if (access !== 'client') {
    const staffMember = (await getStaff(db).doc(user.id).get()).data();
    if (!staffMember?.roles.includes(access)) {
      throw new Refusal('Forbidden');
    }
  }
  return user;
}
