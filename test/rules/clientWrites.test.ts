import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { createRulesProject, isAllowed } from './setup';

let project;

beforeAll(async () => {
  project = await createRulesProject();
  await project.adminDb.doc('contracts/KCEH27').set({ symbol: 'KCEH27' });
  await project.adminDb.doc('accounts/owner').set({ userId: 'owner', balanceVnd: 0 });
});
afterAll(() => project.environment.cleanup());

describe('a user document', () => {
  test.each([
    [{ locale: 'en' }, true],
    [{ biometricEnabled: true, confirmOnTrade: true }, true],
    [{ inboxReadAt: 1_800_000_000_000 }, true],
    [{ 'notifications.orders': false }, true],
    [{ locale: 'fr' }, false],
    [{ confirmOnTrade: 'yes' }, false],
    [{ 'notifications.marginCalls': false }, false],
    [{ notifications: {} }, false],
    [{ kycState: 'Active' }, false],
    [{ locale: 'vi', kycState: 'Active' }, false],
    [{ roles: ['admin'] }, false],
    [{ sessionVersion: 5 }, false],
    [{ phone: '+84911111111' }, false],
    [{ fullName: 'Changed' }, false],
  ])('the owner updating %o is allowed: %s', async (fields, expected) => {
    expect(await isAllowed(project.clients.owner.doc('users/owner').update(fields))).toBe(expected);
  });

  test.each(['otherUser', 'operations', 'admin', 'signedOut'])(
    '%s cannot change its preferences',
    async actor => {
      expect(
        await isAllowed(project.clients[actor].doc('users/owner').update({ locale: 'en' })),
      ).toBe(false);
    },
  );
});

test('a user cannot set their own balance', async () => {
  expect(
    await isAllowed(project.clients.owner.doc('accounts/owner').update({ balanceVnd: 1 })),
  ).toBe(false);
});

test.each(['owner', 'analyst'])('%s cannot grant themselves a role', async actor => {
  expect(
    await isAllowed(
      project.clients[actor].doc(`staff/${actor}`).set({ userId: actor, roles: ['admin'] }),
    ),
  ).toBe(false);
});

describe('a watchlist item', () => {
  const item = { userId: 'owner', symbol: 'KCEH27', sortIndex: 0 };

  test.each([
    ['the owner', 'owner', 'owner_KCEH27', {}, true],
    ['another user', 'otherUser', 'owner_KCEH27', {}, false],
    [
      'another user under their own user id',
      'otherUser',
      'owner_KCEH27',
      { userId: 'otherUser' },
      false,
    ],
    ['a signed-out client', 'signedOut', 'owner_KCEH27', {}, false],
    ['the owner under another document id', 'owner', 'anything', {}, false],
    ['the owner for an unknown contract', 'owner', 'owner_NONE', { symbol: 'NONE' }, false],
    ['the owner with an extra field', 'owner', 'owner_KCEH27', { note: 'text' }, false],
    ['the owner with a text sortIndex', 'owner', 'owner_KCEH27', { sortIndex: '0' }, false],
  ])('written by %s', async (_name, actor, id, overrides, expected) => {
    expect(
      await isAllowed(project.clients[actor].doc(`watchlist/${id}`).set({ ...item, ...overrides })),
    ).toBe(expected);
  });
});
