import { buildAmendRequest } from '../../src/chart/amendment';
import {
  isPriceLineShown,
  listPriceLines,
  separateAxisTags,
  separateLabels,
} from '../../src/chart/priceLines';
import { buildTestTile, buildWave } from './builders';

const buildOrder = overrides => ({
  id: 'a',
  symbol: 'KCEH27',
  side: 'Sell',
  price: null,
  trigger: null,
  trailPeak: null,
  ...overrides,
});

test("the lines are the contract's position, priced orders and alerts, highest first", () => {
  const lines = listPriceLines('KCEH27', {
    position: { netQty: 2, avgPrice: 10.5 },
    orders: [
      buildOrder({ id: 'limit', price: 0 }),
      buildOrder({ id: 'stop', trigger: -5 }),
      buildOrder({ id: 'market' }),
      buildOrder({ id: 'other', symbol: 'ZCEH27', price: 7 }),
    ],
    alerts: [
      { id: 'high', symbol: 'KCEH27', price: 20 },
      { id: 'other', symbol: 'ZCEH27', price: 7 },
    ],
  });
  expect(lines.map(line => line.key)).toEqual([
    'alert/high',
    'position',
    'order/limit',
    'order/stop',
  ]);
});

test.each([
  [9000, Infinity, true],
  [9000, 200, false],
  [4000, 200, true],
])('a line at %d with the right edge at bar %d is shown: %s', (price, rightIndex, expected) => {
  expect(isPriceLineShown(buildTestTile(buildWave(400), { rightIndex }), price)).toBe(expected);
});

test('a flat position has no line', () => {
  const position = { netQty: 0, avgPrice: 0 };
  expect(listPriceLines('KCEH27', { position, orders: [], alerts: [] })).toEqual([]);
});

test.each([
  ['distant labels stay', [20, 80], [20, 80]],
  ['close labels part around their centre', [40, 50], [30, 60]],
  ['labels above the pane enter it', [-500, -400], [0, 30]],
  ['labels below the pane enter it', [400, 500], [70, 100]],
  ['too many labels share the height', [0, 0, 0, 0, 0], [0, 25, 50, 75, 100]],
])('%s', (_name, positions, expected) => {
  expect(separateLabels(positions, 0, 100, 30)).toEqual(expected);
});

test.each([
  ['distant axis tags stay', [30, 170], 100, [30, 170]],
  ['axis tags of one price part', [40, 40], 100, [30, 50]],
  ['axis tags clear the last price on their own side', [98, 100, 103], 100, [80, 120, 140]],
  ['axis tags at the edges enter the pane', [0, 200], 100, [10, 190]],
  ['lines off the scale displace no axis tag', [-1, 10, 190, 201], 100, [-1, 10, 190, 201]],
  ['a last price off the scale displaces no axis tag', [10], -500, [10]],
  ['axis tags with no room leave the pane', [1, 2], 25, [-15, 5]],
])('%s', (_name, positions, lastPriceY, expected) => {
  expect(separateAxisTags(positions, lastPriceY, 200, 20)).toEqual(expected);
});

test.each([
  [{ type: 'Limit' }, { price: 186.5 }],
  [{ type: 'StopLoss' }, { trigger: 186.5 }],
  [{ type: 'TakeProfit' }, { trigger: 186.5 }],
  [{ type: 'TrailingStop', side: 'Sell', trailPeak: 3740 }, { trailDistance: 0.5 }],
  [{ type: 'TrailingStop', side: 'Buy', trailPeak: 3727 }, { trailDistance: 0.15 }],
])('moving the line of %o to 186.50 requests %o', (overrides, expected) => {
  expect(buildAmendRequest(buildOrder(overrides), 3730, 0.05)).toEqual({ id: 'a', ...expected });
});
