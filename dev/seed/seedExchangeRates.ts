import { getExchangeRatesRef } from '@phusa/backend/catalogue/exchangeRates';
import { getContracts } from '@phusa/backend/store/collections';
import type { Seed } from './seedDatabase';

/** Records the rates that the sample contracts were derived from. */
export const seedExchangeRates: Seed = async ({ db }) => {
  const ratesRef = getExchangeRatesRef(db);
  if ((await ratesRef.get()).exists) {
    return;
  }
  const contracts = (await getContracts(db).get()).docs.map(snapshot => snapshot.data());
  await ratesRef.create(
    Object.fromEntries(contracts.map(({ currency, exchangeRate }) => [currency, exchangeRate])),
  );
};
