import type { Locale } from '../text';
import type { Ticks, Vnd } from '../units';
import { roundVnd } from './money';
import { getPriceDecimals } from './ticks';

type SignOption = { isSigned?: boolean };

/** Shown in place of an unknown value. */
export const MISSING_VALUE = '–';

const EXTRA_AVERAGE_DECIMALS = 2;

// Intl on phones uses the OS locale data, so its output varies by device.
const SEPARATORS: Record<Locale, { group: string; decimal: string }> = {
  vi: { group: '.', decimal: ',' },
  en: { group: ',', decimal: '.' },
};

/** Formats `value` with grouped digits and exactly `decimals` decimals. */
export function formatNumber(
  value: number | null,
  locale: Locale,
  {
    decimals = 0,
    isSigned = false,
    isGrouped = true,
  }: SignOption & { decimals?: number; isGrouped?: boolean } = {},
): string {
  if (value === null) {
    return MISSING_VALUE;
  }
  const { group, decimal } = SEPARATORS[locale];
  const magnitude = Math.abs(value).toFixed(decimals);
  const [integer, fraction] = magnitude.split('.');
  const digits = isGrouped ? integer.replace(/\B(?=(\d{3})+$)/g, group) : integer;
  const positiveSign = isSigned ? '+' : '';
  const sign = value < 0 ? '−' : positiveSign;
  return (Number(magnitude) === 0 ? '' : sign) + digits + (fraction ? decimal + fraction : '');
}

export function formatVnd(amountVnd: Vnd | null, locale: Locale, options: SignOption = {}): string {
  return amountVnd === null
    ? MISSING_VALUE
    : `${formatNumber(roundVnd(amountVnd), locale, options)}\u00a0₫`;
}

/** Formats `percent` (12.5 for 12.5%). */
export function formatPercent(
  percent: number | null,
  locale: Locale,
  options: SignOption & { decimals?: number } = {},
): string {
  return percent === null
    ? MISSING_VALUE
    : `${formatNumber(percent, locale, { decimals: 2, ...options })}%`;
}

/**
 * Formats a price with the decimals of `tickSize`. Digits are not grouped, so
 * `parsePrice` reads the result back and "4.500" never means two things.
 */
export function formatPrice(
  ticks: Ticks | null,
  tickSize: number,
  locale: Locale,
  options: SignOption = {},
): string {
  return formatNumber(ticks === null ? null : ticks * tickSize, locale, {
    ...options,
    decimals: getPriceDecimals(tickSize),
    isGrouped: false,
  });
}

/** Formats an average, adding decimals when it falls between two ticks. */
export function formatAveragePrice(
  averageTicks: number | null,
  tickSize: number,
  locale: Locale,
): string {
  if (averageTicks === null || Number.isInteger(averageTicks)) {
    return formatPrice(averageTicks, tickSize, locale);
  }
  return formatNumber(averageTicks * tickSize, locale, {
    decimals: getPriceDecimals(tickSize) + EXTRA_AVERAGE_DECIMALS,
    isGrouped: false,
  });
}
