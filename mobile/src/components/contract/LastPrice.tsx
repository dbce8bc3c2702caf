import type { Contract } from '@phusa/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useFormatters } from '../../i18n/useFormatters';
import { useQuote } from '../../store/market';
import { getSignTone } from '../../theme';
import AppText from '../common/AppText';

type Props = {
  contract: Contract;
  /** A headline figure, with the change as a price as well as a percentage. */
  isLarge?: boolean;
  align?: 'center' | 'right';
};

/** The live last trade, over its change from the previous settlement. */
export default function LastPrice({ contract, isLarge, align }: Props): ReactElement {
  const { formatPercent, formatPrice } = useFormatters();
  const {
    last = null,
    previousSettlement = null,
    changePct = null,
  } = useQuote(contract.symbol) ?? {};
  const change = last === null || previousSettlement === null ? null : last - previousSettlement;
  const tone = getSignTone(change);
  const percentText = formatPercent(changePct, { isSigned: true });
  return (
    <View accessible>
      <AppText
        testID="last-price"
        variant={isLarge ? 'display' : 'section'}
        tone={tone}
        align={align}
      >
        {formatPrice(last, contract.tickSize)}
      </AppText>
      <AppText variant={isLarge ? 'label' : 'micro'} tone={tone} align={align}>
        {isLarge && change !== null
          ? `${formatPrice(change, contract.tickSize, { isSigned: true })} (${percentText})`
          : percentText}
      </AppText>
    </View>
  );
}
