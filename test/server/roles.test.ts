import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { getStaff } from '@phusa/backend/store/collections';
import { formatPhone } from '@phusa/core';
import { expect, test } from 'vitest';
import { createIsolatedStaff, listAuditEntries, listOutcomes } from '../support/staff';

async function readRoles({ db, id }) {
  return (await getStaff(db).doc(id).get()).get('roles');
}

test('a role granted by phone number in national spelling is added and audited', async () => {
  const admin = await createIsolatedStaff(['admin']);
  const analyst = await createIsolatedStaff(['analyst'], admin.context);

  await admin.call('grantRole', { phone: formatPhone(analyst.phone), role: 'operations' });

  expect(await readRoles(analyst)).toEqual(['operations', 'analyst']);
  expect(await listAuditEntries(admin.db, 'grantRole')).toMatchObject([
    { actorId: admin.id, target: `staff/${analyst.id}`, before: { roles: ['analyst'] } },
  ]);
});

test('a removed role stops working at once', async () => {
  const admin = await createIsolatedStaff(['admin']);
  const operator = await createIsolatedStaff(['operations'], admin.context);

  await admin.call('removeRole', { phone: operator.phone, role: 'operations' });

  await expect(operator.call('listContractExposures', {})).rejects.toMatchObject({
    code: 'Forbidden',
  });
});

test.each([
  ['024 3826 1234', 'InvalidPhone'],
  ['0912345678', 'UnknownPhone'],
])('granting a role to %s is refused as %s', async (phone, code) => {
  const admin = await createIsolatedStaff(['admin']);

  await expect(admin.call('grantRole', { phone, role: 'admin' })).rejects.toMatchObject({ code });
});

test('the last admin cannot be removed', async () => {
  const { call, phone } = await createIsolatedStaff(['admin']);

  await expect(call('removeRole', { phone, role: 'admin' })).rejects.toMatchObject({
    code: 'LastAdmin',
  });
});

test('when the only two admins resign at once, one stays', async () => {
  const first = await createIsolatedStaff(['admin']);
  const second = await createIsolatedStaff(['admin'], first.context);

  const calls = [first, second].map(({ call, phone }) =>
    call('removeRole', { phone, role: 'admin' }),
  );

  expect(await listOutcomes(calls)).toEqual(['LastAdmin', 'Succeeded']);
});

test('the grant-admin command makes the first admin', async () => {
  const user = await createIsolatedStaff([]);

  await promisify(execFile)('npm', ['run', 'grant-admin', '--', formatPhone(user.phone)], {
    env: { ...process.env, GOOGLE_CLOUD_PROJECT: user.context.auth.app.options.projectId },
  });

  expect(await readRoles(user)).toEqual(['admin']);
});
