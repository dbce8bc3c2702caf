import type { Contract, DepthLevel, Lots } from '@phusa/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useQuoteDetail } from '../../store/market';
import { colors, radii } from '../../theme';
import AppText from '../common/AppText';
import Card from '../common/Card';
import PendingState from '../common/PendingState';
import Row from '../common/Row';
import BookHeader from './BookHeader';
import BookSide from './BookSide';

type Props = { contract: Contract };

const BOOK_SIDES = ['bids', 'asks'] as const;

/** Five levels of bids beside five of asks, over each side's share of their lots. */
export default function DepthCard({ contract }: Props): ReactElement {
  const { t } = useTranslation(['contract', 'common']);
  const detail = useQuoteDetail(contract.symbol);
  const book = detail.data;
  if (book === undefined) {
    return <PendingState source={detail} rowCount={1} rowHeight={232} />;
  }

  const bidQty = sumQty(book?.bids);
  const totalQty = bidQty + sumQty(book?.asks);
  if (totalQty === 0 || contract.status === 'Closed') {
    return (
      <Card title={t('book.title')}>
        <AppText variant="caption" tone="secondary">
          {t('book.empty')}
        </AppText>
      </Card>
    );
  }

  const bidPercent = Math.round((bidQty / totalQty) * 100);
  return (
    <Card title={t('book.title')} gap="xs">
      <Row>
        {BOOK_SIDES.map(side => (
          <View key={side} style={styles.column}>
            <BookHeader priceLabel={t(`book.${side}`)} />
            <BookSide contract={contract} book={book} side={side} />
          </View>
        ))}
      </Row>
      <Row>
        <AppText variant="micro" tone="up">
          {t('common:sides.Buy')} {bidPercent}%
        </AppText>
        <View style={styles.askShare}>
          <View style={[styles.bidShare, { width: `${bidPercent}%` }]} />
        </View>
        <AppText variant="micro" tone="down">
          {t('common:sides.Sell')} {100 - bidPercent}%
        </AppText>
      </Row>
    </Card>
  );
}

function sumQty(levels: DepthLevel[] = []): Lots {
  return levels.reduce((total, level) => total + level.qty, 0);
}

const styles = StyleSheet.create({
  column: { flex: 1 },
  askShare: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radii.round,
    backgroundColor: colors.down,
  },
  bidShare: { height: 3, backgroundColor: colors.up },
});
