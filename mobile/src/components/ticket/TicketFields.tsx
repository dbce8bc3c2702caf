import { TIMES_IN_FORCE } from '@phusa/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import ChipGroup from '../common/ChipGroup';
import LevelField from './LevelField';
import MarketPriceBox from './MarketPriceBox';
import { LEVEL_FIELDS } from './orderValues';
import QuantityField from './QuantityField';
import SideSwitch from './SideSwitch';
import SizeChips from './SizeChips';
import TicketFigures from './TicketFigures';
import type { Ticket } from './useTicket';

type Props = { ticket: Ticket };

/** The column beside the book. */
export default function TicketFields({ ticket }: Props): ReactElement {
  const { t } = useTranslation(['ticket', 'common']);
  const { contract, values, maxQty } = ticket;
  const levelField = LEVEL_FIELDS[values.type];
  return (
    <>
      <SideSwitch value={values.side} onChange={ticket.setSide} />
      {levelField ? (
        <LevelField
          key={levelField}
          name={levelField}
          contract={contract}
          refusal={ticket.refusal}
        />
      ) : (
        <MarketPriceBox />
      )}
      <QuantityField
        label={t('quantity')}
        hint={t('maxQty', { lots: t('common:lots', { count: maxQty }) })}
        value={values.qty}
        onChange={ticket.setQty}
      />
      <SizeChips maxQty={maxQty} value={values.qty} onChange={ticket.setQty} />
      {values.type === 'Limit' ? (
        <ChipGroup
          isStretched
          label={t('timeInForce')}
          options={TIMES_IN_FORCE.map(value => ({ value, label: t(`timesInForce.${value}`) }))}
          value={values.timeInForce}
          onChange={timeInForce => ticket.form.setValue('timeInForce', timeInForce)}
        />
      ) : null}
      <TicketFigures ticket={ticket} />
    </>
  );
}
