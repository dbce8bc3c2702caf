import { formatVndInWords } from '@phusa/core';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import FormDialog from '../../components/dialog/FormDialog';
import ClientField from '../../components/form/ClientField';
import TextField from '../../components/form/TextField';
import { vndInput } from '../../forms/inputs';
import { useLocale } from '../../i18n';
import { creditInputSchema, EMPTY_CREDIT_VALUES } from './creditInput';
import SeparateTransferField from './SeparateTransferField';

const inputSchema = creditInputSchema.safeExtend({ amountVnd: vndInput });

export default function RecordDepositDialog(): ReactElement {
  const { t } = useTranslation();
  return (
    <FormDialog
      callable="confirmDeposit"
      defaultValues={{ ...EMPTY_CREDIT_VALUES, amountVnd: '', bankReference: '' }}
      inputSchema={inputSchema}
      title={t('deposits.record')}
      description={t('deposits.recordHint')}
      submitLabel={t('deposits.credit')}
      refusalFields={{ LikelyDuplicate: SeparateTransferField }}
    >
      <ClientField />
      <AmountField />
      <TextField
        name="bankReference"
        label={t('bank.reference')}
        hint={t('deposits.referenceHint')}
      />
    </FormDialog>
  );
}

function AmountField(): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const { data: amountVnd } = vndInput.safeParse(useWatch({ name: 'amountVnd' }));
  return (
    <TextField
      name="amountVnd"
      label={t('common.amount')}
      hint={amountVnd ? formatVndInWords(amountVnd, locale) : undefined}
      inputMode="numeric"
    />
  );
}
