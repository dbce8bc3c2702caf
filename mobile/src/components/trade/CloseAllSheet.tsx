import { Refusal } from '@phusa/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CloseAllError, useCloseAllPositions } from '../../api/orders';
import { useErrorMessage } from '../../i18n/useErrorMessage';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Notice from '../common/Notice';
import Sheet from '../common/Sheet';
import { useConnectionError } from '../ticket/useConnectionError';
import PositionHeader from './PositionHeader';
import type { OpenPosition } from './usePositions';

type Props = { positions: OpenPosition[]; onClose: () => void };

export default function CloseAllSheet({ positions, onClose }: Props): ReactElement {
  const { t } = useTranslation('trade');
  const getErrorMessage = useErrorMessage();
  const connectionError = useConnectionError('Market');
  const closeAll = useCloseAllPositions();
  const failures = closeAll.error instanceof CloseAllError ? closeAll.error.failures : [];

  function closePositions(): void {
    closeAll.mutate(
      positions.map(({ contract, netQty }) => ({ symbol: contract.symbol, qty: Math.abs(netQty) })),
      { onSuccess: result => result !== null && onClose() },
    );
  }

  const footer = (
    <>
      {connectionError ? <Notice tone="caution" message={connectionError} /> : null}
      <Button
        kind="danger"
        label={t('closeAll.confirm')}
        isDisabled={positions.length === 0 || connectionError !== null}
        isBusy={closeAll.isPending}
        onPress={closePositions}
      />
    </>
  );
  return (
    <Sheet title={t('closeAll.title')} onClose={onClose} footer={footer}>
      <AppText tone="secondary">{t('closeAll.message')}</AppText>
      {failures.map(({ symbol, error }) => (
        <Notice
          key={symbol}
          tone="down"
          title={symbol}
          message={error instanceof Refusal ? getErrorMessage(error) : t('closeAll.noReply')}
        />
      ))}
      {positions.map(position => (
        <PositionHeader key={position.contract.symbol} position={position} />
      ))}
    </Sheet>
  );
}
