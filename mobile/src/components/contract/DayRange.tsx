import type { Contract, Ticks } from '@phusa/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../i18n/useFormatters';
import { useQuote, useQuoteDetail } from '../../store/market';
import { colors, radii, spacing } from '../../theme';
import AppText from '../common/AppText';
import Row from '../common/Row';

type Props = { contract: Contract };

const MARKER_SIZE = 10;

/** The day's low and high, with a marker at the last trade between them. */
export default function DayRange({ contract }: Props): ReactElement {
  const { t } = useTranslation('contract');
  const { formatPrice } = useFormatters();
  const { last = null, previousSettlement = null } = useQuote(contract.symbol) ?? {};
  const { low = null, high = null } = useQuoteDetail(contract.symbol).data ?? {};

  function renderFigure(
    label: string,
    price: Ticks | null,
    align?: 'center' | 'right',
  ): ReactElement {
    return (
      <View accessible style={styles.figure}>
        <AppText variant="micro" tone="secondary" align={align}>
          {label}
        </AppText>
        <AppText variant="label" weight="semibold" align={align}>
          {formatPrice(price, contract.tickSize)}
        </AppText>
      </View>
    );
  }

  return (
    <View testID="day-range" style={styles.range}>
      <View style={styles.track}>
        {last === null || low === null || high === null ? null : (
          <View style={[styles.marker, { left: `${getRangePercent(last, low, high)}%` }]} />
        )}
      </View>
      <Row isSpread style={styles.figures}>
        {renderFigure(t('dayLow'), low)}
        {renderFigure(t('previousSettlement'), previousSettlement, 'center')}
        {renderFigure(t('dayHigh'), high, 'right')}
      </Row>
    </View>
  );
}

/** Clamped, because `last` and the range arrive in separate documents. */
function getRangePercent(last: Ticks, low: Ticks, high: Ticks): number {
  return high === low ? 50 : Math.min(100, Math.max(0, ((last - low) / (high - low)) * 100));
}

const styles = StyleSheet.create({
  range: { gap: spacing.sm },
  track: {
    justifyContent: 'center',
    height: 4,
    paddingRight: MARKER_SIZE,
    borderRadius: radii.round,
    backgroundColor: colors.border,
  },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: radii.round,
    backgroundColor: colors.main,
  },
  figures: { alignItems: 'flex-end' },
  figure: { flexShrink: 1 },
});
