import type { Contract } from '@phusa/core';
import ChartCandlestick from 'lucide-react-native/icons/chart-candlestick';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type LayoutChangeEvent, type LayoutRectangle, StyleSheet, View } from 'react-native';
import type { ChartSettings } from '../../chart/settings';
import { useFormatters } from '../../i18n/useFormatters';
import { colors, radii, spacing } from '../../theme';
import EmptyState from '../common/EmptyState';
import PendingState from '../common/PendingState';
import CandleChart from './CandleChart';
import FloatingNotice from './FloatingNotice';
import PriceLines from './PriceLines';
import { useCandleSeries } from './useCandleSeries';

type Props = {
  contract: Contract;
  settings: ChartSettings;
  onBarWidthChange: (barWidth: number) => void;
};

/** A smaller size, as in a hidden tab or behind the keyboard, has no room for the panes and is ignored. */
const MIN_CHART_SIZE = 80;

/** Loads and shows the candles of one contract and timeframe: give it a new key for another. */
export default function ChartPanel({ contract, settings, onBarWidthChange }: Props): ReactElement {
  const { t } = useTranslation(['chart', 'common']);
  const { locale } = useFormatters();
  const source = useCandleSeries(contract.symbol, settings.timeframe);
  const [size, setSize] = useState<LayoutRectangle | null>(null);
  const priceLines = useMemo(() => <PriceLines contract={contract} />, [contract]);
  const { series } = source;

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (Math.min(layout.width, layout.height) >= MIN_CHART_SIZE) {
      setSize(layout);
    }
  }

  return (
    <View style={[styles.panel, series ? styles.recess : null]} onLayout={handleLayout}>
      {series ? null : (
        <View style={styles.state}>
          {series === null ? (
            <EmptyState icon={ChartCandlestick} title={t('empty.title')} hint={t('empty.hint')} />
          ) : (
            <PendingState source={source} rowCount={1} rowHeight={size?.height} />
          )}
        </View>
      )}
      {series && size ? (
        <CandleChart
          series={series}
          indicators={settings.indicators}
          timeframe={settings.timeframe}
          tickSize={contract.tickSize}
          locale={locale}
          width={size.width}
          height={size.height}
          initialBarWidth={settings.barWidth}
          onBarWidthChange={onBarWidthChange}
          onLoadOlder={source.loadOlder}
        >
          {priceLines}
        </CandleChart>
      ) : null}
      {series && source.isError ? (
        <FloatingNotice
          message={t('updatesStopped')}
          action={{ label: t('common:retry'), onPress: source.refetch }}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1, justifyContent: 'center', overflow: 'hidden' },
  state: { paddingHorizontal: spacing.sm },
  recess: { borderRadius: radii.card, backgroundColor: colors.recess },
});
