import { callables, ROLES } from '@phusa/core';
import { beforeAll, describe, expect, test } from 'vitest';
import { createTestUser } from '../support/users';

const STAFF_FUNCTIONS = Object.entries(callables)
  .map(([name, { access }]) => ({ name, access }))
  .filter(({ access }) => access !== 'public' && access !== 'client');

const callers = {};

beforeAll(async () => {
  callers.client = await createTestUser();
  for (const role of ROLES) {
    callers[role] = await createTestUser({ roles: [role] });
  }
});

describe.each(STAFF_FUNCTIONS)('$name', ({ name, access }) => {
  test.each(['client', ...ROLES.filter(role => role !== access)])('refuses %s', async caller => {
    await expect(callers[caller].call(name, {})).rejects.toMatchObject({ code: 'Forbidden' });
  });

  test(`lets ${access} through to request validation`, async () => {
    await expect(callers[access].call(name, null)).rejects.toMatchObject({
      code: 'InvalidRequest',
    });
  });
});
