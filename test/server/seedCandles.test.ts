import { getContracts } from '@phusa/backend/store/collections';
import { HOUR_MS, MINUTE_MS } from '@phusa/core';
import { expect, test } from 'vitest';
import { buildContract } from '../../core/test/builders';
import { getIndicativePrice } from '../../dev/catalogue/indicativePrices';
import { seedCandles } from '../../dev/seed/seedCandles';
import { createMovableClock } from '../../dev/stack/movableClock';
import { readStoredCandles } from '../support/candles';
import { createIsolatedContext } from '../support/stack';

const contract = buildContract({ symbol: 'KCEZ99', productCode: 'KCE' });

async function createContext() {
  const clock = createMovableClock(Date.parse('2027-01-05T14:37:20Z'));
  const context = { ...createIsolatedContext(), clock };
  await getContracts(context.db).doc(contract.symbol).set(contract);
  return context;
}

async function seedMinuteCandles(context) {
  await seedCandles(context, { isSelfDriven: true, hasRealHours: false });
  return readStoredCandles(context, contract.symbol, '1m');
}

test('the history ends in the current minute at the indicative price', async () => {
  const candles = await seedMinuteCandles(await createContext());
  expect(candles.at(-1)).toMatchObject({
    t: Date.parse('2027-01-05T14:37Z'),
    c: getIndicativePrice(contract),
  });
});

test('a later start keeps the history and fills the time since', async () => {
  const context = await createContext();
  const firstCandles = await seedMinuteCandles(context);
  context.clock.advance(2 * HOUR_MS);
  const candles = await seedMinuteCandles(context);
  const { t, c } = firstCandles.at(-1);
  expect(candles.slice(0, -120)).toEqual(firstCandles);
  expect(candles.at(-120)).toMatchObject({ t: t + MINUTE_MS, o: c });
});
