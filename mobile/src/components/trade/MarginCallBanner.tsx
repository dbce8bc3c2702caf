import { getMarginShortfall } from '@phusa/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/useFormatters';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import { useRiskSettings } from '../../store/market';
import { useLiveValuation } from '../../store/portfolio';
import Notice from '../common/Notice';

/** Renders nothing outside a margin call. */
export default function MarginCallBanner(): ReactElement | null {
  const { t } = useTranslation('trade');
  const { formatPercent } = useFormatters();
  const navigation = useRootNavigation();
  const { warningRatio, liquidationRatio } = useRiskSettings();
  const valuation = useLiveValuation();
  const shortfallVnd = valuation ? getMarginShortfall(valuation, warningRatio) : 0;
  const marginRatio = valuation?.marginRatio ?? null;
  if (marginRatio === null || shortfallVnd === 0) {
    return null;
  }
  return (
    <Notice
      tone="down"
      title={t('marginCall.title')}
      message={t('marginCall.message', {
        shortfallVnd,
        ratio: formatPercent(marginRatio * 100, { decimals: 1 }),
        liquidationRatio: formatPercent(liquidationRatio * 100, { decimals: 0 }),
      })}
      action={{
        label: t('marginCall.deposit'),
        onPress: () => navigation.navigate('Deposit', { amountVnd: shortfallVnd }),
      }}
    />
  );
}
