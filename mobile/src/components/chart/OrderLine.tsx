import { isAmendable, type Order, type OrderType, type Ticks } from '@phusa/core';
import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import Clock from 'lucide-react-native/icons/clock';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { type SharedValue, useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useAmendOrder } from '../../api/orders';
import { buildAmendRequest } from '../../chart/amendment';
import { useFormatters } from '../../i18n/useFormatters';
import { useIsOnline } from '../../store/network';
import { MIN_TAP_SIZE } from '../../theme';
import LabelledLine, { type PriceLineProps } from './LabelledLine';
import LineTag from './LineTag';
import MoveOrderSheet from './MoveOrderSheet';
import { useLineDrag } from './useLineDrag';

type Props = PriceLineProps & {
  order: Order;
  /** Receives the failure of an amendment, and null when another is sent. */
  onErrorChange: (error: unknown) => void;
};

type LinePriceProps = { price: Ticks; draggedPrice: SharedValue<Ticks | null>; tickSize: number };

const TYPE_ABBREVIATIONS: Partial<Record<OrderType, string>> = {
  StopLoss: 'SL',
  TakeProfit: 'TP',
  TrailingStop: 'TS',
};

/** The line of an open order. Dragging its label proposes a new price, which the user then confirms. */
export default function OrderLine({
  contract,
  order,
  onErrorChange,
  ...placement
}: Props): ReactElement {
  const { t } = useTranslation(['chart', 'common']);
  const { formatPrice } = useFormatters();
  const amendOrder = useAmendOrder();
  const [proposedPrice, setProposedPrice] = useState<Ticks | null>(null);
  const { price } = placement;
  const { tickSize } = contract;
  const isMovable = useIsOnline() && isAmendable(order);
  const { gesture, draggedPrice } = useLineDrag(price, isMovable, setProposedPrice);
  const tone = order.side === 'Buy' ? 'up' : 'down';
  const sideAndQty = `${t(`common:sides.${order.side}`)} ${order.qty - order.filledQty}`;
  const title = `${sideAndQty} ${TYPE_ABBREVIATIONS[order.type] ?? ''}`.trim();
  const priceText = <LinePrice price={price} draggedPrice={draggedPrice} tickSize={tickSize} />;

  function discardProposal(): void {
    draggedPrice.set(null);
    setProposedPrice(null);
  }

  function sendAmendment(newPrice: Ticks): void {
    onErrorChange(null);
    amendOrder
      .mutateAsync(buildAmendRequest(order, newPrice, tickSize))
      .catch(onErrorChange)
      .finally(discardProposal);
  }

  const sliderProps: ViewProps = {
    accessible: true,
    // iOS maps no accessibility trait to `role: 'slider'`.
    accessibilityRole: 'adjustable',
    'aria-label': `${sideAndQty} · ${t(`common:orderTypes.${order.type}`)}`,
    'aria-valuenow': price,
    'aria-valuetext': formatPrice(price, tickSize),
    accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
    onAccessibilityAction: ({ nativeEvent }) =>
      setProposedPrice(price + (nativeEvent.actionName === 'increment' ? 1 : -1)),
  };
  return (
    <>
      <LabelledLine tone={tone} priceText={priceText} draggedPrice={draggedPrice} {...placement}>
        <GestureDetector gesture={gesture}>
          <View collapsable={false} style={styles.handle} {...(isMovable ? sliderProps : null)}>
            <LineTag tone={tone} icon={isMovable ? ChevronsUpDown : Clock} title={title}>
              {priceText}
            </LineTag>
          </View>
        </GestureDetector>
      </LabelledLine>
      {proposedPrice === null ? null : (
        <MoveOrderSheet
          contract={contract}
          order={order}
          currentPrice={price}
          proposedPrice={proposedPrice}
          isBusy={amendOrder.isPending}
          onConfirm={sendAmendment}
          onClose={discardProposal}
        />
      )}
    </>
  );
}

/** The only part that renders during a drag, once per tick crossed. */
function LinePrice({ price, draggedPrice, tickSize }: LinePriceProps): string {
  const [draggedTicks, setDraggedTicks] = useState<Ticks | null>(null);
  useAnimatedReaction(
    () => draggedPrice.get(),
    ticks => scheduleOnRN(setDraggedTicks, ticks),
  );
  return useFormatters().formatPrice(draggedTicks ?? price, tickSize);
}

const styles = StyleSheet.create({
  handle: { height: MIN_TAP_SIZE, justifyContent: 'center' },
});
