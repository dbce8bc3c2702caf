import { getExposure, getOpeningSide, wouldFillAtOnce } from '@phusa/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatters } from '../../i18n/useFormatters';
import Card from '../common/Card';
import FactRow from '../common/FactRow';
import ExitPnlRow from './ExitPnlRow';
import type { Ticket } from './useTicket';

type Props = { ticket: Ticket };

export default function TicketFacts({ ticket }: Props): ReactElement {
  const { t } = useTranslation(['ticket', 'trade', 'common']);
  const { formatAveragePrice, formatVnd } = useFormatters();
  const { contract, quote, terms, margin } = ticket;
  const position = getExposure(ticket.context.account, contract.symbol);
  const positionSize = t(`trade:position.${getOpeningSide(position.netQty)}`, {
    lots: t('common:lots', { count: Math.abs(position.netQty) }),
  });
  return (
    <Card style={styles.card}>
      <FactRow testID="order-fee" label={t('fee')} value={formatVnd(margin?.feeVnd ?? null)} />
      {terms && margin && wouldFillAtOnce(terms, quote) ? (
        <FactRow label={t('spreadCost')} value={formatVnd(margin.spreadLossVnd)} />
      ) : null}
      <FactRow
        testID="margin-left"
        term="freeMargin"
        label={t('marginLeft')}
        value={formatVnd(margin?.freeMarginAfterVnd ?? null)}
        tone={margin?.shortfallVnd ? 'down' : 'main'}
      />
      {position.netQty === 0 ? null : (
        <FactRow
          label={t('position')}
          value={`${positionSize} · ${formatAveragePrice(position.avgPrice, contract.tickSize)}`}
        />
      )}
      {margin?.isExit && !ticket.refusal ? (
        <ExitPnlRow terms={terms} position={position} contract={contract} quote={quote} />
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0 },
});
