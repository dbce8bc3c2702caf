import { buildContract } from '../../core/test/builders';
import { buildMarketSections } from '../src/components/markets/marketSections';

const NOW = Date.parse('2027-01-08T00:00Z');
const NO_FILTER = { query: '', category: 'All', budgetVnd: null };

const corn = { productCode: 'ZCE', name: 'Corn', category: 'Agriculture' };
const silver = buildContract({
  symbol: 'SIEH27',
  productCode: 'SIE',
  initialMarginVnd: 500_000_000,
  feePerLotVnd: 350_000,
});
const contracts = [
  buildContract({ ...corn, symbol: 'ZCEF27', longCloseBy: NOW }),
  buildContract({ ...corn, symbol: 'ZCEH27' }),
  buildContract({ ...corn, symbol: 'ZCEK27' }),
  silver,
];

function listSections(filter) {
  return buildMarketSections(
    { contracts, watchedContracts: [silver], now: NOW },
    { ...NO_FILTER, ...filter },
  ).map(section => `${section.id}: ${section.contracts.map(contract => contract.symbol)}`);
}

test.each([
  [
    'the Watchlist precedes the nearest current month of each product',
    {},
    ['Watchlist: SIEH27', 'Agriculture: ZCEH27', 'Metals: SIEH27'],
  ],
  ['a category shows alone', { category: 'Metals' }, ['Metals: SIEH27']],
  ['a search ignores the category', { category: 'Metals', query: 'corn' }, ['Results: ZCEH27']],
  ['a symbol finds a later month', { query: 'zcek27' }, ['Results: ZCEK27']],
  ['a symbol finds a month that is running out', { query: 'zcef27' }, ['Results: ZCEF27']],
  ['a budget must cover the fee too', { budgetVnd: 500_000_000 }, ['Agriculture: ZCEH27']],
  ['a budget also limits a search', { budgetVnd: 1_000_000, query: 'corn' }, []],
])('%s', (_, filter, expected) => {
  expect(listSections(filter)).toEqual(expected);
});

test('the Watchlist has its place before it has loaded', () => {
  const [firstSection] = buildMarketSections(
    { contracts, watchedContracts: undefined, now: NOW },
    NO_FILTER,
  );
  expect(firstSection).toEqual({ id: 'Watchlist', contracts: [] });
});
