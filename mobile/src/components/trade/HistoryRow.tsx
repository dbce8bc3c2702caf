import type { Order } from '@phusa/core';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/useFormatters';
import { getSignTone } from '../../theme';
import AppText from '../common/AppText';
import Card from '../common/Card';
import Row from '../common/Row';
import OrderSummary from './OrderSummary';

type Props = { order: Order };

function HistoryRow({ order }: Props): ReactElement {
  const { t } = useTranslation('trade');
  const { formatVnd } = useFormatters();
  const { rejectReason, feeVnd, realisedPnlVnd } = order;
  return (
    <Card accessible testID="past-order" gap="sm">
      <OrderSummary order={order} />
      {rejectReason ? (
        <AppText variant="caption" tone="secondary">
          {t(`endReasons.${rejectReason}`)}
        </AppText>
      ) : null}
      {order.filledQty > 0 ? (
        <Row isSpread isWrapping>
          <AppText variant="caption" tone="secondary">
            {t('order.fee', { feeVnd })}
          </AppText>
          {realisedPnlVnd === 0 ? null : (
            <AppText variant="caption" tone="secondary">
              {t('order.realisedPnl')}{' '}
              <AppText variant="label" weight="semibold" tone={getSignTone(realisedPnlVnd)}>
                {formatVnd(realisedPnlVnd, { isSigned: true })}
              </AppText>
            </AppText>
          )}
        </Row>
      ) : null}
    </Card>
  );
}

export default memo(HistoryRow);
