import { type Contract, NEXT_CONTRACT_STATUSES } from '@phusa/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import DialogButton from '../../components/dialog/DialogButton';
import FormDialog from '../../components/dialog/FormDialog';
import ContractDialog from './ContractDialog';

export default function ContractActions({ contract }: { contract: Contract }): ReactElement {
  const { t } = useTranslation();
  const { symbol } = contract;
  return (
    <>
      {NEXT_CONTRACT_STATUSES[contract.status].map(status => {
        const label = t(`contracts.statusActions.${status}`);
        const dialog = (
          <FormDialog
            callable="setContractStatus"
            defaultValues={{ symbol, expectedStatus: contract.status, status }}
            title={`${label} ${symbol}?`}
            description={t(`contracts.statusHints.${status}`)}
            submitLabel={label}
            submitKind={status === 'Open' ? 'primary' : 'danger'}
          />
        );
        return (
          <DialogButton key={status} dialog={dialog}>
            {label}
          </DialogButton>
        );
      })}
      <DialogButton dialog={<ContractDialog contract={contract} />}>
        {t('common.edit')}
      </DialogButton>
    </>
  );
}
