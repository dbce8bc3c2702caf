import {
  type ExchangeRate,
  formatPercent,
  getChangePct,
  getVietnamDate,
  isLargeRateChange,
} from '@phusa/core';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import FormDialog from '../../components/dialog/FormDialog';
import CheckboxField from '../../components/form/CheckboxField';
import DateField from '../../components/form/DateField';
import TextField from '../../components/form/TextField';
import {
  codeInput,
  createDateInput,
  createNumberInput,
  formatNumberInput,
} from '../../forms/inputs';
import { useLocale } from '../../i18n';

/** `rate` is null for a new currency. */
type Props = { currency: string; rate: ExchangeRate | null };

const rateInput = createNumberInput();
const inputSchema = z.looseObject({
  currency: codeInput,
  vndPerUnit: rateInput,
  date: createDateInput(),
});

export default function RateDialog({ currency, rate }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <FormDialog
      callable="setExchangeRate"
      defaultValues={{
        currency,
        vndPerUnit: rate ? formatNumberInput(rate.vndPerUnit) : '',
        date: getVietnamDate(Date.now()),
        expected: rate,
        isLargeChangeConfirmed: false,
      }}
      inputSchema={inputSchema}
      title={rate ? t('rates.updateTitle', { currency }) : t('rates.add')}
      description={t('rates.description')}
    >
      {rate ? null : (
        <TextField
          name="currency"
          label={t('columns.currency.label')}
          hint={t('columns.currency.hint')}
        />
      )}
      <TextField name="vndPerUnit" label={t('rates.vndPerUnit')} inputMode="decimal" />
      {rate ? <LargeChangeConfirmation rate={rate} /> : null}
      <DateField name="date" label={t('rates.date')} type="date" />
    </FormDialog>
  );
}

function LargeChangeConfirmation({ rate }: { rate: ExchangeRate }): ReactElement | null {
  const { t } = useTranslation();
  const locale = useLocale();
  const { data: vndPerUnit } = rateInput.safeParse(useWatch({ name: 'vndPerUnit' }));
  if (vndPerUnit === undefined || !isLargeRateChange(rate, vndPerUnit)) {
    return null;
  }
  const change = formatPercent(getChangePct(vndPerUnit, rate.vndPerUnit), locale, {
    isSigned: true,
  });
  return (
    <CheckboxField
      name="isLargeChangeConfirmed"
      dependentName="vndPerUnit"
      label={t('rates.confirmChange', { change })}
    />
  );
}
