import { getUsers } from '@phusa/backend/store/collections';
import { createSampleUser } from '../accounts/createSampleUser';
import { TEST_LOGINS } from '../accounts/testLogins';
import type { Seed } from './seedDatabase';

export const seedLogins: Seed = async context => {
  if (!(await getUsers(context.db).limit(1).get()).empty) {
    return;
  }
  for (const { nationalPhone, profile } of TEST_LOGINS) {
    await createSampleUser(context, { ...profile, phone: `+84${nationalPhone.slice(1)}` });
  }
};
