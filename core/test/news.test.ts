import { describe, expect, test } from 'vitest';
import { createRecommendation, getLatestMacroReading } from '../src';

function buildSeries(frequency, transform, valuesByDate) {
  return {
    frequency,
    transform,
    points: Object.entries(valuesByDate).map(([date, value]) => ({ date, value })),
  };
}

describe('getLatestMacroReading', () => {
  test.each([
    ['a level', 'Daily', 'Level', { '2026-12-30': 4.25, '2026-12-31': 4.5 }, 4.5, 0.25],
    ['a single point', 'Daily', 'Level', { '2026-12-31': 4.5 }, 4.5, null],
    [
      'a monthly change',
      'Monthly',
      'Change',
      { '2026-09-01': 100, '2026-10-01': 130, '2026-11-01': 140 },
      10,
      -20,
    ],
    [
      'a change over a missing month',
      'Monthly',
      'Change',
      { '2026-09-01': 100, '2026-11-01': 140 },
      null,
      null,
    ],
    [
      'year on year',
      'Monthly',
      'YearOnYear',
      { '2025-10-01': 200, '2025-11-01': 200, '2026-10-01': 204, '2026-11-01': 206 },
      3,
      1,
    ],
    [
      'year on year from a missing month',
      'Monthly',
      'YearOnYear',
      { '2025-09-01': 200, '2026-10-01': 204 },
      null,
      null,
    ],
    [
      'year on year from a weekend',
      'Daily',
      'YearOnYear',
      { '2026-01-02': 100, '2027-01-04': 110 },
      10,
      null,
    ],
  ])('%s', (_name, frequency, transform, valuesByDate, value, change) => {
    expect(getLatestMacroReading(buildSeries(frequency, transform, valuesByDate))).toMatchObject({
      value,
      change,
    });
  });

  test('an empty series has no reading', () => {
    expect(getLatestMacroReading(buildSeries('Daily', 'Level', {}))).toBeNull();
  });
});

describe('createRecommendation', () => {
  const request = {
    symbol: 'KCEH27',
    side: 'Buy',
    entry: 187,
    stop: 186,
    target: 189,
    validUntil: 1,
  };
  const contract = { tickSize: 0.05 };

  test('stores prices as ticks', () => {
    expect(createRecommendation(request, contract)).toMatchObject({
      entry: 3740,
      stop: 3720,
      target: 3780,
    });
  });

  test.each([
    [{ entry: 187.03 }, 'OffTick'],
    [{ stop: 187 }, 'WrongSide'],
    [{ target: 186.5 }, 'WrongSide'],
    [{ side: 'Sell' }, 'WrongSide'],
  ])('%o is refused with %s', (overrides, code) => {
    expect(() => createRecommendation({ ...request, ...overrides }, contract)).toThrow(code);
  });
});
