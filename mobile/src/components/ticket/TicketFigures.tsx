import { valueAccount } from '@phusa/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../i18n/useFormatters';
import { colors, spacing } from '../../theme';
import Figure from '../trade/Figure';
import type { Ticket } from './useTicket';

type Props = { ticket: Ticket };

/** The figures by which an order is sized. They fill the column below its fields. */
export default function TicketFigures({ ticket }: Props): ReactElement {
  const { t } = useTranslation('ticket');
  const { formatVnd } = useFormatters();
  const { contract, context, margin } = ticket;
  const { freeMarginVnd } = valueAccount(context.account, context.market);
  return (
    <View style={styles.figures}>
      <Figure
        testID="required-margin"
        term="margin"
        label={t('requiredMargin')}
        value={formatVnd(margin?.requiredMarginVnd ?? null)}
      />
      <Figure term="freeMargin" label={t('freeMargin')} value={formatVnd(freeMarginVnd)} />
      <Figure term="lot" label={t('marginPerLot')} value={formatVnd(contract.initialMarginVnd)} />
      <Figure term="tick" label={t('tickValue')} value={formatVnd(contract.tickValueVnd)} />
    </View>
  );
}

const styles = StyleSheet.create({
  figures: {
    flexGrow: 1,
    justifyContent: 'space-around',
    paddingTop: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
  },
});
