import { canMoveTransfer, type Transfer } from '@phusa/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCallable } from '../../api/useCallable';
import { useFormatters } from '../../i18n/useFormatters';
import { useIsOnline } from '../../store/network';
import { spacing } from '../../theme';
import Button from '../common/Button';
import ErrorNotice from '../common/ErrorNotice';
import FactRow from '../common/FactRow';
import Tag from '../common/Tag';
import AmountSummary from './AmountSummary';
import { formatTransferAmount, STATUS_TONES } from './transferDisplay';
import TransferFacts from './TransferFacts';
import WithdrawalProgress from './WithdrawalProgress';

type Props = { transfer: Transfer };

/** The receipt of a transfer, with Cancel for as long as that is possible. */
export default function TransferDetails({ transfer: storedTransfer }: Props): ReactElement {
  const { t } = useTranslation('transfers');
  const { formatVnd, formatDateTime } = useFormatters();
  const isOnline = useIsOnline();
  const cancellation = useCallable('cancelWithdrawal');
  const transfer = cancellation.data ?? storedTransfer;
  const { id, status, createdAt, updatedAt } = transfer;

  return (
    <View style={styles.details}>
      <AmountSummary
        {...formatTransferAmount(transfer, formatVnd)}
        caption={t(`statusHints.${status}`)}
        badge={<Tag label={t(`statuses.${status}`)} tone={STATUS_TONES[status]} />}
      />
      {status === 'Requested' || status === 'Processing' ? (
        <WithdrawalProgress status={status} />
      ) : null}
      <View>
        <TransferFacts transfer={transfer} />
        <FactRow label={t('facts.createdAt')} value={formatDateTime(createdAt)} />
        {updatedAt > createdAt ? (
          <FactRow label={t('facts.updatedAt')} value={formatDateTime(updatedAt)} />
        ) : null}
      </View>
      <ErrorNotice error={cancellation.error} />
      {canMoveTransfer(status, 'Cancelled') ? (
        <Button
          kind="danger"
          label={t('cancel')}
          isDisabled={!isOnline}
          isBusy={cancellation.isPending}
          onPress={() => cancellation.mutate({ id })}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  details: { gap: spacing.md },
});
