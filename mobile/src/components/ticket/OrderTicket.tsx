import {
  type Contract,
  ORDER_TYPES,
  type OrderContext,
  type OrderType,
  wouldFillAtOnce,
} from '@phusa/core';
import { type ReactElement, useEffect } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { GlossaryTerm } from '../../i18n/messages/glossary';
import { useFormatters } from '../../i18n/useFormatters';
import type { TicketParams, TradeSegment } from '../../navigation/types';
import { spacing } from '../../theme';
import Card from '../common/Card';
import Screen from '../common/Screen';
import ScreenHeader from '../common/ScreenHeader';
import TermLabel from '../common/TermLabel';
import UnderlineTabs from '../common/UnderlineTabs';
import OrderBook from '../contract/OrderBook';
import TicketFacts from './TicketFacts';
import TicketFields from './TicketFields';
import TicketFooter from './TicketFooter';
import TicketOptions from './TicketOptions';
import { useOrderSubmission } from './useOrderSubmission';
import { useTicket } from './useTicket';

type Props = {
  params: TicketParams;
  contract: Contract;
  context: OrderContext;
  onBack: () => void;
  /** Receives the segment of the Trade tab in which the result will show. */
  onPlaced: (segment: TradeSegment) => void;
};

const TYPE_TERMS: Record<OrderType, GlossaryTerm> = {
  Market: 'marketOrder',
  Limit: 'limitOrder',
  StopLoss: 'stopLoss',
  TakeProfit: 'takeProfit',
  TrailingStop: 'trailingStop',
};

export default function OrderTicket({
  params,
  contract,
  context,
  onBack,
  onPlaced,
}: Props): ReactElement {
  const { t } = useTranslation('common');
  const { formatContractName } = useFormatters();
  const ticket = useTicket(params, contract, context);
  const submission = useOrderSubmission({
    symbol: contract.symbol,
    command: 'placeOrder',
    onPlaced: order => onPlaced(wouldFillAtOnce(order, ticket.quote) ? 'positions' : 'orders'),
  });
  const { form } = ticket;
  const { clearRefusal } = submission;

  useEffect(
    () => form.subscribe({ formState: { values: true }, callback: clearRefusal }),
    [form, clearRefusal],
  );

  return (
    <FormProvider {...form}>
      <Screen
        hasPrices
        isFooterShrinkable
        header={
          <ScreenHeader
            title={contract.symbol}
            subtitle={formatContractName(contract)}
            onBack={onBack}
            actions={
              <View style={styles.term}>
                <TermLabel term={TYPE_TERMS[ticket.values.type]} />
              </View>
            }
          />
        }
        footer={<TicketFooter ticket={ticket} submission={submission} />}
      >
        <View style={styles.content}>
          <View style={styles.types}>
            <UnderlineTabs
              tabs={ORDER_TYPES.map(type => ({ value: type, label: t(`orderTypes.${type}`) }))}
              value={ticket.values.type}
              onChange={ticket.setType}
            />
          </View>
          <View style={styles.panels}>
            <Card gap="sm" style={styles.form}>
              <TicketFields ticket={ticket} />
            </Card>
            <Card style={styles.book}>
              <OrderBook
                contract={contract}

                onPressPrice={ticket.applyBookPrice}
              />
            </Card>
          </View>
          <TicketOptions ticket={ticket} />
          <TicketFacts ticket={ticket} />
        </View>
      </Screen>
    </FormProvider>
  );
}

const styles = StyleSheet.create({
  // Half the usual gutter, so that the form and the book fit side by side at 320 points.
  content: { gap: spacing.sm, marginHorizontal: -spacing.sm, marginTop: -spacing.xs },
  term: { maxWidth: '38%', paddingRight: spacing.md },
  types: { paddingLeft: spacing.sm, marginBottom: -spacing.xs },
  panels: { flexDirection: 'row', gap: spacing.xs },
  form: { flex: 3, minWidth: 194, padding: spacing.sm },
  book: { flex: 2, padding: spacing.xs },
});
