import type { Order } from '@phusa/core';
import { type ReactElement, useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCallable } from '../../api/useCallable';
import { useErrorMessage } from '../../i18n/useErrorMessage';
import { useIsOnline } from '../../store/network';
import { useOpenOrders } from '../../store/portfolio';
import { spacing } from '../../theme';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Notice from '../common/Notice';
import Row from '../common/Row';
import CancelAllSheet from './CancelAllSheet';
import CardList from './CardList';
import EmptySegment from './EmptySegment';
import OpenOrderRow from './OpenOrderRow';
import OrderSheet from './OrderSheet';
import TradeNotices from './TradeNotices';

export default function OpenOrderList(): ReactElement {
  const { t } = useTranslation(['trade', 'common']);
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();
  const orders = useOpenOrders();
  const { mutateAsync: sendCancel } = useCallable('cancelOrder');
  const [selectedOrder, setSelectedOrder] = useState<Order | null>(null);
  const [isCancelAllOpen, setIsCancelAllOpen] = useState(false);
  // Cancels can overlap, and a mutation keeps the error of its latest call only.
  const [failure, setFailure] = useState<{ symbol: string; error: unknown } | null>(null);

  const newestFirst = useMemo(
    () => orders.data && [...orders.data].sort(compareOrders),
    [orders.data],
  );
  const cancelOrder = useCallback(
    ({ id, symbol }: Order) => {
      setSelectedOrder(null);
      setFailure(null);
      sendCancel({ id }).catch(error => setFailure({ symbol, error }));
    },
    [sendCancel],
  );

  const toolbar = (
    <Row isSpread>
      <AppText variant="caption" tone="secondary" style={styles.hint}>
        {t('order.swipeHint')}
      </AppText>
      <Button
        kind="link"
        label={t('cancelAll.action')}
        isDisabled={!isOnline}
        onPress={() => setIsCancelAllOpen(true)}
      />
    </Row>
  );
  return (
    <>
      <CardList
        source={orders}
        items={newestFirst}
        getKey={order => order.id}
        renderItem={order => (
          <OpenOrderRow
            order={order}
            isOnline={isOnline}
            onOpen={setSelectedOrder}
            onCancel={cancelOrder}
          />
        )}
        header={
          <>
            <TradeNotices />
            {newestFirst?.length ? toolbar : null}
          </>
        }
        empty={<EmptySegment segment="orders" />}
      />
      {failure ? (
        <View style={styles.failure}>
          <Notice
            tone="down"
            title={t('order.cancelUnconfirmed', { symbol: failure.symbol })}
            message={getErrorMessage(failure.error)}
            action={{ label: t('common:dismiss'), onPress: () => setFailure(null) }}
          />
        </View>
      ) : null}
      {selectedOrder ? (
        <OrderSheet
          initialOrder={selectedOrder}
          onCancel={cancelOrder}
          onClose={() => setSelectedOrder(null)}
        />
      ) : null}
      {isCancelAllOpen ? <CancelAllSheet onClose={() => setIsCancelAllOpen(false)} /> : null}
    </>
  );
}

/** Newest command first, with an entry above its legs. */
function compareOrders(first: Order, second: Order): number {
  return second.createdAt - first.createdAt || first.sequence - second.sequence;
}

const styles = StyleSheet.create({
  hint: { flex: 1, paddingVertical: spacing.xs },
  failure: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
