import { MAX_ORDER_QTY } from '@phusa/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import InlineWarning from './InlineWarning';
import type { Ticket } from './useTicket';

type Props = { ticket: Ticket };

/** Says how many lots remain when the ticket was opened for more than `MAX_ORDER_QTY`. */
export default function SplitOrderWarning({
  ticket: { params, input },
}: Props): ReactElement | null {
  const { t } = useTranslation('ticket');
  const totalQty = params.qty ?? 0;
  if (totalQty <= MAX_ORDER_QTY || input?.side !== params.side) {
    return null;
  }
  const remainingQty = totalQty - input.qty;
  return (
    <InlineWarning
      message={t('warnings.splitOrder', { maxQty: MAX_ORDER_QTY, totalQty, remainingQty })}
    />
  );
}
