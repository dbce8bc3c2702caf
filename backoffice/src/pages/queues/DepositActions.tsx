import { type BankTransaction, formatPhone, MISSING_VALUE, type User } from '@phusa/core';
import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCachedDocument } from '../../api/listeners';
import Button from '../../components/common/Button';
import FactList from '../../components/common/FactList';
import Notice from '../../components/common/Notice';
import DialogButton from '../../components/dialog/DialogButton';
import FormDialog from '../../components/dialog/FormDialog';
import ClientField from '../../components/form/ClientField';
import TextField from '../../components/form/TextField';
import Money from '../../components/values/Money';
import { creditInputSchema, EMPTY_CREDIT_VALUES } from './creditInput';
import SeparateTransferField from './SeparateTransferField';

type Props = { deposit: BankTransaction };

export default function DepositActions({ deposit }: Props): ReactElement {
  const { t } = useTranslation();
  const { id } = deposit;
  const dismissDialog = (
    <FormDialog
      callable="dismissDeposit"
      defaultValues={{ id }}
      title={t('deposits.dismissTitle')}
      description={t('deposits.dismissHint')}
      submitLabel={t('deposits.dismiss')}
    >
      <DepositFacts deposit={deposit} />
    </FormDialog>
  );
  const returnDialog = (
    <FormDialog
      callable="returnDeposit"
      defaultValues={{ id, bankReference: '' }}
      title={t('deposits.returnTitle')}
      description={t('deposits.returnHint')}
    >
      <DepositFacts deposit={deposit} />
      <TextField name="bankReference" label={t('deposits.returnReference')} />
    </FormDialog>
  );
  const assignDialog = (
    <FormDialog
      callable="assignDeposit"
      defaultValues={{ id, ...EMPTY_CREDIT_VALUES }}
      inputSchema={creditInputSchema}
      title={t('deposits.assignTitle')}
      submitLabel={t('deposits.credit')}
      refusalFields={{ LikelyDuplicate: SeparateTransferField }}
    >
      <DepositFacts deposit={deposit} />
      <ClientField />
      {deposit.userId ? <CodeOwnerButton userId={deposit.userId} /> : null}
    </FormDialog>
  );

  return (
    <>
      {deposit.reviewReason === 'PossibleDuplicate' ? (
        <DialogButton dialog={dismissDialog}>{t('deposits.dismiss')}</DialogButton>
      ) : null}
      <DialogButton dialog={returnDialog}>{t('deposits.return')}</DialogButton>
      <DialogButton dialog={assignDialog}>{t('deposits.assign')}</DialogButton>
    </>
  );
}

function DepositFacts({ deposit }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <FactList
        facts={[
          [t('common.amount'), <Money amountVnd={deposit.amountVnd} />],
          [t('deposits.sender'), deposit.senderName ?? MISSING_VALUE],
          [t('deposits.memo'), deposit.memo],
          [t('bank.reference'), deposit.bankReference],
        ]}
      />
      {deposit.duplicateOfId ? (
        <Notice tone="caution">
          {t('deposits.resembles', { reference: deposit.duplicateOfId })}
        </Notice>
      ) : null}
    </>
  );
}

function CodeOwnerButton({ userId }: { userId: string }): ReactElement | null {
  const { t } = useTranslation();
  const { setValue } = useFormContext();
  const { data: owner } = useCachedDocument<User>(`users/${userId}`);
  const isSelected = useWatch({ name: 'userId' }) === userId;
  return owner && !isSelected ? (
    <Button onClick={() => setValue('phone', formatPhone(owner.phone))}>
      {t('deposits.selectCodeOwner')}
    </Button>
  ) : null;
}
