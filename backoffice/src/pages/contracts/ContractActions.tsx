import type { Contract, ContractStatus } from '@phusa/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import DialogButton from '../../components/dialog/DialogButton';
import FormDialog from '../../components/dialog/FormDialog';
import ContractDialog from './ContractDialog';

/** Closing is offered only after a halt, when no new order can arrive. */
const NEXT_STATUSES: Record<ContractStatus, ContractStatus[]> = {
  Open: ['Halted'],
  Halted: ['Closed', 'Open'],
  Closed: ['Open'],
};

export default function ContractActions({ contract }: { contract: Contract }): ReactElement {
  const { t } = useTranslation();
  const { symbol } = contract;
  return (
    <>
      {NEXT_STATUSES[contract.status].map(status => {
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
