import { isAmendable, type Order } from '@phusa/core';
import type { LucideIcon } from 'lucide-react-native';
import Pencil from 'lucide-react-native/icons/pencil';
import X from 'lucide-react-native/icons/x';
import { memo, type ReactElement, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { colors, radii, spacing } from '../../theme';
import AppText from '../common/AppText';
import Card from '../common/Card';
import Icon from '../common/Icon';
import Touchable from '../common/Touchable';
import OrderSummary from './OrderSummary';

type Props = {
  order: Order;
  isOnline: boolean;
  /** Opens the order's sheet, which amends and cancels without the gesture. */
  onOpen: (order: Order) => void;
  onCancel: (order: Order) => void;
};

type RowAction = {
  name: 'amend' | 'cancel';
  icon: LucideIcon;
  handleOrder: (order: Order) => void;
};

const ACTION_WIDTH = 80;

function OpenOrderRow({ order, isOnline, onOpen, onCancel }: Props): ReactElement {
  const { t } = useTranslation('trade');
  const swipeable = useRef<SwipeableMethods>(null);
  const [isRevealed, setIsRevealed] = useState(false);
  const cancelAction: RowAction = { name: 'cancel', icon: X, handleOrder: onCancel };
  const amendAction: RowAction = { name: 'amend', icon: Pencil, handleOrder: onOpen };
  const actions = isAmendable(order) ? [amendAction, cancelAction] : [cancelAction];

  // The list recycles rows. An exposed Cancel button must not pass to another order.
  useEffect(() => {
    swipeable.current?.reset();
    setIsRevealed(false);
  }, [order.id]);

  function renderAction({ name, icon, handleOrder }: RowAction): ReactElement {
    const runAction = (): void => {
      swipeable.current?.close();
      handleOrder(order);
    };
    return (
      <Touchable key={name} onPress={runAction} style={[styles.action, styles[name]]}>
        <Icon glyph={icon} tone="onFill" />
        <AppText variant="label" weight="semibold" tone="onFill">
          {t(`order.${name}`)}
        </AppText>
      </Touchable>
    );
  }

  return (
    <Swipeable
      ref={swipeable}
      testID="open-order"
      enabled={isOnline}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => setIsRevealed(true)}
      onSwipeableClose={() => setIsRevealed(false)}
      childrenContainerStyle={styles.cover}
      renderRightActions={() => (
        <View style={[styles.actions, { width: actions.length * ACTION_WIDTH }]}>
          {isRevealed ? actions.map(renderAction) : null}
        </View>
      )}
    >
      <Touchable
        accessibilityActions={actions.map(({ name }) => ({ name, label: t(`order.${name}`) }))}
        onAccessibilityAction={({ nativeEvent }) =>
          actions.find(({ name }) => name === nativeEvent.actionName)?.handleOrder(order)
        }
        onPress={() => onOpen(order)}
      >
        <Card>
          <OrderSummary order={order} />
        </Card>
      </Touchable>
    </Swipeable>
  );
}

export default memo(OpenOrderRow);

const styles = StyleSheet.create({
  cover: { backgroundColor: colors.page },
  actions: { flexDirection: 'row' },
  action: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    marginLeft: spacing.xs,
    borderRadius: radii.card,
  },
  amend: { backgroundColor: colors.gold },
  cancel: { backgroundColor: colors.down },
});
