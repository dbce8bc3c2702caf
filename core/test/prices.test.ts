import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  convertPriceToTicks,
  convertTicksToPrice,
  formatAveragePrice,
  formatPercent,
  formatPrice,
  formatVnd,
  parsePrice,
  roundVnd,
} from '../src';

const tickSizes = fc.constantFrom(0.0001, 0.0005, 0.002, 0.0125, 0.05, 0.1, 0.125, 0.25, 1, 5);
const tickCounts = fc.integer({ min: -1_000_000, max: 1_000_000 });

describe('ticks', () => {
  test.each([
    [187.35, 0.05, 3747],
    [187.33, 0.05, null],
    [-36.98, 0.01, -3698],
    [-0, 0.25, 0],
    [1e300, 0.25, null],
    [NaN, 0.25, null],
  ])('price %d at tick size %d is %s ticks', (price, tickSize, expected) => {
    expect(convertPriceToTicks(price, tickSize)).toBe(expected);
  });

  test('a price made from ticks converts back to the same ticks', () => {
    fc.assert(
      fc.property(tickCounts, tickSizes, (ticks, tickSize) => {
        expect(convertPriceToTicks(convertTicksToPrice(ticks, tickSize), tickSize)).toBe(ticks);
      }),
    );
  });

  test('a formatted price parses back to the same price in both languages', () => {
    fc.assert(
      fc.property(tickCounts, tickSizes, fc.constantFrom('vi', 'en'), (ticks, tickSize, locale) => {
        expect(parsePrice(formatPrice(ticks, tickSize, locale))).toBe(
          convertTicksToPrice(ticks, tickSize),
        );
      }),
    );
  });
});

test.each([
  ['187,35', 187.35],
  [' 187.35 ', 187.35],
  ['−36,98', -36.98],
  ['187,', 187],
  ['1.234,5', null],
  ['1e3', null],
  ['', null],
])('parsePrice reads "%s" as %s', (text, expected) => {
  expect(parsePrice(text)).toBe(expected);
});

test.each([
  [0.5, 1],
  [-0.5, -1],
  [-0.4, 0],
  [2.499, 2],
  [(3741 - (3740 + 5 / 6)) * 32_625, 5438],
])('roundVnd rounds %d to %d', (amount, expected) => {
  expect(roundVnd(amount)).toBe(expected);
});

describe('formatting', () => {
  test.each([
    [1_234_567, 'vi', '1.234.567\u00a0₫'],
    [-1_234_567, 'en', '−1,234,567\u00a0₫'],
    [null, 'vi', '–'],
  ])('formatVnd prints %s in %s', (amountVnd, locale, expected) => {
    expect(formatVnd(amountVnd, locale)).toBe(expected);
  });

  test('a price keeps the decimals of its tick', () => {
    expect(formatPrice(17_404, 0.25, 'vi')).toBe('4351,00');
  });

  test('an average between two ticks gets more decimals', () => {
    expect(formatAveragePrice(3740.5, 0.05, 'en')).toBe('187.0250');
  });

  test('a change that rounds to zero has no sign', () => {
    expect(formatPercent(-0.001, 'en', { isSigned: true })).toBe('0.00%');
  });
});
