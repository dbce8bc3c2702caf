import { getDocsFromServer } from 'firebase/firestore';
import { beforeEach, expect, test, vi } from 'vitest';
import { readBatched } from '../src/api/readBatched';

// A query is its path and ids. Every document exists except the one with the id "missing".
vi.mock('firebase/firestore', () => ({
  documentId: () => '__name__',
  where: (_field, _operator, ids) => ids,
  query: ({ path }, ids) => ({ path, ids }),
  getDocsFromServer: vi.fn(async ({ path, ids }) => ({
    docs: ids.filter(id => id !== 'missing').map(id => ({ id, data: () => ({ path, id }) })),
  })),
}));

const readDocument = (path, id) => readBatched({ id, parent: { path } });
const listQueries = () => getDocsFromServer.mock.calls.flat();

beforeEach(() => {
  getDocsFromServer.mockClear();
});

test('reads requested together share one query per collection', async () => {
  await Promise.all([
    readDocument('users', 'a'),
    readDocument('staff', 'a'),
    readDocument('users', 'b'),
  ]);

  expect(listQueries()).toEqual([
    { path: 'users', ids: ['a', 'b'] },
    { path: 'staff', ids: ['a'] },
  ]);
});

test('each read gets its own document, or null', async () => {
  const documents = await Promise.all([
    readDocument('users', 'missing'),
    readDocument('users', 'a'),
  ]);

  expect(documents).toEqual([null, { path: 'users', id: 'a' }]);
});

test('a later read gets a query of its own', async () => {
  await readDocument('users', 'a');
  await readDocument('users', 'b');

  expect(listQueries().map(({ ids }) => ids)).toEqual([['a'], ['b']]);
});

test('no query names more than 30 documents', async () => {
  await Promise.all(Array.from({ length: 31 }, (_, index) => readDocument('users', `${index}`)));

  expect(listQueries().map(({ ids }) => ids.length)).toEqual([30, 1]);
});
