import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import Button from '../common/Button';
import ErrorNotice from '../common/ErrorNotice';
import Notice from '../common/Notice';
import UnconfirmedOrderNotice from '../trade/UnconfirmedOrderNotice';
import InsufficientMarginNotice from './InsufficientMarginNotice';
import OrderSentence from './OrderSentence';
import OrderWarnings from './OrderWarnings';
import SplitOrderWarning from './SplitOrderWarning';
import { useConnectionError } from './useConnectionError';
import type { OrderSubmission } from './useOrderSubmission';
import type { Ticket } from './useTicket';

type Props = { ticket: Ticket; submission: OrderSubmission };

/** Keeps the order's sentence and warnings above Confirm. They scroll if the keyboard leaves too little room. */
export default function TicketFooter({ ticket, submission }: Props): ReactElement {
  const { t } = useTranslation(['ticket', 'common']);
  const { input, refusal, values } = ticket;
  const connectionError = useConnectionError(values.type);
  return (
    <>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        persistentScrollbar
        contentContainerStyle={styles.messages}
      >
        {submission.earlierOrders.map(entry => (
          <UnconfirmedOrderNotice key={entry.id} entry={entry} />
        ))}
        {connectionError ? (
          <Notice tone="caution" message={connectionError} />
        ) : (
          <PreviewMessage ticket={ticket} isSending={submission.isBusy} />
        )}
        {refusal ? null : <ErrorNotice error={submission.refusal} />}
      </ScrollView>
      <Button
        kind={values.side === 'Buy' ? 'buy' : 'sell'}
        label={t('confirm', { side: t(`common:sides.${values.side}`) })}
        isDisabled={!input || refusal !== null || connectionError !== null}
        isBusy={submission.isBusy}
        onPress={() => input && submission.submitOrder(input)}
      />
    </>
  );
}

function PreviewMessage({
  ticket,
  isSending,
}: {
  ticket: Ticket;
  isSending: boolean;
}): ReactElement {
  const { contract, quote, terms, margin, refusal } = ticket;
  // The account can include the order before its reply arrives, and the preview then counts it twice.
  if (isSending) {
    return <OrderSentence terms={terms} contract={contract} quote={quote} />;
  }
  if (refusal?.code === 'InsufficientMargin' && margin) {
    return <InsufficientMarginNotice ticket={ticket} margin={margin} />;
  }
  if (refusal && !refusal.details.field) {
    return <ErrorNotice error={refusal} />;
  }
  if (refusal || !terms || !margin) {
    return <OrderSentence terms={null} contract={contract} quote={quote} />;
  }
  return (
    <>
      <OrderSentence terms={terms} contract={contract} quote={quote} />
      <OrderWarnings terms={terms} margin={margin} quote={quote} />
      <SplitOrderWarning ticket={ticket} />
    </>
  );
}

const styles = StyleSheet.create({
  messages: { gap: spacing.sm },
});
