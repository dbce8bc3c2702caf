import { type Contract, getTriggerDirection, type OrderTerms, type Quote } from '@phusa/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/useFormatters';
import AppText from '../common/AppText';
import { getExpectedFillPrice } from './estimates';

type Props = { terms: OrderTerms | null; contract: Contract; quote: Quote | undefined };

/** Says in one sentence what the order will do. */
export default function OrderSentence({ terms, contract, quote }: Props): ReactElement {
  const { t } = useTranslation(['ticket', 'common']);
  const { formatPrice } = useFormatters();
  const { tickSize } = contract;

  function describeOrder(order: OrderTerms): string {
    const side = t(`common:sides.${order.side}`);
    const lots = t('common:lots', { count: order.qty });
    switch (order.type) {
      case 'Market': {
        const price = formatPrice(getExpectedFillPrice(order, quote), tickSize);
        return t('sentence.market', { side, lots, price });
      }
      case 'Limit':
        return t(`sentence.limit.${order.side}`, {
          lots,
          price: formatPrice(order.price, tickSize),
          validity: t(`sentence.validity.${order.timeInForce}`),
        });
      case 'StopLoss':
      case 'TakeProfit':
        return t(getTriggerDirection(order) === 'Above' ? 'sentence.rises' : 'sentence.falls', {
          side,
          lots,
          price: formatPrice(order.trigger, tickSize),
        });
      case 'TrailingStop':
        return t(`sentence.trailing.${order.side}`, {
          lots,
          distance: formatPrice(order.trailDistance, tickSize),
        });
    }
  }

  const sentence = terms ? describeOrder(terms) : t('sentence.incomplete');
  return (
    <AppText testID="order-sentence" variant="label" tone={terms ? 'main' : 'secondary'}>
      {terms?.reduceOnly ? t('sentence.reduceOnly', { sentence }) : sentence}
    </AppText>
  );
}
