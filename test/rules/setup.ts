import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { createUser, ROLES } from '@phusa/core';
import { setLogLevel } from 'firebase/firestore';
import { HOST } from '../../dev/stack/addresses';
import { createDevContext } from '../../dev/stack/devContext';
import { getPorts } from '../support/stack';

export const SIGNED_IN_ACTORS = ['owner', 'otherUser', ...ROLES];
export const ACTORS = [...SIGNED_IN_ACTORS, 'signedOut'];

/**
 * Loads firestore.rules into an empty project with a user for each actor, whose id is the actor's name.
 * `clients[actor]` obeys the rules and `adminDb` bypasses them.
 */
export async function createRulesProject() {
  setLogLevel('silent');
  const projectId = `demo-rules-${randomUUID().slice(0, 8)}`;
  const rules = await readFile(new URL('../../firestore.rules', import.meta.url), 'utf8');
  const environment = await initializeTestEnvironment({
    projectId,
    firestore: { host: HOST, port: getPorts().firestore, rules },
  });

  const adminDb = createDevContext(getPorts(), projectId).db;
  const clients = { signedOut: environment.unauthenticatedContext().firestore() };
  for (const id of SIGNED_IN_ACTORS) {
    await adminDb
      .doc(`users/${id}`)
      .set(createUser({ id, phone: '+84900000000', locale: 'vi', createdAt: 0 }));
    clients[id] = environment.authenticatedContext(id, { sessionVersion: 0 }).firestore();
  }
  for (const role of ROLES) {
    await adminDb.doc(`staff/${role}`).set({ userId: role, roles: [role] });
  }
  return { environment, adminDb, clients };
}

/** Resolves to whether the rules allowed `request`. Any other failure rejects. */
export async function isAllowed(request) {
  try {
    await request;
    return true;
  } catch (error) {
    if (error.code === 'permission-denied') {
      return false;
    }
    throw error;
  }
}
