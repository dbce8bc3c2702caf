import { isAmendable, type Order } from '@phusa/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAmendOrder } from '../../api/orders';
import { useIsOnline } from '../../store/network';
import { useOpenOrders } from '../../store/portfolio';
import Button from '../common/Button';
import Notice from '../common/Notice';
import SheetBody from '../common/SheetBody';
import SheetFrame from '../common/SheetFrame';
import { useOrderContext } from '../ticket/useOrderContext';
import AmendForm from './AmendForm';
import OrderSummary from './OrderSummary';

type Props = { initialOrder: Order; onCancel: (order: Order) => void; onClose: () => void };

/** Follows one order: its amendment form while it can be amended, otherwise the reason why not. */
export default function OrderSheet({ initialOrder, onCancel, onClose }: Props): ReactElement {
  const { t } = useTranslation('trade');
  const { id, symbol } = initialOrder;
  const order = useOpenOrders().data?.find(other => other.id === id);
  const context = useOrderContext(symbol);
  const contract = context?.market.contracts.get(symbol);
  const isOnline = useIsOnline();
  const amend = useAmendOrder();

  if (!order) {
    return (
      <SheetFrame title={t('order.title')} onClose={onClose}>
        <SheetBody>
          <Notice message={t('order.ended')} />
        </SheetBody>
      </SheetFrame>
    );
  }
  const cancelButton = (
    <Button
      kind="danger"
      label={t('order.cancelOrder')}
      isDisabled={!isOnline || amend.isPending}
      onPress={() => onCancel(order)}
    />
  );
  // An order is not amendable while its own amendment is in flight.
  if (context && contract && (isAmendable(order) || amend.isPending)) {
    return (
      <SheetFrame title={t('order.amendTitle')} onClose={onClose}>
        <AmendForm
          order={order}
          contract={contract}
          context={context}
          cancelButton={cancelButton}
          isSaving={amend.isPending}
          error={amend.error}
          onSave={changes =>
            amend.mutate({ ...changes, id }, { onSuccess: amended => amended && onClose() })
          }
        />
      </SheetFrame>
    );
  }
  return (
    <SheetFrame title={t('order.title')} onClose={onClose}>
      <SheetBody footer={cancelButton}>
        <OrderSummary order={order} />
        <Notice
          tone="secondary"
          message={t(order.isArmed ? 'order.notAmendable' : 'order.awaitsEntry')}
        />
      </SheetBody>
    </SheetFrame>
  );
}
