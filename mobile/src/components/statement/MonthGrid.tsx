import { getIsoMonth, type IsoDate, type StatementPeriod } from '@phusa/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../i18n/useFormatters';
import { colors, MIN_TAP_SIZE, radii, spacing, tints } from '../../theme';
import AppText from '../common/AppText';
import Touchable from '../common/Touchable';
import { listCalendarWeeks } from './calendar';

type Props = {
  /** `yyyy-MM`. */
  month: string;
  range: StatementPeriod;
  /** Later days are disabled. */
  lastDate: IsoDate;
  onSelect: (date: IsoDate) => void;
};

export default function MonthGrid({ month, range, lastDate, onSelect }: Props): ReactElement {
  const { formatDate, formatWithPattern } = useFormatters();
  const weeks = listCalendarWeeks(month);

  function renderDay(date: IsoDate): ReactElement {
    if (getIsoMonth(date) !== month) {
      return <View key={date} style={styles.day} />;
    }
    const isInRange = range.from <= date && date <= range.to;
    const isEndpoint = date === range.from || date === range.to;
    return (
      <Touchable
        key={date}
        role="checkbox"
        aria-label={formatDate(date)}
        aria-checked={isInRange}
        disabled={date > lastDate}
        onPress={() => onSelect(date)}
        style={[
          styles.day,
          isInRange ? styles.inRange : null,
          date === range.from ? styles.rangeStart : null,
          date === range.to ? styles.rangeEnd : null,
        ]}
      >
        <AppText weight="medium" tone={isEndpoint ? 'onFill' : 'main'} align="center">
          {formatWithPattern(date, 'd')}
        </AppText>
      </Touchable>
    );
  }

  return (
    <View>
      <View aria-hidden style={styles.week}>
        {weeks[0].map(date => (
          <AppText
            key={date}
            variant="micro"
            tone="secondary"
            align="center"
            style={styles.weekday}
          >
            {formatWithPattern(date, 'EEEEE')}
          </AppText>
        ))}
      </View>
      {weeks.map(week => (
        <View key={week[0]} style={styles.week}>
          {week.map(renderDay)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  week: { flexDirection: 'row' },
  weekday: { flex: 1, paddingVertical: spacing.xs },
  day: { flex: 1, minHeight: MIN_TAP_SIZE },
  inRange: { backgroundColor: tints.gold.backgroundColor },
  rangeStart: {
    borderTopLeftRadius: radii.card,
    borderBottomLeftRadius: radii.card,
    backgroundColor: colors.gold,
  },
  rangeEnd: {
    borderTopRightRadius: radii.card,
    borderBottomRightRadius: radii.card,
    backgroundColor: colors.gold,
  },
});
