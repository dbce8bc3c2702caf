import { expect, test } from 'vitest';
import {
  inferDateOrder,
  inferDecimalMark,
  parseCsvRows,
  parseDateCell,
  parseNumberCell,
  parseTimeOfDay,
} from '../src';

test.each([
  ['0', 0],
  ['0.25', 0.25],
  ['0,025', 0.025],
  ['1.234,5', 1234.5],
  ['1,234.5', 1234.5],
  ['1.000.000', 1_000_000],
  ['37\u00a0500', 37_500],
  ['−1,5', -1.5],
  ['1,00E-04', 0.0001],
])('reads the number %s without knowing the decimal mark', (cell, expected) => {
  expect(parseNumberCell(cell, null).value).toBe(expected);
});

test.each(['', '.', '1.2.3', '12,34,567', '5 lb', '0x10', '1e999'])(
  'rejects %j as a number',
  cell => {
    expect(parseNumberCell(cell, '.').problem).toBe('Invalid');
  },
);

test.each([
  [null, { value: null, problem: 'Ambiguous' }],
  ['.', { value: 1.25, problem: null }],
  [',', { value: 1250, problem: null }],
] as const)('reads 1.250 with the decimal mark %j', (decimalMark, expected) => {
  expect(parseNumberCell('1.250', decimalMark)).toEqual(expected);
});

test.each([
  [['5.000', '0,25'], ','],
  [['5,000', '1,000,000'], '.'],
  [['5.000', '12'], null],
  [['0.5', '0,5'], null],
])('infers the decimal mark of %j', (cells, expected) => {
  expect(inferDecimalMark(cells)).toBe(expected);
});

test.each(['2027-03-25', '2027/3/25', '25/03/2027', '25.3.2027', '3/25/2027', '25/03/2027 0:00'])(
  'reads the date %s without knowing the order',
  cell => {
    expect(parseDateCell(cell, null).value).toBe('2027-03-25');
  },
);

test.each(['30/02/2027', '25/03/27', '46471', '2027-03-25T14:00:00Z', '2027-03-25 25:00'])(
  'rejects %s as a date',
  cell => {
    expect(parseDateCell(cell, 'DayFirst').problem).toBe('Invalid');
  },
);

test('reads 01/02/2027 in the order that another cell proves', () => {
  const dateOrder = inferDateOrder(['01/02/2027', '25/02/2027']);

  expect(parseDateCell('01/02/2027', dateOrder).value).toBe('2027-02-01');
});

test('reports 01/02/2027 as ambiguous when no cell proves an order', () => {
  const dateOrder = inferDateOrder(['01/02/2027', '2027-02-25']);

  expect(parseDateCell('01/02/2027', dateOrder).problem).toBe('Ambiguous');
});

test.each([
  ['2027-03-25T21:00', '21:00'],
  ['25/03/2027 9:05:00', '09:05'],
  ['25/03/2027 9:00:00 CH', '21:00'],
  ['3/25/2027 12:30 AM', '00:30'],
  ['25/03/2027', null],
])('reads the time of day of %s', (cell, expected) => {
  expect(parseTimeOfDay(cell)).toBe(expected);
});

test('finds the delimiter despite commas in a title and in numbers', () => {
  const text = 'Rates, daily, 2027\r\n\r\ndate;value\r\n2027-01-04;1,5';

  expect(parseCsvRows(text, row => row[0] === 'date')?.rows[3]).toEqual(['2027-01-04', '1,5']);
});

test('reports the row of an unclosed quote', () => {
  const text = 'date,value\n2027-01-04,"1\n2027-01-05,2';

  expect(parseCsvRows(text, row => row[0] === 'date')?.malformedRowIndex).toBe(1);
});
