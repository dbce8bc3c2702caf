import { expect, test } from 'vitest';
import firebaseConfig from '../../firebase.json';
import functions from '../src/entries/functions';

// `__endpoint` is the description that the Firebase CLI deploys.
const endpoints = Object.values(functions).map(cloudFunction => cloudFunction.__endpoint);

test("every function runs in the database's region", () => {
  const regions = new Set(endpoints.flatMap(endpoint => endpoint.region));

  expect([...regions]).toEqual([firebaseConfig.firestore.location]);
});

test.each(['placeOrder', 'amendOrder', 'cancelOrder', 'closePosition'])(
  '%s keeps a warm instance',
  name => {
    expect(functions[name].__endpoint.minInstances).toBe(1);
  },
);

test('every function has 512 MiB of memory', () => {
  const memorySizes = new Set(endpoints.map(endpoint => endpoint.availableMemoryMb));

  expect([...memorySizes]).toEqual([512]);
});

test('a call fails while settings are missing, and names them', async () => {
  await expect(functions.placeOrder.run({ data: {} })).rejects.toThrow(
    'Cannot start: SMS_GATEWAY_URL is missing, SMS_GATEWAY_TOKEN is missing, ' +
      'HASH_KEY is missing, BANK_FEED_SECRET is missing',
  );
});
