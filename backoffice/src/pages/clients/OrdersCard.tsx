import type { OrderStatus } from '@phusa/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useClientOrders } from '../../api/clients';
import Captioned from '../../components/common/Captioned';
import Card from '../../components/common/Card';
import PagedTable from '../../components/common/PagedTable';
import Tag from '../../components/common/Tag';
import type { Tone } from '../../components/common/tones';
import Price from '../../components/values/Price';
import SideLabel from '../../components/values/SideLabel';
import { formatDateTime } from '../../utils/vietnamTime';

const STATUS_TONES: Record<OrderStatus, Tone> = {
  Pending: 'caution',
  Working: 'caution',
  PartFilled: 'caution',
  Filled: 'positive',
  Cancelled: 'neutral',
  Rejected: 'negative',
};

export default function OrdersCard({ userId }: { userId: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card title={t('orders.title')}>
      <PagedTable
        label={t('orders.title')}
        list={useClientOrders(userId)}
        getKey={order => order.id}
        emptyTitle={t('orders.emptyTitle')}
        emptyHint={t('orders.emptyHint')}
        columns={[
          {
            header: t('common.time'),
            render: ({ createdAt, origin }) => (
              <Captioned caption={t(`orders.origins.${origin}`)}>
                {formatDateTime(createdAt)}
              </Captioned>
            ),
          },
          {
            header: t('orders.order'),
            render: ({ side, symbol, type }) => (
              <Captioned caption={t(`orders.types.${type}`)}>
                <SideLabel side={side} /> {symbol}
              </Captioned>
            ),
          },
          {
            header: t('common.status'),
            render: ({ status, rejectReason }) => (
              <Captioned caption={rejectReason ? t(`orders.endReasons.${rejectReason}`) : null}>
                <Tag tone={STATUS_TONES[status]}>{t(`orders.statuses.${status}`)}</Tag>
              </Captioned>
            ),
          },
          {
            header: t('orders.filledQty'),
            isNumeric: true,
            render: order => `${order.filledQty} / ${order.qty}`,
          },
          {
            header: t('orders.price'),
            isNumeric: true,
            render: ({ symbol, price, trigger }) => (
              <Price symbol={symbol} ticks={price ?? trigger} />
            ),
          },
          {
            header: t('orders.avgFill'),
            isNumeric: true,
            render: ({ symbol, avgFill }) => <Price symbol={symbol} ticks={avgFill} />,
          },
        ]}
      />
    </Card>
  );
}
