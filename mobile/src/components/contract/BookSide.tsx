import type { Contract, DepthLevel, QuoteDetail, Ticks } from '@phusa/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../i18n/useFormatters';
import { spacing, tints } from '../../theme';
import AppText from '../common/AppText';
import Touchable from '../common/Touchable';

type Props = {
  contract: Contract;
  /** Without a book, every level is a dash. */
  book: Pick<QuoteDetail, 'bids' | 'asks'> | null | undefined;
  side: 'bids' | 'asks';
  /** Puts the best price at the bottom. */
  isReversed?: boolean;
  onPressPrice?: (price: Ticks) => void;
};

const LEVEL_COUNT = 5;

/** One side of the order book. It always has five rows, so nothing moves as levels come and go. */
export default function BookSide({
  contract,
  book,
  side,
  isReversed,

  onPressPrice,
}: Props): ReactElement {
  const { t } = useTranslation('contract');
  const { formatNumber, formatPrice } = useFormatters();
  const tone = side === 'bids' ? 'up' : 'down';
  const allLevels = book ? [...book.bids, ...book.asks] : [];
  const maxQty = Math.max(1, ...allLevels.map(level => level.qty));

  function renderLevel(level: DepthLevel | undefined, index: number): ReactElement {
    const price = formatPrice(level?.price ?? null, contract.tickSize);
    const cells = (
      <>
        <View
          style={[styles.bar, tints[tone], { width: `${((level?.qty ?? 0) / maxQty) * 100}%` }]}
        />
        <AppText variant="label" tone={level ? tone : 'faint'}>
          {price}
        </AppText>
        <AppText variant="caption" tone="secondary" style={styles.quantity}>
          {formatNumber(level?.qty ?? null)}
        </AppText>
      </>
    );
    const label = level ? t(`book.${side}Level`, { price, count: level.qty }) : t('book.noLevel');
    return onPressPrice ? (
      <Touchable
        key={index}
        aria-label={label}
        disabled={!level}
        onPress={() => level && onPressPrice(level.price)}
        style={styles.level}
      >
        {cells}
      </Touchable>
    ) : (
      <View
        key={index}
        accessible
        role="group"
        aria-label={label}
        style={[styles.level, styles.compact]}
      >
        {cells}
      </View>
    );
  }

  const rows = Array.from({ length: LEVEL_COUNT }, (_, index) =>
    renderLevel(book?.[side][index], index),
  );
  return <View>{isReversed ? rows.reverse() : rows}</View>;
}

const styles = StyleSheet.create({
  level: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'flex-start',
    columnGap: spacing.xs,
    paddingHorizontal: spacing.xs,
  },
  quantity: { marginLeft: 'auto' },
  compact: { minHeight: 28 },
  bar: { position: 'absolute', top: 2, right: 0, bottom: 2, borderRadius: 2 },
});
