import { getIsoMonth, getVietnamDate, type IsoDate, type StatementPeriod } from '@phusa/core';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronsLeft from 'lucide-react-native/icons/chevrons-left';
import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../i18n/useFormatters';
import { useCurrentMinute } from '../../store/useCurrentMinute';
import { spacing } from '../../theme';
import AppText from '../common/AppText';
import Button from '../common/Button';
import IconButton from '../common/IconButton';
import Sheet from '../common/Sheet';
import { shiftMonth } from './calendar';
import MonthGrid from './MonthGrid';
import { formatPeriod } from './statementDates';

type Props = {
  initialRange: StatementPeriod;
  onApply: (range: StatementPeriod) => void;
  onClose: () => void;
};

const MONTH_STEPS = {
  previousYear: { icon: ChevronsLeft, monthCount: -12 },
  previousMonth: { icon: ChevronLeft, monthCount: -1 },
  nextMonth: { icon: ChevronRight, monthCount: 1 },
  nextYear: { icon: ChevronsRight, monthCount: 12 },
};

/** Two taps choose the two ends of a range, in either order. */
export default function DateRangeSheet({ initialRange, onApply, onClose }: Props): ReactElement {
  const { t } = useTranslation('statement');
  const formatters = useFormatters();
  const today = getVietnamDate(useCurrentMinute());
  const [month, setMonth] = useState(getIsoMonth(initialRange.to));
  const [range, setRange] = useState(initialRange);
  const [firstDate, setFirstDate] = useState<IsoDate | null>(null);

  function selectDate(date: IsoDate): void {
    const [from, to] = [firstDate ?? date, date].sort();
    setRange({ from, to });
    setFirstDate(firstDate ? null : date);
  }

  function renderStepButton(step: keyof typeof MONTH_STEPS): ReactElement {
    const { icon, monthCount } = MONTH_STEPS[step];
    const [targetMonth] = [shiftMonth(month, monthCount), getIsoMonth(today)].sort();
    return (
      <IconButton
        icon={icon}
        label={t(`calendar.${step}`)}
        isDisabled={targetMonth === month}
        onPress={() => setMonth(targetMonth)}
      />
    );
  }

  const footer = (
    <Button
      label={t('calendar.apply', { dates: formatPeriod(range, formatters) })}
      onPress={() => onApply(range)}
    />
  );
  return (
    <Sheet title={t('calendar.title')} onClose={onClose} footer={footer}>
      <AppText variant="caption" tone="secondary" aria-live="polite">
        {t(firstDate ? 'calendar.pickLast' : 'calendar.pickFirst')}
      </AppText>
      <View style={styles.calendar}>
        <View style={styles.monthBar}>
          {renderStepButton('previousYear')}
          {renderStepButton('previousMonth')}
          <AppText weight="semibold" align="center" style={styles.month}>
            {formatters.formatWithPattern(month, t('calendar.monthPattern'))}
          </AppText>
          {renderStepButton('nextMonth')}
          {renderStepButton('nextYear')}
        </View>
        <MonthGrid month={month} range={range} lastDate={today} onSelect={selectDate} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // Seven full-size tap targets need most of the sheet's padding on a 320-point screen.
  calendar: { marginHorizontal: -spacing.md },
  monthBar: { flexDirection: 'row', alignItems: 'center' },
  month: { flex: 1 },
});
