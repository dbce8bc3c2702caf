import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  DAY_MS,
  formatSessions,
  getSessionState,
  listSessionWindows,
  parseSessions,
  WEEKDAYS,
} from '../src';
import tradingHours from './cases/trading-hours.json';

const CORN_TEXT = 'Sun-Thu 19:00-07:45+1; Mon-Fri 08:30-13:20';

function buildHours(text, timeZone, holidays = []) {
  return { sessions: parseSessions(text, timeZone), holidays };
}

const corn = buildHours(CORN_TEXT, 'America/Chicago');
const ironOre = buildHours('Mon-Fri 07:25-20:00; Mon-Fri 20:15-05:15+1', 'Asia/Singapore');

describe('getSessionState', () => {
  const markets = Object.entries(tradingHours.markets).map(([name, { sessions, tz }]) => ({
    name,
    hours: { sessions: sessions.map(session => ({ ...session, tz })), holidays: [] },
  }));

  test.each(tradingHours.cases)('$utc: $note', ({ utc, open }) => {
    const states = markets.map(({ name, hours }) => [
      name,
      getSessionState(hours, Date.parse(utc)).isOpen,
    ]);
    expect(Object.fromEntries(states)).toEqual(open);
  });

  test.each([
    ['the close while open', '2027-01-11T02:00Z', '2027-01-11T13:45Z'],
    ['the end of a break', '2027-01-11T14:00Z', '2027-01-11T14:30Z'],
    ['the Sunday open over a weekend', '2027-01-15T20:00Z', '2027-01-18T01:00Z'],
    ['an open after the clocks go forward', '2027-03-13T00:00Z', '2027-03-15T00:00Z'],
  ])('changesAt is %s', (_, now, changesAt) => {
    expect(getSessionState(corn, Date.parse(now)).changesAt).toBe(Date.parse(changesAt));
  });

  test.each([
    ['Sunday evening is Monday', corn, '2027-01-11T02:00Z', '2027-01-11'],
    ['the morning break is the same day', corn, '2027-01-11T14:00Z', '2027-01-11'],
    ['the afternoon close is the next day', corn, '2027-01-11T19:20Z', '2027-01-12'],
    ['an Asian morning is ahead of the UTC date', ironOre, '2027-01-10T23:30Z', '2027-01-11'],
    ['a Friday night session is Monday', ironOre, '2027-01-15T18:00Z', '2027-01-18'],
  ])('the trading day of %s', (_, hours, now, tradingDay) => {
    expect(getSessionState(hours, Date.parse(now)).tradingDay).toBe(tradingDay);
  });

  test('a holiday closes its whole trading day, including the evening before', () => {
    const hours = buildHours(CORN_TEXT, 'America/Chicago', ['2027-01-18']);
    expect(getSessionState(hours, Date.parse('2027-01-18T02:00Z'))).toEqual({
      isOpen: false,
      changesAt: Date.parse('2027-01-19T01:00Z'),
      tradingDay: '2027-01-19',
    });
  });

  test('hours with no session never open', () => {
    const state = getSessionState({ sessions: [], holidays: [] }, Date.parse('2027-01-11T02:00Z'));
    expect(state).toMatchObject({ isOpen: false, changesAt: null });
  });

  test('the state is computed once until it changes', () => {
    const now = Date.parse('2027-01-11T02:00Z');
    expect(getSessionState(corn, now)).toBe(getSessionState(corn, now + 1000));
  });

  test('a cached state equals a computed one, whichever way the clock moves', () => {
    const start = Date.parse('2027-03-11T00:00Z');
    const instants = fc.array(fc.integer({ min: start, max: start + 6 * DAY_MS }));
    fc.assert(
      fc.property(instants, times => {
        for (const time of times) {
          expect(getSessionState(corn, time)).toEqual(getSessionState({ ...corn }, time));
        }
      }),
    );
  });
});

test('listSessionWindows lists one week, starting with the current session', () => {
  const windows = listSessionWindows(corn, Date.parse('2027-01-11T15:00Z'));
  expect(windows).toHaveLength(10);
  expect(windows[0].opensAt).toBe(Date.parse('2027-01-11T14:30Z'));
  expect(windows[9].closesAt).toBe(Date.parse('2027-01-18T13:45Z'));
});

describe('parseSessions', () => {
  test.each([
    [CORN_TEXT, CORN_TEXT],
    [' mon – fri  9:00 – 17:30; ', 'Mon-Fri 09:00-17:30'],
    ['Sun-Thu 18:00-17:00', 'Sun-Thu 18:00-17:00+1'],
    ['Mon, Wed-Fri 09:00-10:00', 'Mon,Wed-Fri 09:00-10:00'],
    ['Mon-Sun 00:00-00:00', 'Sun-Sat 00:00-00:00+1'],
  ])('reads "%s"', (text, expected) => {
    expect(formatSessions(parseSessions(text, 'Europe/London'))).toBe(expected);
  });

  test.each([
    ['', 'Europe/London'],
    ['09:00-17:00', 'Europe/London'],
    ['Mon-Fry 09:00-17:00', 'Europe/London'],
    ['Mon-Fri 09:00-25:00', 'Europe/London'],
    ['Mon-Fri 09:00-17:00+1', 'Europe/London'],
    ['Mon-Fri 09:00-17:00; weekends', 'Europe/London'],
    ['Mon-Fri 09:00-17:00', 'Europe/Londres'],
    ['Mon-Fri 09:00-17:00', ''],
  ])('rejects "%s" in "%s"', (text, timeZone) => {
    expect(parseSessions(text, timeZone)).toBeNull();
  });

  test('reads back any set of weekdays', () => {
    fc.assert(
      fc.property(fc.subarray([...WEEKDAYS], { minLength: 1 }), opensOn => {
        const sessions = [{ opensOn, open: '21:00', close: '14:20', tz: 'Asia/Tokyo' }];
        expect(parseSessions(formatSessions(sessions), 'Asia/Tokyo')).toEqual(sessions);
      }),
    );
  });
});
