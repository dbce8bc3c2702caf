import { type Contract, type Exposure, getExitPnl, type OrderTerms, type Quote } from '@phusa/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/useFormatters';
import { getSignTone } from '../../theme';
import FactRow from '../common/FactRow';
import { getExpectedFillPrice } from './estimates';

type Props = {
  terms: OrderTerms | null;
  position: Exposure;
  contract: Contract;
  quote: Quote | undefined;
};

/** What an order that closes lots of `position` would add to the balance. */
export default function ExitPnlRow({ terms, position, contract, quote }: Props): ReactElement {
  const { t } = useTranslation('trade');
  const { formatVnd } = useFormatters();
  const price = terms && getExpectedFillPrice(terms, quote);
  const pnlVnd = terms && price !== null ? getExitPnl(position, terms.qty, price, contract) : null;
  return (
    <FactRow
      testID="exit-pnl"
      label={t('close.estimatedPnl')}
      value={formatVnd(pnlVnd, { isSigned: true })}
      tone={getSignTone(pnlVnd)}
    />
  );
}
