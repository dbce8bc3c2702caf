import { DAY_MS, formatSessions } from '@phusa/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { getIndicativePrice } from '../catalogue/indicativePrices';
import { PRODUCTS } from '../catalogue/products';
import { listSampleContracts } from '../catalogue/sampleContracts';

const NOW = Date.parse('2027-01-08T00:00Z');
const contracts = listSampleContracts(NOW);

function listMonths(productCode) {
  return contracts.filter(contract => contract.productCode === productCode);
}

test.each([
  ['KCE', ['KCEH27', 'KCEK27']],
  ['CLE', ['CLEG27', 'CLEH27']],
  ['LDKZ', ['LDKZ3M']],
])('%s is listed as %j', (productCode, symbols) => {
  expect(listMonths(productCode).map(contract => contract.symbol)).toEqual(symbols);
});

test('on any date there are 102 contracts, each with more than a week to run', () => {
  fc.assert(
    fc.property(fc.integer({ min: NOW, max: NOW + 800 * DAY_MS }), now => {
      const listed = listSampleContracts(now);
      const closeByTimes = listed.flatMap(({ longCloseBy, shortCloseBy }) => [
        longCloseBy,
        shortCloseBy,
      ]);
      expect(new Set(listed.map(contract => contract.symbol)).size).toBe(102);
      expect(Math.min(...closeByTimes)).toBeGreaterThan(now + 7 * DAY_MS);
    }),
    { numRuns: 12 },
  );
});

test.each(PRODUCTS)('$mxv_code has the published figures and hours', product => {
  const [contract] = listMonths(product.mxv_code);
  expect(contract.tickValueVnd).toBe(product.tick_value_vnd);
  expect(contract.initialMarginVnd).toBe(product.initial_margin_vnd_individual);
  expect(contract.maintenanceMarginVnd).toBe(Math.round(contract.initialMarginVnd * 0.8));
  expect(formatSessions(contract.sessions)).toBe(product.sessions_local);
});

test.each([
  ['ZCE', 350_000],
  ['XC', 300_000],
  ['MZC', 150_000],
  ['LDKZ', 700_000],
])('the fee of %s is %d', (productCode, feePerLotVnd) => {
  expect(listMonths(productCode)[0].feePerLotVnd).toBe(feePerLotVnd);
});

test('the indicative price is in ticks, and null outside the catalogue', () => {
  expect(getIndicativePrice({ productCode: 'KCE', tickSize: 0.05 })).toBe(3761);
  expect(getIndicativePrice({ productCode: 'TEST', tickSize: 0.05 })).toBeNull();
});
