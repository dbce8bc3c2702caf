import type { DailyResult, IsoDate, StatementPeriod } from '@phusa/core';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../i18n/useFormatters';
import { getSignTone, spacing } from '../../theme';
import AppText from '../common/AppText';
import Card from '../common/Card';
import IconButton from '../common/IconButton';
import Row from '../common/Row';
import DailyPnlPlot from './DailyPnlPlot';

type Props = {
  /** At least one, oldest first. */
  days: DailyResult[];
  period: StatementPeriod;
};

/** The plot of realised P/L, with the figure of one day: the last, until another is chosen. */
export default function DailyPnlCard({ days, period }: Props): ReactElement {
  const { t } = useTranslation('statement');
  const { formatDate, formatVnd } = useFormatters();
  const [selectedDate, setSelectedDate] = useState<IsoDate | null>(null);
  const selected = days.find(day => day.date === selectedDate) ?? days[days.length - 1];
  const index = days.indexOf(selected);

  return (
    <Card title={t('plot.title')} gap="xs">
      <View style={styles.readout}>
        <View aria-live="polite" style={styles.figure}>
          <AppText variant="section" tone={getSignTone(selected.RealisedPnl)} testID="daily-pnl">
            {formatVnd(selected.RealisedPnl, { isSigned: true })}
          </AppText>
          <AppText variant="caption" tone="secondary">
            {formatDate(selected.date)}
          </AppText>
        </View>
        <IconButton
          icon={ChevronLeft}
          label={t('plot.previousDay')}
          isDisabled={index === 0}
          onPress={() => setSelectedDate(days[index - 1].date)}
        />
        <IconButton
          icon={ChevronRight}
          label={t('plot.nextDay')}
          isDisabled={index === days.length - 1}
          onPress={() => setSelectedDate(days[index + 1].date)}
        />
      </View>
      <DailyPnlPlot
        days={days}
        period={period}
        selectedIndex={index}
        label={t('plot.title')}
        onSelect={setSelectedDate}
      />
      {period.from === period.to ? null : (
        <Row isSpread aria-hidden>
          {[period.from, period.to].map(date => (
            <AppText key={date} variant="micro" tone="secondary">
              {formatDate(date)}
            </AppText>
          ))}
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  readout: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.sm },
  figure: { flex: 1 },
});
