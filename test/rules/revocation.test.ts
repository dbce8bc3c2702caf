import { afterEach, beforeEach, expect, test } from 'vitest';
import { createRulesProject, isAllowed } from './setup';

let project;

beforeEach(async () => {
  project = await createRulesProject();
});
afterEach(() => project.environment.cleanup());

test.each(['owner', 'operations'])(
  'an older token of %s reads nothing after signing out of all devices',
  async actor => {
    await project.adminDb.doc(`users/${actor}`).update({ sessionVersion: 1 });

    expect(await isAllowed(project.clients[actor].doc('users/owner').get())).toBe(false);
  },
);

test('a removed role stops working at once', async () => {
  await project.adminDb.doc('staff/operations').update({ roles: [] });

  expect(await isAllowed(project.clients.operations.doc('users/owner').get())).toBe(false);
});

test('a role claim in the token grants nothing', async () => {
  const db = project.environment
    .authenticatedContext('otherUser', { sessionVersion: 0, roles: ['operations'] })
    .firestore();

  expect(await isAllowed(db.doc('users/owner').get())).toBe(false);
});
