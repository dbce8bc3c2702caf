import { type OrderMargin, type OrderTerms, type Quote, wouldFillAtOnce } from '@phusa/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import InlineWarning from './InlineWarning';

type Props = { terms: OrderTerms; quote: Quote | undefined; margin?: OrderMargin };

/** Warns of what may surprise the user about an order that the rules allow. */
export default function OrderWarnings({ terms, quote, margin }: Props): ReactElement {
  const { t } = useTranslation('ticket');
  const isMarketable = terms.type === 'Limit' && wouldFillAtOnce(terms, quote);
  const isLarge =
    margin && !margin.isExit && margin.freeMarginAfterVnd < margin.freeMarginBeforeVnd / 2;
  return (
    <>
      {isMarketable ? <InlineWarning message={t('warnings.marketable')} /> : null}
      {isLarge ? <InlineWarning message={t('warnings.largeOrder')} /> : null}
      {quote?.isSessionOpen === false ? (
        <InlineWarning message={t('warnings.sessionClosed')} />
      ) : null}
    </>
  );
}
