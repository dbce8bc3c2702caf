import type { Contract, Ticks } from '@phusa/core';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useQuoteDetail } from '../../store/market';
import { colors, spacing } from '../../theme';
import BookHeader from './BookHeader';
import BookSide from './BookSide';
import LastPrice from './LastPrice';

type Props = {
  contract: Contract;
  onPressPrice?: (price: Ticks) => void;
};

/** The live book as one narrow column: asks, the last trade, then bids. */
function OrderBook({ contract, onPressPrice }: Props): ReactElement {
  const { t } = useTranslation('contract');
  const book = useQuoteDetail(contract.symbol).data;
  const sideProps = { contract, book, onPressPrice };
  return (
    <View>
      <BookHeader priceLabel={t('book.asks')} />
      <BookSide side="asks" isReversed {...sideProps} />
      <View style={styles.band}>
        <LastPrice contract={contract} align="center" />
      </View>
      <BookHeader priceLabel={t('book.bids')} />
      <BookSide side="bids" {...sideProps} />
    </View>
  );
}

export default memo(OrderBook);

const styles = StyleSheet.create({
  band: {
    marginVertical: spacing.xs,
    paddingVertical: spacing.xs,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
});
