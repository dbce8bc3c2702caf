import { type Contract, formatDeliveryMonth, listDeliveryMonths } from '@phusa/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useContractsBySymbol } from '../../store/market';
import ChipGroup from '../common/ChipGroup';

type Props = { contract: Contract; onSelect: (symbol: string) => void };

/** Switches between the listed months of a product. Renders nothing when there is no other. */
export default function DeliveryMonths({ contract, onSelect }: Props): ReactElement | null {
  const { t } = useTranslation('contract');
  const months = listDeliveryMonths(useContractsBySymbol(), contract.productCode);
  if (months.every(month => month.symbol === contract.symbol)) {
    return null;
  }
  return (
    <ChipGroup
      label={t('deliveryMonth')}
      options={months.map(({ symbol, deliveryMonth }) => ({
        value: symbol,
        label: t('monthOption', { month: formatDeliveryMonth(deliveryMonth) }),
      }))}
      value={contract.symbol}
      onChange={onSelect}
      isStretched
    />
  );
}
