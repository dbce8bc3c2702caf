import { createAuthUser } from '@phusa/backend/auth/createAuthUser';
import type { FunctionsContext } from '@phusa/backend/context';
import { getAccounts, getStaff, getUsers } from '@phusa/backend/store/collections';
import { createAccount, createUser, type Role, type User, type Vnd } from '@phusa/core';
import { creditSampleDeposit } from '../bank/creditSampleDeposit';
import { linkSampleBank } from '../review/linkSampleBank';

export type SampleProfile = Partial<User> & { balanceVnd?: Vnd; roles?: Role[] };

/** Stores a user who is, by default, Active with a verified bank link and no money. */
export async function createSampleUser(
  context: FunctionsContext,
  { balanceVnd = 0, roles = [], ...overrides }: SampleProfile & Pick<User, 'phone'>,
): Promise<User> {
  const { db, clock } = context;
  const { phone } = overrides;
  const id = await createAuthUser(context, phone, overrides.id);
  const user: User = {
    ...createUser({ id, phone, locale: 'vi', createdAt: clock.now() }),
    fullName: 'Tài Khoản Mẫu',
    email: 'sample@example.com',
    kycState: 'Active',
    ...overrides,
  };
  const batch = db
    .batch()
    .create(getUsers(db).doc(id), user)
    .create(getAccounts(db).doc(id), createAccount(id));
  if (roles.length > 0) {
    batch.create(getStaff(db).doc(id), { userId: id, phone, roles });
  }
  await batch.commit();

  if (user.kycState === 'Active') {
    await linkSampleBank(context, user);
  }
  if (balanceVnd > 0) {
    await creditSampleDeposit(context, user, balanceVnd);
  }
  return user;
}
