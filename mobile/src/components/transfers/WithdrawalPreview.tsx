import { type AccountValuation, completeValuation, type Vnd } from '@phusa/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatters } from '../../i18n/useFormatters';
import { useMarginRatioFigure } from '../account/useMarginRatioFigure';
import FactRow from '../common/FactRow';

type Props = {
  balanceVnd: Vnd;
  valuation: AccountValuation | null;
  withdrawableVnd: Vnd | null;
  /** Null while there is no acceptable amount. */
  amountVnd: Vnd | null;
};

/** The limit of a withdrawal, and what it would leave in the account. */
export default function WithdrawalPreview({
  balanceVnd,
  valuation,
  withdrawableVnd,
  amountVnd,
}: Props): ReactElement {
  const { t } = useTranslation(['transfers', 'glossary']);
  const { formatVnd } = useFormatters();
  const valuationAfter =
    valuation && amountVnd !== null
      ? completeValuation({ ...valuation, equityVnd: valuation.equityVnd - amountVnd })
      : null;
  const marginRatioAfter = useMarginRatioFigure(valuationAfter?.marginRatio ?? null);

  return (
    <View>
      <FactRow label={t('withdraw.withdrawable')} value={formatVnd(withdrawableVnd)} tone="gold" />
      <FactRow
        term="freeMargin"
        label={t('glossary:terms.freeMargin.title')}
        value={formatVnd(valuation?.freeMarginVnd ?? null)}
      />
      <FactRow
        label={t('withdraw.balanceAfter')}
        value={formatVnd(amountVnd === null ? null : balanceVnd - amountVnd)}
      />
      {valuation && valuation.marginRatio !== null ? (
        <FactRow term="marginRatio" label={t('withdraw.marginRatioAfter')} {...marginRatioAfter} />
      ) : null}
    </View>
  );
}
