import { PERIOD_PRESETS, type PeriodPreset, type StatementPeriod } from '@phusa/core';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../i18n/useFormatters';
import { spacing } from '../../theme';
import AppText from '../common/AppText';
import Card from '../common/Card';
import ListRow from '../common/ListRow';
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
  const tabs = PERIOD_PRESETS.map(value => ({ value, label: t(`periods.${value}`) }));

  function applyRange(range: StatementPeriod): void {
    setIsCalendarOpen(false);
    onChange(range);
  }

  return (
    <View style={styles.picker}>
      <UnderlineTabs
        tabs={tabs}
        value={typeof choice === 'string' ? choice : null}
        onChange={onChange}
      />
      <Card style={styles.dates}>
        <ListRow
          icon={CalendarDays}
          label={formatPeriod(period, formatters)}
          trailing={
            <AppText variant="label" tone="gold">
              {t('calendar.open')}
            </AppText>
          }
          onPress={() => setIsCalendarOpen(true)}
        />
      </Card>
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
  dates: { paddingVertical: 0 },
});
