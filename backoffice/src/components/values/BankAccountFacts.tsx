import { type BankAccount, getBankName } from '@phusa/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import FactList from '../common/FactList';

export default function BankAccountFacts({ account }: { account: BankAccount }): ReactElement {
  const { t } = useTranslation();
  return (
    <FactList
      facts={[
        [t('bank.name'), getBankName(account.bankCode)],
        [t('bank.accountNumber'), <span className="select-all">{account.accountNumber}</span>],
        [t('bank.holderName'), account.holderName],
      ]}
    />
  );
}
