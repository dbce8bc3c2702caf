import { MAX_ORDER_QTY } from '@phusa/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { parseCount } from './fieldValues';
import StepperField, { type NumericFieldProps } from './StepperField';

type Props = NumericFieldProps & { max?: number };

/** An integer from 1 to `max`. Read `value` with `parseCount`. */
export default function QuantityField({
  value,
  onChange,
  max = MAX_ORDER_QTY,
  error,
  ...fieldProps
}: Props): ReactElement {
  const { t } = useTranslation('ticket');
  const isInvalid = value.trim() !== '' && parseCount(value, max) === null;

  function stepCount(step: number): void {
    const count = parseCount(value, Infinity) ?? 0;
    onChange(String(Math.max(1, Math.min(max, count + step))));
  }

  return (
    <StepperField
      keyboardType="number-pad"
      value={value}
      onChangeText={onChange}
      onStep={stepCount}
      error={isInvalid ? t('field.invalidCount', { max }) : error}
      {...fieldProps}
    />
  );
}
