import { describe, expect, test } from 'vitest';
import {
  findAffordableContract,
  findNextMonth,
  formatSymbol,
  listNearestMonths,
  listWatchedContracts,
  parseProductCode,
} from '../src';
import { buildContract } from './builders';

const NOW = Date.parse('2027-01-08T00:00Z');

function indexContracts(...contracts) {
  return new Map(contracts.map(contract => [contract.symbol, contract]));
}

function buildMonth(deliveryMonth) {
  return buildContract({
    symbol: formatSymbol('KCE', deliveryMonth),
    productCode: 'KCE',
    deliveryMonth,
    expiry: `${deliveryMonth}-15`,
    longCloseBy: Date.parse(`${deliveryMonth}-01`),
    shortCloseBy: Date.parse(`${deliveryMonth}-12`),
  });
}

const [march, may, july] = ['2027-03', '2027-05', '2027-07'].map(buildMonth);
const months = indexContracts(july, march, may);

test.each([
  ['KCE', '2027-03', 'KCEH27'],
  ['BM', '2023-06', 'BMM23'],
  ['MCLE', '2024-10', 'MCLEV24'],
  ['LDKZ', null, 'LDKZ3M'],
])('the symbol of %s for %s is %s', (productCode, deliveryMonth, symbol) => {
  expect(formatSymbol(productCode, deliveryMonth)).toBe(symbol);
  expect(parseProductCode(symbol)).toBe(productCode);
});

describe('findNextMonth', () => {
  test('finds the month that expires next', () => {
    expect(findNextMonth(months, march)).toBe(may);
  });

  test('skips a delisted month', () => {
    const contracts = indexContracts(march, { ...may, status: 'Closed' }, july);
    expect(findNextMonth(contracts, march)).toBe(july);
  });

  test('does not cross to another product', () => {
    expect(findNextMonth(indexContracts(july, buildContract()), july)).toBeNull();
  });
});

test('the nearest month changes at the earlier close-by time', () => {
  expect(listNearestMonths(months, march.longCloseBy - 1)).toEqual([march]);
  expect(listNearestMonths(months, march.longCloseBy)).toEqual([may]);
});

describe('listWatchedContracts', () => {
  function buildItems(...contracts) {
    return contracts.map(({ symbol }, sortIndex) => ({ userId: 'user', symbol, sortIndex }));
  }

  test('keeps the months that were starred, by sortIndex', () => {
    const items = buildItems(july, march).reverse();
    expect(listWatchedContracts(months, items, NOW)).toEqual([july, march]);
  });

  test('rolls past every month that has run out', () => {
    expect(listWatchedContracts(months, buildItems(march), may.longCloseBy)).toEqual([july]);
  });

  test('rolls a month that is no longer listed', () => {
    expect(listWatchedContracts(indexContracts(july, may), buildItems(march), NOW)).toEqual([may]);
  });

  test('lists a month once when another star rolls to it', () => {
    expect(listWatchedContracts(months, buildItems(march, may), march.longCloseBy)).toEqual([may]);
  });

  test('keeps the last month until a later one is listed', () => {
    expect(listWatchedContracts(months, buildItems(july), july.longCloseBy)).toEqual([july]);
  });
});

describe('findAffordableContract', () => {
  function buildProduct(productCode, initialMarginVnd, overrides = {}) {
    const terms = { productCode, initialMarginVnd, feePerLotVnd: 100_000, ...overrides };
    return buildContract({ symbol: `${productCode}Z99`, ...terms });
  }

  const standard = buildProduct('STD', 36_000_000);
  const products = indexContracts(
    standard,
    buildProduct('MINI', 7_000_000),
    buildProduct('MICRO', 3_000_000),
    buildProduct('HALTED', 2_000_000, { status: 'Halted' }),
    buildProduct('OTHER', 1_000_000, { commodity: 'another commodity' }),
  );

  test.each([
    [50_000_000, 'MINI'],
    [7_100_000, 'MINI'],
    [7_099_999, 'MICRO'],
    [3_099_999, undefined],
  ])('a budget of %d covers the margin and fee of %s', (budgetVnd, productCode) => {
    expect(findAffordableContract(products, standard, budgetVnd, NOW)?.productCode).toBe(
      productCode,
    );
  });
});
