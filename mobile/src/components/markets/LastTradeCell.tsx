import { type Contract, formatPercent, formatPrice, type Locale } from '@phusa/core';
import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';
import { useQuote } from '../../store/market';
import { colors, fonts, getSignTone, MAX_FONT_SCALE, radii, textStyles } from '../../theme';

type Props = { contract: Contract; locale: Locale };

/** Renders on every tick of every visible row, so it uses plain `Text` with static styles. */
export default function LastTradeCell({ contract, locale }: Props): ReactElement {
  const quote = useQuote(contract.symbol);
  const changePct = quote?.changePct ?? null;
  return (
    <>
      <Text maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.price}>
        {formatPrice(quote?.last ?? null, contract.tickSize, locale)}
      </Text>
      <Text maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles[getSignTone(changePct)]}>
        {formatPercent(changePct, locale, { isSigned: true })}
      </Text>
    </>
  );
}

const badge = {
  ...textStyles.caption,
  minWidth: 62,
  padding: 4,
  overflow: 'hidden',
  borderRadius: radii.badge,
  fontFamily: fonts.semibold,
  textAlign: 'center',
} as const;

const styles = StyleSheet.create({
  price: { ...textStyles.price, color: colors.main },
  up: { ...badge, color: colors.onFill, backgroundColor: colors.up },
  down: { ...badge, color: colors.onFill, backgroundColor: colors.down },
  main: { ...badge, color: colors.main, backgroundColor: colors.border },
});
