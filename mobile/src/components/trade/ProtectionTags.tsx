import { getOpenQty, type Order, type Protection } from '@phusa/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/useFormatters';
import Row from '../common/Row';
import Tag from '../common/Tag';
import type { OpenPosition } from './usePositions';

type Props = { position: OpenPosition; protection: Protection };

export default function ProtectionTags({ position, protection }: Props): ReactElement {
  const { t } = useTranslation(['trade', 'common']);
  const { formatPrice } = useFormatters();

  function describeExit(order: Order): string {
    const trigger = formatPrice(order.trigger, position.contract.tickSize);
    const label = `${t(`common:orderTypes.${order.type}`)} ${trigger}`;
    const count = getOpenQty(order);
    return count < Math.abs(position.netQty) ? `${label} · ${t('common:lots', { count })}` : label;
  }

  const { stops, takeProfits, unprotectedQty } = protection;
  return (
    <Row isWrapping gap="xs">
      {[...stops, ...takeProfits].map(order => (
        <Tag key={order.id} label={describeExit(order)} />
      ))}
      {unprotectedQty > 0 ? (
        <Tag tone="caution" label={t('position.unprotected', { count: unprotectedQty })} />
      ) : null}
    </Row>
  );
}
