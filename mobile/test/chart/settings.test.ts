import { buildContract } from '../../../core/test/builders';
import { chooseDefaultContract } from '../../src/chart/defaultContract';
import { getWarmUpBarCount } from '../../src/chart/panes';
import { DEFAULT_CHART_SETTINGS, parseChartSettings } from '../../src/chart/settings';
import { ALL_INDICATORS, START_TIME } from './builders';

test('saved settings are read back', () => {
  const settings = { symbol: 'KCEH27', timeframe: '1D', barWidth: 9.5, indicators: ALL_INDICATORS };
  expect(parseChartSettings(JSON.stringify(settings))).toEqual(settings);
});

test.each([null, '{', JSON.stringify({ ...DEFAULT_CHART_SETTINGS, timeframe: '4h' })])(
  'the saved value %s gives the defaults',
  json => {
    expect(parseChartSettings(json)).toBe(DEFAULT_CHART_SETTINGS);
  },
);

test.each([
  [20, 300],
  [500, 500],
])('an average of %i bars needs %i bars of warm-up', (period, expected) => {
  expect(getWarmUpBarCount({ averages: [{ kind: 'MA', period }] })).toBe(expected);
});

test.each([
  ['the last one used', 'MINI', ['MICRO'], 'MINI'],
  ['the first starred one', 'DELISTED', ['MICRO'], 'MICRO'],
  ['a standard front month', null, [], 'STANDARD'],
])('the default contract can be %s', (_name, lastSymbol, watchedSymbols, expected) => {
  const contracts = new Map(
    ['mini', 'micro', 'standard'].map(variant => {
      const symbol = variant.toUpperCase();
      return [symbol, buildContract({ symbol, productCode: symbol, variant })];
    }),
  );
  const watchedContracts = watchedSymbols.map(symbol => contracts.get(symbol));
  expect(
    chooseDefaultContract(contracts, { lastSymbol, watchedContracts }, START_TIME).symbol,
  ).toBe(expected);
});
