import { TZDate } from '@date-fns/tz';
import type { CalendarEntry, EpochMs } from '@phusa/core';
import { addWeeks } from 'date-fns/addWeeks';
import { nextWednesday } from 'date-fns/nextWednesday';
import { set } from 'date-fns/set';

/** The hours are the real ones, in New York. The dates are made up. */
const SAMPLE_REPORTS = [
  {
    publisher: 'EIA',
    title: 'US oil inventories',
    titleVi: 'Tồn kho dầu của Mỹ',
    weekOffset: 0,
    hours: 10,
    minutes: 30,
  },
  {
    publisher: 'USDA',
    title: 'WASDE supply and demand',
    titleVi: 'Cung cầu nông sản WASDE',
    weekOffset: 0,
    hours: 12,
    minutes: 0,
  },
  {
    publisher: 'Fed',
    title: 'FOMC rate decision',
    titleVi: 'Quyết định lãi suất của FOMC',
    weekOffset: 2,
    hours: 14,
    minutes: 0,
  },
];

export function listSampleCalendar(now: EpochMs): CalendarEntry[] {
  const firstDay = nextWednesday(new TZDate(now, 'America/New_York'));
  return SAMPLE_REPORTS.map(({ publisher, title, titleVi, weekOffset, hours, minutes }) => ({
    id: `sample-${publisher}`,
    title: `${title} (sample)`,
    titleVi: `${titleVi} (mẫu)`,
    publisher,
    scheduledAt: set(addWeeks(firstDay, weekOffset), {
      hours,
      minutes,
      seconds: 0,
      milliseconds: 0,
    }).getTime(),
    status: 'Published',
  }));
}
