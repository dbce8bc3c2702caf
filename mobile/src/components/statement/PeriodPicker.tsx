import { PERIOD_PRESETS, type PeriodPreset, type StatementPeriod } from '@phusa/core';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../i18n/useFormatters';
import { spacing } from '../../theme';
import Button from '../common/Button';
import UnderlineTabs from '../common/UnderlineTabs';
import DateRangeSheet from './DateRangeSheet';
import { formatPeriod } from './statementDates';

export type PeriodChoice = PeriodPreset | StatementPeriod;

type Props = {
  choice: PeriodChoice;
  /** The dates that `choice` stands for. */
  period: StatementPeriod;
  onChange: (choice: PeriodChoice) => void;
};

export default function PeriodPicker({ choice, period, onChange }: Props): ReactElement {
  const { t } = useTranslation('statement');
  const formatters = useFormatters();
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const dates = formatPeriod(period, formatters);
  const tabs = [...PERIOD_PRESETS, 'custom' as const].map(value => ({
    value,
    label: t(`periods.${value}`),
  }));

  function applyRange(range: StatementPeriod): void {
    setIsCalendarOpen(false);
    onChange(range);
  }

  return (
    <View style={styles.picker}>
      <UnderlineTabs
        tabs={tabs}
        value={typeof choice === 'string' ? choice : 'custom'}
        onChange={value => (value === 'custom' ? setIsCalendarOpen(true) : onChange(value))}
      />
      <Button
        kind="secondary"
        isCompact
        icon={CalendarDays}
        label={dates}
        accessibilityLabel={`${t('calendar.title')}: ${dates}`}
        onPress={() => setIsCalendarOpen(true)}
      />
      {isCalendarOpen ? (
        <DateRangeSheet
          initialRange={period}
          onApply={applyRange}
          onClose={() => setIsCalendarOpen(false)}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: spacing.xs },
});
