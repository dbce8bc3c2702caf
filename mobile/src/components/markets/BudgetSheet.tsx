import { parseVndAmount, type Vnd } from '@phusa/core';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/useFormatters';
import { useLiveValuation } from '../../store/portfolio';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Sheet from '../common/Sheet';
import AmountField from '../transfers/AmountField';

type Props = { budgetVnd: Vnd | null; onApply: (budgetVnd: Vnd) => void; onClose: () => void };

/** Asks for a budget, starting from the free margin. It then stays fixed, so rows do not come and go. */
export default function BudgetSheet({ budgetVnd, onApply, onClose }: Props): ReactElement {
  const { t } = useTranslation('markets', { keyPrefix: 'budget' });
  const { formatNumber } = useFormatters();
  const freeMarginVnd = useLiveValuation()?.freeMarginVnd;
  const initialVnd = budgetVnd ?? freeMarginVnd ?? 0;
  const { control, setError } = useForm<{ amount: string | null }>({
    defaultValues: { amount: null },
    mode: 'onChange',
  });
  const { field, fieldState } = useController({ control, name: 'amount' });
  // The account may load after the sheet opens, so the field follows it until the user types.
  const amount = field.value ?? (initialVnd > 0 ? formatNumber(initialVnd) : '');

  function applyBudget(): void {
    const { amountVnd, problem } = parseVndAmount(amount);
    if (amountVnd !== null) {
      onApply(amountVnd);
      onClose();
    } else if (problem === 'Empty') {
      setError('amount', { message: t('required') });
    }
  }

  return (
    <Sheet
      title={t('title')}
      onClose={onClose}
      footer={<Button label={t('apply')} onPress={applyBudget} />}
    >
      <AppText tone="secondary">{t('explanation')}</AppText>
      <AmountField
        label={t('amount')}
        value={amount}
        onChange={field.onChange}
        error={fieldState.error?.message}
      />
      {freeMarginVnd === undefined ? null : (
        <AppText variant="caption" tone="secondary">
          {t('freeMargin', { freeMarginVnd })}
        </AppText>
      )}
    </Sheet>
  );
}
