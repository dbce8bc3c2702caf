import { findAffordableContract, type OrderMargin } from '@phusa/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/useFormatters';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import Notice from '../common/Notice';
import type { Ticket } from './useTicket';

type Props = { ticket: Ticket; margin: OrderMargin };

/** Gives the shortfall and a way forward: a smaller contract if one fits, otherwise a deposit. */
export default function InsufficientMarginNotice({ ticket, margin }: Props): ReactElement {
  const { t } = useTranslation(['ticket', 'trade']);
  const { formatProductName } = useFormatters();
  const navigation = useRootNavigation();
  const { market, now } = ticket.context;
  const { shortfallVnd, freeMarginBeforeVnd } = margin;
  const smaller = findAffordableContract(
    market.contracts,
    ticket.contract,
    freeMarginBeforeVnd,
    now,
  );
  const title = t('insufficientMargin.title');
  const shortfall = t('insufficientMargin.shortfall', { shortfallVnd });

  if (!smaller) {
    const action = {
      label: t('trade:marginCall.deposit'),
      onPress: () => navigation.navigate('Deposit', { amountVnd: shortfallVnd }),
    };
    return <Notice tone="down" title={title} message={shortfall} action={action} />;
  }
  const { symbol, initialMarginVnd } = smaller;
  const alternative = t('insufficientMargin.alternative', {
    name: formatProductName(smaller),
    marginVnd: initialMarginVnd,
  });
  const action = {
    label: t('insufficientMargin.switchContract', { symbol }),
    onPress: () => navigation.replace('OrderTicket', { symbol, side: ticket.values.side }),
  };
  return (
    <Notice tone="down" title={title} message={`${shortfall} ${alternative}`} action={action} />
  );
}
