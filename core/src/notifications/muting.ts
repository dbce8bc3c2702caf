import type { NotificationPreferences } from '../identity';
import type { InboxEvent } from './types';

/** The preference that mutes each kind of event, or null if it cannot be muted. */
const PREFERENCE_NAMES: Record<InboxEvent['kind'], keyof NotificationPreferences | null> = {
  OrderFilled: 'orders',
  OrderRejected: 'orders',
  OrderCancelled: 'orders',
  OrderShrunk: 'orders',
  AmendRejected: 'orders',
  CancelRejected: 'orders',
  PriceAlert: 'priceAlerts',
  ExpiryWarning: 'expiry',
  MarginCall: null,
  ForcedClose: null,
};

export function shouldNotify(
  { kind }: Pick<InboxEvent, 'kind'>,
  preferences: NotificationPreferences,
): boolean {
  const preferenceName = PREFERENCE_NAMES[kind];
  return preferenceName === null || preferences[preferenceName];
}
