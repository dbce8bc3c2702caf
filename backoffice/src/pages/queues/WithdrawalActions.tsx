import { formatVnd, type Transfer, WITHDRAWAL_FAILURE_REASONS } from '@phusa/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCallableQuery } from '../../api/useCallable';
import { useSignedInMember } from '../../app/session';
import Loaded from '../../components/common/Loaded';
import Notice from '../../components/common/Notice';
import DialogButton from '../../components/dialog/DialogButton';
import FormDialog from '../../components/dialog/FormDialog';
import SelectField from '../../components/form/SelectField';
import TextField from '../../components/form/TextField';
import BankAccountFacts from '../../components/values/BankAccountFacts';
import { useLocale } from '../../i18n';

export default function WithdrawalActions({ withdrawal }: { withdrawal: Transfer }): ReactElement {
  const { t } = useTranslation();
  const { id, amountVnd, destination, processorId, status } = withdrawal;
  const isProcessor = useSignedInMember().userId === processorId;
  const summary = { amount: formatVnd(amountVnd, useLocale()), name: destination?.holderName };
  const colleagueNotice = <Notice tone="caution">{t('withdrawals.takenByColleague')}</Notice>;

  const takeDialog = (
    <FormDialog
      callable="advanceWithdrawal"
      defaultValues={{ id, status: 'Processing' }}
      title={t('withdrawals.summary', summary)}
      description={t('withdrawals.takeHint')}
      submitLabel={t('withdrawals.take')}
    />
  );
  const payDialog = (
    <FormDialog
      callable="advanceWithdrawal"
      defaultValues={{ id, status: 'Paid', bankReference: '' }}
      title={t('withdrawals.summary', summary)}
      description={t('withdrawals.payHint')}
      submitLabel={t('withdrawals.markPaid')}
    >
      {isProcessor ? <PayoutAccount id={id} /> : colleagueNotice}
      <TextField name="bankReference" label={t('bank.reference')} />
    </FormDialog>
  );
  const failDialog = (
    <FormDialog
      callable="advanceWithdrawal"
      defaultValues={{ id, status: 'Failed', failureReason: 'BankRejected' }}
      title={t('withdrawals.summary', summary)}
      description={t('withdrawals.failHint')}
      submitLabel={t('withdrawals.markFailed')}
      submitKind="danger"
    >
      {isProcessor ? null : colleagueNotice}
      <SelectField
        name="failureReason"
        label={t('common.reason')}
        values={WITHDRAWAL_FAILURE_REASONS}
        getLabel={reason => t(`withdrawals.failureReasons.${reason}`)}
      />
    </FormDialog>
  );

  return status === 'Requested' ? (
    <DialogButton dialog={takeDialog}>{t('withdrawals.take')}</DialogButton>
  ) : (
    <>
      <DialogButton dialog={failDialog}>{t('withdrawals.markFailed')}</DialogButton>
      <DialogButton dialog={payDialog}>{t('withdrawals.pay')}</DialogButton>
    </>
  );
}

function PayoutAccount({ id }: { id: string }): ReactElement {
  const bankAccount = useCallableQuery('revealPayoutAccount', { id });
  return <Loaded source={bankAccount}>{account => <BankAccountFacts account={account} />}</Loaded>;
}
