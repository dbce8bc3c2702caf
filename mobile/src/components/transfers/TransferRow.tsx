import type { Transfer } from '@phusa/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/useFormatters';
import Tag from '../common/Tag';
import MoneyRow from './MoneyRow';
import { formatTransferAmount, STATUS_TONES } from './transferDisplay';

type Props = { transfer: Transfer; onPress: (id: string) => void };

export default function TransferRow({ transfer, onPress }: Props): ReactElement {
  const { t } = useTranslation('transfers');
  const { formatVnd, formatDateTime } = useFormatters();
  const { id, kind, status, createdAt } = transfer;
  return (
    <MoneyRow
      {...formatTransferAmount(transfer, formatVnd)}
      kind={kind === 'Deposit' ? 'Deposit' : 'Withdrawal'}
      title={t(`kinds.${kind}`)}
      subtitle={formatDateTime(createdAt)}
      detail={<Tag label={t(`statuses.${status}`)} tone={STATUS_TONES[status]} />}
      onPress={() => onPress(id)}
    />
  );
}
