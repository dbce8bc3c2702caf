import { type Contract, getOpenQty, type Order, type Ticks } from '@phusa/core';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatters } from '../../i18n/useFormatters';
import Button from '../common/Button';
import FactRow from '../common/FactRow';
import Sheet from '../common/Sheet';
import { parseTicks } from '../ticket/fieldValues';
import PriceField from '../ticket/PriceField';

type Props = {
  contract: Contract;
  order: Order;
  currentPrice: Ticks;
  proposedPrice: Ticks;
  isBusy: boolean;
  onConfirm: (price: Ticks) => void;
  onClose: () => void;
};

/** Confirms a dragged price, which can still be adjusted because a finger is coarser than a tick. */
export default function MoveOrderSheet({
  contract,
  order,
  currentPrice,
  proposedPrice,
  isBusy,
  onConfirm,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation(['chart', 'common']);
  const { formatPrice } = useFormatters();
  const { control } = useForm({
    defaultValues: { price: formatPrice(proposedPrice, contract.tickSize) },
  });
  const { field } = useController({ control, name: 'price' });
  const newPrice = parseTicks(field.value, contract) ?? currentPrice;
  const priceKind = order.type === 'Limit' ? 'price' : 'trigger';
  const footer = (
    <Button
      label={t('amend.confirm')}
      isBusy={isBusy}
      isDisabled={newPrice === currentPrice}
      onPress={() => onConfirm(newPrice)}
    />
  );
  return (
    <Sheet title={t('amend.title', { symbol: contract.symbol })} onClose={onClose} footer={footer}>
      <View>
        <FactRow
          label={t(`common:orderTypes.${order.type}`)}
          value={`${t(`common:sides.${order.side}`)} ${t('common:lots', { count: getOpenQty(order) })}`}
          tone={order.side === 'Buy' ? 'up' : 'down'}
        />
        <FactRow
          label={t(`amend.${priceKind}.current`)}
          value={formatPrice(currentPrice, contract.tickSize)}
        />
      </View>
      <PriceField
        contract={contract}
        label={t(`amend.${priceKind}.new`)}
        value={field.value}
        onChange={field.onChange}
      />
    </Sheet>
  );
}
