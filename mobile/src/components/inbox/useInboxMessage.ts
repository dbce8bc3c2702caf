import { type Contract, type InboxItem, MISSING_VALUE } from '@phusa/core';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/useFormatters';

export type InboxMessage = { title: string; body: string };

/** Returns a function that localizes an item. Without `contract`, prices print as a dash. */
export function useInboxMessage(): (item: InboxItem, contract?: Contract | null) => InboxMessage {
  const { t } = useTranslation(['inbox', 'common', 'trade']);
  const { formatPercent, formatPrice } = useFormatters();

  function getBody(item: InboxItem, contract?: Contract | null): string {
    if (item.kind === 'MarginCall') {
      const ratio = formatPercent(item.marginRatio * 100, { decimals: 1 });
      return t('bodies.MarginCall', { ratio, shortfallVnd: item.shortfallVnd });
    }
    const { symbol } = item;
    const price =
      'price' in item && contract ? formatPrice(item.price, contract.tickSize) : MISSING_VALUE;
    if (item.kind === 'PriceAlert') {
      return t('bodies.PriceAlert', { symbol, price });
    }
    if (item.kind === 'ExpiryWarning') {
      return t('bodies.ExpiryWarning', { symbol, closeBy: item.closeBy });
    }
    const side = t(`common:sides.${item.side}`);
    const type = t(`common:orderTypes.${item.orderType}`);
    const order = t('orderName', { side, symbol, type });
    const formatLots = (count: number): string => t('common:lots', { count });
    switch (item.kind) {
      case 'OrderFilled':
        return t('bodies.OrderFilled', { side, symbol, price, lots: formatLots(item.qty) });
      case 'OrderRejected':
      case 'OrderCancelled': {
        const reason = t(`trade:endReasons.${item.reason}`);
        return t('bodies.OrderEnded', { order, reason });
      }
      case 'OrderShrunk':
        return t('bodies.OrderShrunk', { order, lots: formatLots(item.openQty) });
      case 'AmendRejected':
      case 'CancelRejected':
        return t(`bodies.${item.kind}`, { order });
      case 'ForcedClose':
        return t(`bodies.${item.origin}`, { symbol, lots: formatLots(item.qty) });
    }
  }

  return (item, contract) => ({ title: t(`titles.${item.kind}`), body: getBody(item, contract) });
}
