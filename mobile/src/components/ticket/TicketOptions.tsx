import { getClosableQty, getExposure } from '@phusa/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import Card from '../common/Card';
import SwitchRow from '../common/SwitchRow';
import { getLegPnl } from './estimates';
import LegFields from './LegFields';
import { getLegEntry } from './orderValues';
import type { Ticket } from './useTicket';

type Props = { ticket: Ticket };

/** Reduce-only, and the legs that an entry can carry. */
export default function TicketOptions({ ticket }: Props): ReactElement {
  const { t } = useTranslation('ticket');
  const { contract, quote, values, terms } = ticket;
  const exposure = getExposure(ticket.context.account, contract.symbol);
  const canReduce = values.reduceOnly || getClosableQty(exposure, values.side) > 0;

  return (
    <Card style={styles.card}>
      {canReduce ? (
        <SwitchRow
          label={t('reduceOnly')}
          hint={t('reduceOnlyHint')}
          value={values.reduceOnly}
          onChange={ticket.setReduceOnly}
        />
      ) : null}
      {values.reduceOnly ? null : (
        <SwitchRow
          label={t('attachLegs')}
          value={values.hasLegs}
          onChange={hasLegs => ticket.form.setValue('hasLegs', hasLegs)}
        />
      )}
      {values.hasLegs && !values.reduceOnly ? (
        <View style={styles.legs}>
          <LegFields
            entry={getLegEntry(values, contract, quote)}
            refusal={ticket.refusal}
            getPnl={trigger => terms && getLegPnl(terms, trigger, contract, quote)}
          />
        </View>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0 },
  legs: { gap: spacing.md },
});
