import { type Contract, listWeekdayRanges, type Weekday } from '@phusa/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/useFormatters';
import { useQuoteDetail } from '../../store/market';
import { useCurrentMinute } from '../../store/useCurrentMinute';
import AppText from '../common/AppText';
import Card from '../common/Card';
import FactRow from '../common/FactRow';
import { listLocalSessions } from './localSessions';

type Props = { contract: Contract };

/** The server converts time zones, so without its answer the hours are given in exchange time. */
export default function HoursCard({ contract }: Props): ReactElement {
  const { t } = useTranslation('contract');
  const { formatDate, formatWithPattern } = useFormatters();
  const today = formatWithPattern(useCurrentMinute(), 'yyyy-MM-dd');
  const windows = useQuoteDetail(contract.symbol).data?.sessionWindows;
  const sessions = windows ? listLocalSessions(windows) : contract.sessions;
  const [nextHoliday] = contract.holidays.filter(holiday => holiday >= today).sort();

  function formatWeekdays(weekdays: Weekday[]): string {
    return listWeekdayRanges(weekdays)
      .map(range => range.map(weekday => t(`weekdays.${weekday}`)).join(' – '))
      .join(', ');
  }

  function getNote(): string {
    if (sessions.length === 0) {
      return t('hours.empty');
    }
    return windows
      ? t('hours.localTime')
      : t('hours.exchangeTime', { tz: contract.sessions[0].tz });
  }

  return (
    <Card title={t('hours.title')} testID="trading-hours">
      <AppText variant="caption" tone="faint">
        {getNote()}
      </AppText>
      {sessions.map(({ opensOn, open, close }, index) => (
        <FactRow
          key={index}
          label={formatWeekdays(opensOn)}
          value={`${open} – ${close <= open ? t('hours.nextDay', { time: close }) : close}`}
        />
      ))}
      {nextHoliday ? <FactRow label={t('hours.holiday')} value={formatDate(nextHoliday)} /> : null}
    </Card>
  );
}
