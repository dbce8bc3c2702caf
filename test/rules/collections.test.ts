import '@phusa/backend/functions/registry';
import '@phusa/backend/market/startMarketFeed';
import { listCollectionNames } from '@phusa/backend/store/defineCollection';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { ACTORS, createRulesProject, isAllowed, SIGNED_IN_ACTORS } from './setup';

const OWNER_AND_OPERATIONS = ['owner', 'operations'];

/** Who may read a document that belongs to `owner`. Any other collection that the server declares is closed to all. */
const READERS = {
  accounts: OWNER_AND_OPERATIONS,
  alerts: OWNER_AND_OPERATIONS,
  audit: ['operations', 'admin'],
  bankLinks: OWNER_AND_OPERATIONS,
  bankTransactions: ['operations'],
  calendar: SIGNED_IN_ACTORS,
  candles: SIGNED_IN_ACTORS,
  contracts: SIGNED_IN_ACTORS,
  fills: OWNER_AND_OPERATIONS,
  gateway: ['operations'],
  inbox: OWNER_AND_OPERATIONS,
  incidents: ['operations'],
  ledger: OWNER_AND_OPERATIONS,
  macro: SIGNED_IN_ACTORS,
  news: SIGNED_IN_ACTORS,
  newsSources: ['analyst'],
  orders: OWNER_AND_OPERATIONS,
  positions: OWNER_AND_OPERATIONS,
  quotes: SIGNED_IN_ACTORS,
  settings: ['operations'],
  staff: ['owner', 'operations', 'admin'],
  transfers: OWNER_AND_OPERATIONS,
  users: OWNER_AND_OPERATIONS,
  watchlist: ['owner'],
};

const collectionNames = [
  ...new Set([...Object.keys(READERS), ...listCollectionNames(), 'undeclared']),
].sort();
const ownedFields = { userId: 'owner', status: 'Published' };

let project;

beforeAll(async () => {
  project = await createRulesProject();
  await Promise.all(
    collectionNames.map(name =>
      project.adminDb.doc(`${name}/owner`).set(ownedFields, { merge: true }),
    ),
  );
});
afterAll(() => project.environment.cleanup());

async function listAllowedActors(sendRequest) {
  const outcomes = await Promise.all(
    ACTORS.map(actor => isAllowed(sendRequest(project.clients[actor]))),
  );
  return ACTORS.filter((_actor, index) => outcomes[index]);
}

describe.each(collectionNames)('%s', name => {
  const readers = READERS[name] ?? [];

  test(`a document is readable by: ${readers.join(', ') || 'nobody'}`, async () => {
    expect(await listAllowedActors(db => db.doc(`${name}/owner`).get())).toEqual(readers);
  });

  test('owning a document gives no right to list the collection', async () => {
    const expected =
      readers === SIGNED_IN_ACTORS ? readers : readers.filter(actor => actor !== 'owner');

    expect(
      await listAllowedActors(db => db.collection(name).where('status', '==', 'Published').get()),
    ).toEqual(expected);
  });

  test('nobody creates a document of an arbitrary shape', async () => {
    expect(await listAllowedActors(db => db.doc(`${name}/owner_new`).set(ownedFields))).toEqual([]);
  });

  test('nobody sets an arbitrary field', async () => {
    expect(
      await listAllowedActors(db => db.doc(`${name}/owner`).update({ status: 'Filled' })),
    ).toEqual([]);
  });

  test('only a watchlist item can be deleted, by its owner', async () => {
    expect(await listAllowedActors(db => db.doc(`${name}/owner`).delete())).toEqual(
      name === 'watchlist' ? ['owner'] : [],
    );
  });
});

test.each(['news', 'calendar'])('a draft in %s is readable by analysts only', async name => {
  await project.adminDb.doc(`${name}/draft`).set({ status: 'Draft' });

  expect(await listAllowedActors(db => db.doc(`${name}/draft`).get())).toEqual(['analyst']);
});

test('the margin thresholds are readable by anyone signed in', async () => {
  expect(await listAllowedActors(db => db.doc('settings/risk').get())).toEqual(SIGNED_IN_ACTORS);
});
