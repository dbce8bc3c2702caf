import type { CalendarEntry } from '@phusa/core';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { calendarStream } from '../../api/news';
import AppText from '../../components/common/AppText';
import Card from '../../components/common/Card';
import EmptyState from '../../components/common/EmptyState';
import PendingState from '../../components/common/PendingState';
import Row from '../../components/common/Row';
import Screen from '../../components/common/Screen';
import ScreenHeader from '../../components/common/ScreenHeader';
import { useFormatters } from '../../i18n/useFormatters';
import type { RootScreenProps } from '../../navigation/types';
import { useStream } from '../../store/useStream';

export default function CalendarScreen({ navigation }: RootScreenProps<'Calendar'>): ReactElement {
  const { t } = useTranslation('news');
  const { locale, formatDate, formatTime, formatWithPattern } = useFormatters();
  const calendar = useStream(calendarStream);

  const entriesByDay = new Map<string, CalendarEntry[]>();
  for (const entry of calendar.data ?? []) {
    const day = `${formatWithPattern(entry.scheduledAt, 'EEEE')}, ${formatDate(entry.scheduledAt)}`;
    entriesByDay.set(day, [...(entriesByDay.get(day) ?? []), entry]);
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('calendar.title')}
          subtitle={t('calendar.subtitle')}
          onBack={navigation.goBack}
        />
      }
    >
      {calendar.data ? null : <PendingState source={calendar} />}
      {calendar.data?.length === 0 ? (
        <EmptyState
          icon={CalendarDays}
          title={t('calendar.empty.title')}
          hint={t('calendar.empty.hint')}
        />
      ) : null}
      {[...entriesByDay].map(([day, entries]) => (
        <Card key={day} title={day} gap="md">
          {entries.map(entry => (
            <Row key={entry.id} accessible gap="md" style={styles.entry}>
              <AppText variant="price">{formatTime(entry.scheduledAt)}</AppText>
              <View style={styles.report}>
                <AppText weight="medium">{locale === 'vi' ? entry.titleVi : entry.title}</AppText>
                <AppText variant="caption" tone="secondary">
                  {entry.publisher}
                </AppText>
              </View>
            </Row>
          ))}
        </Card>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  entry: { alignItems: 'flex-start' },
  report: { flex: 1 },
});
