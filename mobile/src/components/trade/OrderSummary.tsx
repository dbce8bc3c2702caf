import { isOpenOrder, MISSING_VALUE, type Order } from '@phusa/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../i18n/useFormatters';
import { useContract } from '../../store/market';
import { spacing } from '../../theme';
import AppText from '../common/AppText';
import Row from '../common/Row';
import OrderTags from './OrderTags';

type Props = { order: Order };

/** The terms and state of an open or ended order. */
export default function OrderSummary({ order }: Props): ReactElement {
  const { t } = useTranslation(['trade', 'common']);
  const { formatAveragePrice, formatDateTime, formatProductName } = useFormatters();
  const { symbol, side, type, qty, filledQty } = order;
  const contract = useContract(symbol).data;
  const isOpen = isOpenOrder(order);
  const level = order.price ?? order.trigger;
  const price = isOpen ? level : (order.avgFill ?? level);
  const lots = t('common:lots', { count: qty });
  const typeName = t(`common:orderTypes.${type}`);

  return (
    <View style={styles.summary}>
      <Row isSpread>
        <AppText weight="semibold" style={styles.text}>
          <AppText weight="semibold" tone={side === 'Buy' ? 'up' : 'down'}>
            {t(`common:sides.${side}`)}
          </AppText>{' '}
          {symbol}
        </AppText>
        <AppText testID="order-price" variant="price" weight="semibold">
          {contract ? formatAveragePrice(price, contract.tickSize) : MISSING_VALUE}
        </AppText>
      </Row>
      <Row isSpread>
        <AppText variant="caption" tone="secondary" style={styles.text}>
          {contract ? `${typeName} · ${formatProductName(contract)}` : typeName}
        </AppText>
        <AppText variant="caption">
          {filledQty > 0 && filledQty < qty ? t('order.filledLots', { filledQty, lots }) : lots}
        </AppText>
      </Row>
      <Row isWrapping gap="xs" style={styles.tags}>
        <OrderTags order={order} />
        <AppText variant="micro" tone="faint" align="right" style={styles.time}>
          {formatDateTime(isOpen ? order.createdAt : order.updatedAt)}
        </AppText>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 2 },
  text: { flex: 1 },
  tags: { marginTop: spacing.xs },
  time: { flexGrow: 1 },
});
