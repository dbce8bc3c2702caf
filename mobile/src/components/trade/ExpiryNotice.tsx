import {
  DAY_MS,
  findNextMonth,
  getExpiryState,
  getOpeningSide,
  HOUR_MS,
  MINUTE_MS,
} from '@phusa/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import { useContractsBySymbol } from '../../store/market';
import { useCurrentMinute } from '../../store/useCurrentMinute';
import Notice from '../common/Notice';
import type { OpenPosition } from './usePositions';

type Props = { position: OpenPosition };

/** Counts down to the position's close-by time, from the first expiry notice on. */
export default function ExpiryNotice({
  position: { contract, netQty },
}: Props): ReactElement | null {
  const { t } = useTranslation('trade');
  const navigation = useRootNavigation();
  const contracts = useContractsBySymbol();
  const now = useCurrentMinute();
  const side = getOpeningSide(netQty);
  const { closeBy, noticeDays, isCloseOnly, isOverdue } = getExpiryState(contract, side, now);
  if (noticeDays === null) {
    return null;
  }

  const remainingMs = closeBy - now;
  const days = Math.floor(remainingMs / DAY_MS);
  const hours = Math.floor((remainingMs % DAY_MS) / HOUR_MS);
  const minutes = Math.floor((remainingMs % HOUR_MS) / MINUTE_MS);
  const countdown =
    days > 0 ? t('expiry.daysLeft', { days, hours }) : t('expiry.hoursLeft', { hours, minutes });
  const symbol = findNextMonth(contracts, contract)?.symbol;
  const nextMonthAction = symbol
    ? {
        label: t('expiry.openNextMonth', { symbol }),
        onPress: () => navigation.navigate('OrderTicket', { symbol, side, qty: Math.abs(netQty) }),
      }
    : undefined;
  return (
    <Notice
      tone={isCloseOnly ? 'down' : 'caution'}
      title={isOverdue ? t('expiry.overdue') : countdown}
      message={t('expiry.message', { closeBy })}
      action={nextMonthAction}
    />
  );
}
