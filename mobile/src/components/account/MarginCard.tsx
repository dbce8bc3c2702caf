import type { AccountValuation, Vnd } from '@phusa/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../i18n/useFormatters';
import { useLiveValuation } from '../../store/portfolio';
import { colors, getSignTone, radii, spacing } from '../../theme';
import AppText from '../common/AppText';
import Card from '../common/Card';
import FactRow from '../common/FactRow';
import Row from '../common/Row';
import { useAmountMask } from './useAmountMask';

type Props = { balanceVnd: Vnd };

export default function MarginCard({ balanceVnd }: Props): ReactElement {
  const { t } = useTranslation('account');
  const { isMasked, formatMaskedVnd } = useAmountMask();
  const valuation = useLiveValuation();
  const unrealisedPnlVnd = valuation ? valuation.equityVnd - balanceVnd : null;
  const isInDebt = balanceVnd < 0;

  return (
    <Card title={t('funds')}>
      {valuation && (valuation.equityVnd > 0 || valuation.usedMarginVnd > 0) ? (
        <MarginSplit valuation={valuation} />
      ) : null}
      <FactRow
        label={t(isInDebt ? 'debt.label' : 'balance')}
        value={formatMaskedVnd(balanceVnd)}
        tone={isInDebt ? 'down' : 'main'}
        testID="account-balance"
      />
      <FactRow
        label={t('unrealisedPnl')}
        value={formatMaskedVnd(unrealisedPnlVnd, { isSigned: true })}
        tone={isMasked ? 'main' : getSignTone(unrealisedPnlVnd)}
        testID="account-unrealisedPnl"
      />
      <FactRow
        term="margin"
        label={t('usedMargin')}
        value={formatMaskedVnd(valuation?.usedMarginVnd ?? null)}
        testID="account-usedMargin"
      />
      <FactRow
        term="maintenanceMargin"
        label={t('maintenanceMargin')}
        value={formatMaskedVnd(valuation?.maintenanceMarginVnd ?? null)}
      />
    </Card>
  );
}

/** Splits equity into used and free margin. With no free margin the whole bar is used. */
function MarginSplit({ valuation }: { valuation: AccountValuation }): ReactElement {
  const { t } = useTranslation('account');
  const { formatPercent } = useFormatters();
  const { usedMarginVnd, equityVnd } = valuation;
  const usedPercent = Math.ceil((100 * usedMarginVnd) / Math.max(equityVnd, usedMarginVnd));
  const parts = [
    { label: t('split.used'), percent: usedPercent, color: colors.seriesViolet },
    { label: t('split.free'), percent: 100 - usedPercent, color: colors.gold },
  ];

  return (
    <View style={styles.split}>
      <View aria-hidden style={styles.bar}>
        {parts.map(({ label, percent, color }) => (
          <View key={label} style={{ width: `${percent}%`, backgroundColor: color }} />
        ))}
      </View>
      <Row isSpread isWrapping>
        {parts.map(({ label, percent, color }) => (
          <Row key={label}>
            <View style={[styles.dot, { backgroundColor: color }]} />
            <AppText variant="caption" tone="secondary">
              {label} {formatPercent(percent, { decimals: 0 })}
            </AppText>
          </Row>
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  split: { gap: spacing.sm, paddingVertical: spacing.sm },
  bar: { flexDirection: 'row', height: 9, overflow: 'hidden', borderRadius: radii.round },
  dot: { width: 8, height: 8, borderRadius: radii.round },
});
