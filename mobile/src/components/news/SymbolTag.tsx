import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useFormatters } from '../../i18n/useFormatters';
import { useContract, useQuote } from '../../store/market';
import { getSignTone, radii, spacing, tints } from '../../theme';
import AppText from '../common/AppText';
import Touchable from '../common/Touchable';

type Props = { symbol: string; onPress: () => void };

/** A contract's symbol with its live price. */
export default function SymbolTag({ symbol, onPress }: Props): ReactElement {
  const { formatPrice, formatPercent } = useFormatters();
  const contract = useContract(symbol).data;
  const quote = useQuote(symbol);
  return (
    <Touchable onPress={onPress} style={styles.tag}>
      <AppText variant="label" weight="semibold">
        {symbol}
      </AppText>
      {contract && quote ? (
        <AppText variant="caption" tone={getSignTone(quote.changePct)}>
          {formatPrice(quote.last, contract.tickSize)} ·{' '}
          {formatPercent(quote.changePct, { isSigned: true })}
        </AppText>
      ) : null}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tag: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
    borderWidth: 1,
    ...tints.secondary,
  },
});
