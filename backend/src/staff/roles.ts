import { Refusal, requirePhone, type Role, ROLES } from '@phusa/core';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import type { BackendContext } from '../context';
import { getStaff, getUsers } from '../store/collections';
import { writeAuditEntry } from './audit';

export type RoleChange = {
  action: 'grantRole' | 'removeRole';
  actorId: string;
  phone: string;
  role: Role;
};

/** Grants or removes one role. A member with no role left keeps the document, for the audit log. */
export async function changeRole(
  context: Pick<BackendContext, 'db' | 'clock'>,
  { action, actorId, phone: typedPhone, role }: RoleChange,
): Promise<void> {
  const { db } = context;
  const phone = requirePhone(typedPhone);
  const [user] = (await getUsers(db).where('phone', '==', phone).limit(1).get()).docs;
  if (!user) {
    throw new Refusal('UnknownPhone');
  }
  const memberRef = getStaff(db).doc(user.id);
  const isGranted = action === 'grantRole';

  await db.runTransaction(async transaction => {
    const heldRoles = (await transaction.get(memberRef)).data()?.roles ?? [];
    if (heldRoles.includes(role) === isGranted) {
      throw new Refusal('AlreadyHandled');
    }
    if (role === 'admin' && !isGranted) {
      await assertAnotherAdminExists(db, transaction);
    }
    const roles = ROLES.filter(name => (name === role ? isGranted : heldRoles.includes(name)));
    transaction.set(memberRef, { userId: user.id, phone, roles });
    writeAuditEntry(context, transaction, {
      actorId,
      action,
      target: memberRef.path,
      before: { roles: heldRoles },
      after: { roles },
    });
  });
}

/** Reading in `transaction` stops two admins from removing each other at the same time. */
async function assertAnotherAdminExists(db: Firestore, transaction: Transaction): Promise<void> {
  const admins = await transaction.get(
    getStaff(db).where('roles', 'array-contains', 'admin').limit(2),
  );
  if (admins.size < 2) {
    throw new Refusal('LastAdmin');
  }
}
