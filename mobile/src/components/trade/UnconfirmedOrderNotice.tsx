import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorMessage } from '../../i18n/useErrorMessage';
import { type UnconfirmedOrder, useUnconfirmedOrders } from '../../store/unconfirmedOrders';
import Notice from '../common/Notice';

type Props = { entry: UnconfirmedOrder; canStopChecking?: boolean };

export default function UnconfirmedOrderNotice({ entry, canStopChecking }: Props): ReactElement {
  const { t } = useTranslation(['trade', 'common']);
  const { dispatch } = useUnconfirmedOrders();
  const getErrorMessage = useErrorMessage();
  const { side, qty, symbol } = entry.placedOrder ?? entry;
  const order = `${t(`common:sides.${side}`)} ${t('common:lots', { count: qty })} ${symbol}`;
  const dismissEntry = (): Promise<void> => dispatch({ type: 'dismissed', id: entry.id });
  const dismissAction = { label: t('common:dismiss'), onPress: dismissEntry };

  if (entry.placedOrder) {
    return (
      <Notice
        tone="up"
        title={t('unconfirmed.placedTitle')}
        message={t(entry.sendCount > 1 ? 'unconfirmed.placedOnce' : 'unconfirmed.placed', {
          order,
        })}
        action={dismissAction}
      />
    );
  }
  if (entry.refusal) {
    return (
      <Notice
        tone="down"
        title={t('unconfirmed.refusedTitle', { order })}
        message={getErrorMessage(entry.refusal)}
        action={dismissAction}
      />
    );
  }
  const stopAction = { label: t('unconfirmed.stopChecking'), onPress: dismissEntry };
  return (
    <Notice
      title={t('unconfirmed.checkingTitle')}
      message={t('unconfirmed.checking', { order })}
      action={canStopChecking ? stopAction : undefined}
    />
  );
}
