import { type Candle, formatNumber, formatPercent, formatPrice, getChangePct } from '@phusa/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatCandleTime } from '../../chart/timeAxis';
import { getSignTone, radii, spacing, tints } from '../../theme';
import AppText from '../common/AppText';
import Row from '../common/Row';
import { useChartFormat } from './chartContexts';

type Props = { candle: Candle };

export default function CandleDetails({ candle }: Props): ReactElement {
  const { t } = useTranslation('chart');
  const { timeframe, tickSize, locale } = useChartFormat();
  const changePct = getChangePct(candle.c, candle.o);
  const facts = [
    ['open', formatPrice(candle.o, tickSize, locale)],
    ['high', formatPrice(candle.h, tickSize, locale)],
    ['low', formatPrice(candle.l, tickSize, locale)],
    ['close', formatPrice(candle.c, tickSize, locale)],
    ['change', formatPercent(changePct, locale, { isSigned: true })],
    ['volume', formatNumber(candle.v, locale)],
  ] as const;
  return (
    <View accessible testID="candle-details" style={styles.card}>
      <AppText variant="micro" weight="semibold">
        {formatCandleTime(candle.t, timeframe, locale)}
      </AppText>
      {facts.map(([name, value]) => (
        <Row key={name} isSpread>
          <AppText variant="micro" tone="secondary">
            {t(`candle.${name}`)}
          </AppText>
          <AppText variant="micro" tone={name === 'change' ? getSignTone(changePct) : 'main'}>
            {value}
          </AppText>
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: 1,
    padding: spacing.sm,
    borderRadius: radii.badge,
    borderWidth: 1,
    ...tints.secondary,
  },
});
