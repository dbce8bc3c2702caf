import { Refusal } from '@phusa/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createUnconfirmedOrderStore } from '../src/store/unconfirmedOrderStore';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);

const SENT = {
  type: 'sent',
  id: 'a',
  order: { command: 'placeOrder', symbol: 'KCEH27', side: 'Buy', qty: 1 },
};

async function startStore(userId = 'user', reportError = jest.fn()) {
  const store = createUnconfirmedOrderStore(userId, reportError);
  await store.restoreEntries();
  return store;
}

async function readEntriesAfterRestart(userId) {
  const store = await startStore(userId);
  return store.entries.getValue();
}

beforeEach(() => AsyncStorage.clear());

test('an order with an unknown outcome survives a restart', async () => {
  const store = await startStore();

  await store.dispatch(SENT);

  expect(await readEntriesAfterRestart()).toMatchObject([{ id: 'a', placedOrder: null }]);
});

test('a refused order is not restored', async () => {
  const store = await startStore();
  await store.dispatch(SENT);

  await store.dispatch({ type: 'refused', id: 'a', refusal: new Refusal('StalePrices') });

  expect(await readEntriesAfterRestart()).toEqual([]);
});

test('a dismissed order is not restored', async () => {
  const store = await startStore();
  await store.dispatch(SENT);

  await store.dispatch({ type: 'dismissed', id: 'a' });

  expect(await readEntriesAfterRestart()).toEqual([]);
});

test('an order is not restored for another user', async () => {
  const store = await startStore();

  await store.dispatch(SENT);

  expect(await readEntriesAfterRestart('otherUser')).toEqual([]);
});

test('a failed save is reported and does not reject', async () => {
  const reportError = jest.fn();
  const store = await startStore('user', reportError);
  const error = new Error('Storage is full');
  jest.spyOn(AsyncStorage, 'setItem').mockRejectedValueOnce(error);

  await store.dispatch(SENT);

  expect(reportError).toHaveBeenCalledWith(error);
});
