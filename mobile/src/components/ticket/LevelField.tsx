import type { Contract, Refusal } from '@phusa/core';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/useFormatters';
import { parseCount } from './fieldValues';
import { MAX_TICK_DISTANCE, type OrderValues } from './orderValues';
import PriceField from './PriceField';
import QuantityField from './QuantityField';
import { useFieldError } from './useFieldError';

type Props = {
  name: 'price' | 'trigger' | 'trailDistance';
  contract: Contract;
  refusal: Refusal | null;
};

/** The limit price, trigger or trail of the surrounding form. */
export default function LevelField({ name, contract, refusal }: Props): ReactElement {
  const { t } = useTranslation('ticket');
  const { formatPrice } = useFormatters();
  const { value, onChange } = useController<OrderValues, typeof name>({ name }).field;
  const fieldProps = { label: t(name), value, onChange, error: useFieldError(refusal)(name) };
  if (name !== 'trailDistance') {
    return <PriceField contract={contract} {...fieldProps} />;
  }
  const ticks = parseCount(value, MAX_TICK_DISTANCE);
  const distance = formatPrice(ticks, contract.tickSize);
  return (
    <QuantityField
      max={MAX_TICK_DISTANCE}
      hint={ticks === null ? undefined : t('trailHint', { distance })}
      {...fieldProps}
    />
  );
}
