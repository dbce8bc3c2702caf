import { type Contract, getChangePct, getMarkPrice, parsePrice } from '@phusa/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type KeyboardTypeOptions, Platform } from 'react-native';
import { useFormatters } from '../../i18n/useFormatters';
import { useQuote } from '../../store/market';
import { parseTicks } from './fieldValues';
import StepperField, { type NumericFieldProps } from './StepperField';

type Props = NumericFieldProps & { contract: Contract };

/** The decimal pad has no minus key on either platform. */
const SIGNED_KEYBOARD = Platform.select<KeyboardTypeOptions>({
  ios: 'numbers-and-punctuation',
  default: 'numeric',
});

/**
 * A price that steps by one tick. Read `value` with `parseTicks`. The default hint echoes the
 * parsed price and its distance from the market, because "4.500" can be meant as 4500 or 4.5.
 */
export default function PriceField({
  contract,
  value,
  onChange,
  hint,
  error,
  ...fieldProps
}: Props): ReactElement {
  const { t } = useTranslation('ticket');
  const { formatNumber, formatPercent, formatPrice } = useFormatters();
  const { symbol, tickSize, allowsNegativePrices } = contract;
  const markPrice = getMarkPrice(useQuote(symbol));
  const ticks = parseTicks(value, contract);
  const typedPrice = parsePrice(value);

  function stepPrice(step: 1 | -1): void {
    // An off-tick price steps to the adjacent tick in that direction.
    const roundTicks = step > 0 ? Math.floor : Math.ceil;
    const start = ticks ?? (typedPrice === null ? markPrice : roundTicks(typedPrice / tickSize));
    const next = (start ?? 0) + step;
    onChange(formatPrice(allowsNegativePrices ? next : Math.max(1, next), tickSize));
  }

  function getFormatError(): string | undefined {
    if (ticks !== null || value.trim() === '') {
      return undefined;
    }
    if (typedPrice === null) {
      return t('field.malformedPrice');
    }
    return typedPrice <= 0 && !allowsNegativePrices
      ? t('field.nonPositivePrice')
      : t('field.offTick', { tickSize: formatPrice(1, tickSize) });
  }

  function describeDistance(): string | undefined {
    if (ticks === null || markPrice === null) {
      return undefined;
    }
    const price = formatPrice(ticks, tickSize);
    if (ticks === markPrice) {
      return t('field.atMarket', { price });
    }
    const count = Math.abs(ticks - markPrice);
    return t(ticks > markPrice ? 'field.aboveMarket' : 'field.belowMarket', {
      price,
      count,
      distance: formatNumber(count),
      percent: formatPercent(getChangePct(ticks, markPrice), { isSigned: true }),
    });
  }

  return (
    <StepperField
      keyboardType={allowsNegativePrices ? SIGNED_KEYBOARD : 'decimal-pad'}
      value={value}
      onChangeText={onChange}
      onStep={stepPrice}
      hint={hint ?? describeDistance()}
      error={getFormatError() ?? error}
      {...fieldProps}
    />
  );
}
