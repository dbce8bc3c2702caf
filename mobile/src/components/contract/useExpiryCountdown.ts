import { type Contract, getExpiryState, HOUR_MS, MINUTE_MS } from '@phusa/core';
import { useTranslation } from 'react-i18next';
import { useCurrentMinute } from '../../store/useCurrentMinute';

export type ExpiryCountdown = { label: string; isNear: boolean };

/** Counts down to the earlier of the contract's two close-by times. */
export function useExpiryCountdown(contract: Contract): ExpiryCountdown {
  const { t } = useTranslation('contract', { keyPrefix: 'expiry' });
  const now = useCurrentMinute();
  const earlierSide = contract.longCloseBy <= contract.shortCloseBy ? 'Buy' : 'Sell';
  const { closeBy, daysLeft, noticeDays, isOverdue } = getExpiryState(contract, earlierSide, now);

  function getLabel(): string {
    if (isOverdue) {
      return t('passed');
    }
    if (daysLeft > 1) {
      return t('daysLeft', { days: daysLeft });
    }
    return t('hoursLeft', {
      hours: Math.floor((closeBy - now) / HOUR_MS),
      minutes: Math.floor(((closeBy - now) % HOUR_MS) / MINUTE_MS),
    });
  }

  return { label: getLabel(), isNear: noticeDays !== null };
}
