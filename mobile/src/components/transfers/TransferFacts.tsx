import { getWithdrawalRequestId, type Transfer } from '@phusa/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import FactRow from '../common/FactRow';
import { formatDestination } from './transferDisplay';

type Props = { transfer: Transfer };

/** The rows that identify a transfer to the client's bank and to support. */
export default function TransferFacts({ transfer }: Props): ReactElement {
  const { t } = useTranslation('transfers');
  const { kind, destination, failureReason } = transfer;
  const facts = [
    ['failureReason', failureReason && t(`failureReasons.${failureReason}`)],
    ['destination', destination && formatDestination(destination)],
    ['holder', destination?.holderName],
    ['memoCode', transfer.memoCode],
    ['bankReference', transfer.bankReference],
    ['requestId', kind === 'Withdraw' ? getWithdrawalRequestId(transfer) : null],
  ] as const;
  return (
    <>
      {facts.map(([name, value]) =>
        value ? <FactRow key={name} label={t(`facts.${name}`)} value={value} /> : null,
      )}
    </>
  );
}
