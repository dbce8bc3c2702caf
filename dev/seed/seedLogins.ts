import { getUsers } from '@phusa/backend/store/collections';
import { getDeviceLocale } from '@phusa/core';
import { createSampleUser } from '../accounts/createSampleUser';
import { TEST_LOGINS } from '../accounts/testLogins';
import type { Seed } from './seedDatabase';

export const seedLogins: Seed = async context => {
  if (!(await getUsers(context.db).limit(1).get()).empty) {
    return;
  }
  // A client registers in the language of their device, so a test login takes this computer's.
  const locale = getDeviceLocale();
  for (const { nationalPhone, profile } of TEST_LOGINS) {
    await createSampleUser(context, { ...profile, locale, phone: `+84${nationalPhone.slice(1)}` });
  }
};
