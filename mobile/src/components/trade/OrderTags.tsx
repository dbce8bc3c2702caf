import { isOpenOrder, type Order, type OrderStatus } from '@phusa/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { AccentTone } from '../../theme';
import Tag from '../common/Tag';

type Props = { order: Order };

const STATUS_TONES: Record<OrderStatus, AccentTone | 'secondary'> = {
  Pending: 'secondary',
  Working: 'gold',
  PartFilled: 'gold',
  Filled: 'up',
  Cancelled: 'secondary',
  Rejected: 'down',
};

export default function OrderTags({ order }: Props): ReactElement {
  const { t } = useTranslation(['trade', 'ticket']);
  const { status, origin, pendingRequest, trailDistance } = order;
  const isOpen = isOpenOrder(order);
  return (
    <>
      <Tag tone={STATUS_TONES[status]} label={t(`statuses.${status}`)} />
      {origin === 'Client' ? null : <Tag tone="down" label={t(`origins.${origin}`)} />}
      {pendingRequest ? <Tag tone="caution" label={t(`requests.${pendingRequest.kind}`)} /> : null}
      {isOpen && order.firedAt !== null ? <Tag tone="caution" label={t('order.fired')} /> : null}
      {trailDistance === null ? null : <Tag label={t('order.trail', { count: trailDistance })} />}
      {order.timeInForce === 'Day' ? <Tag label={t('ticket:timesInForce.Day')} /> : null}
      {isOpen && order.reduceOnly ? (
        <Tag label={order.isArmed ? t('ticket:reduceOnly') : t('order.attached')} />
      ) : null}
    </>
  );
}
