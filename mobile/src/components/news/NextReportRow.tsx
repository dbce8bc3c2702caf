import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { calendarStream } from '../../api/news';
import { useFormatters } from '../../i18n/useFormatters';
import { useStream } from '../../store/useStream';
import { spacing } from '../../theme';
import Card from '../common/Card';
import ListRow from '../common/ListRow';

type Props = { onPress: () => void };

export default function NextReportRow({ onPress }: Props): ReactElement | null {
  const { t } = useTranslation('news');
  const { locale, formatDateTime } = useFormatters();
  const entry = useStream(calendarStream).data?.[0];
  return entry ? (
    <Card style={styles.card}>
      <ListRow
        icon={CalendarClock}
        label={t('calendar.next', { title: locale === 'vi' ? entry.titleVi : entry.title })}
        hint={formatDateTime(entry.scheduledAt)}
        onPress={onPress}
      />
    </Card>
  ) : null;
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xs },
});
