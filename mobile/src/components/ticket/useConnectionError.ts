import type { OrderType } from '@phusa/core';
import { useTranslation } from 'react-i18next';
import { useFeedState } from '../../store/market';
import { useIsOnline } from '../../store/network';

/** Returns why the phone's connection forbids sending an order of `type`, or null if it does not. */
export function useConnectionError(type: OrderType): string | null {
  const { t } = useTranslation('ticket');
  const isOnline = useIsOnline();
  const isFeedLive = useFeedState() === 'live';
  if (!isOnline) {
    return t('blocked.offline');
  }
  return type === 'Market' && !isFeedLive ? t('blocked.notLive') : null;
}
