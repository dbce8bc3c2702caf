import { getLatestMacroReading, type MacroSeries, MISSING_VALUE } from '@phusa/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { macroStream } from '../../api/news';
import { useFormatters } from '../../i18n/useFormatters';
import { useStream } from '../../store/useStream';
import { getSignTone, spacing } from '../../theme';
import AppText from '../common/AppText';
import Card from '../common/Card';

export default function MacroStrip(): ReactElement | null {
  const { t } = useTranslation('news');
  const seriesList = useStream(macroStream).data;
  if (!seriesList?.length) {
    return null;
  }
  return (
    <ScrollView
      horizontal
      role="group"
      aria-label={t('macro.label')}
      tabIndex={0}
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.strip}
    >
      {seriesList.map(series => (
        <MacroCard key={series.seriesId} series={series} />
      ))}
    </ScrollView>
  );
}

function MacroCard({ series }: { series: MacroSeries }): ReactElement | null {
  const { locale, formatNumber, formatDate, formatWithPattern } = useFormatters();
  const reading = getLatestMacroReading(series);
  if (!reading) {
    return null;
  }
  const decimals = Number.isInteger(reading.value) && Number.isInteger(reading.change) ? 0 : 2;
  const value = formatNumber(reading.value, { decimals, isSigned: series.transform === 'Change' });
  return (
    <Card accessible style={styles.card}>
      <AppText variant="micro" tone="secondary">
        {locale === 'vi' ? series.nameVi : series.name}
      </AppText>
      <AppText variant="section">
        {reading.value === null ? MISSING_VALUE : value + series.unit}
        {'  '}
        <AppText variant="caption" tone={getSignTone(reading.change)}>
          {formatNumber(reading.change, { decimals, isSigned: true })}
        </AppText>
      </AppText>
      <AppText variant="micro" tone="faint">
        {series.frequency === 'Monthly'
          ? formatWithPattern(reading.date, 'MM/yyyy')
          : formatDate(reading.date)}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  // The cards scroll through the page gutter to the edge of the screen.
  scroller: { marginHorizontal: -spacing.lg },
  strip: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  card: { minWidth: 116, gap: 2 },
});
