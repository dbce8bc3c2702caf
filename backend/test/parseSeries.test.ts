import { expect, test } from 'vitest';
import { parseSeries } from '../src/news/parseSeries';

test.each([
  ['a FRED file', 'observation_date,X\n2027-01-13,4.25\n2027-01-14,\n2027-01-15,-0.5\n'],
  ['a dot for a missing value', 'DATE,X\r\n2027-01-13,4.25\r\n2027-01-14,.\r\n2027-01-15,-0.5'],
  ['no header', '2027-01-13,4.25\n2027-01-14,#N/A\n2027-01-15,-0.5'],
  [
    'Excel in Vietnam',
    'Lợi suất;\n\nNgày;Giá trị\n13/01/2027;4,25\n;\n14/01/2027;\n15/01/2027;-0,5',
  ],
])('reads %s', (_name, csv) => {
  expect([...parseSeries(csv)]).toEqual([
    ['2027-01-13', 4.25],
    ['2027-01-14', null],
    ['2027-01-15', -0.5],
  ]);
});

test('three decimals in a comma-separated file are decimals', () => {
  expect(parseSeries('DATE,CPI\n2027-01-01,330.125').get('2027-01-01')).toBe(330.125);
});

test.each([
  ['DATE,X\n01/02/2027,4', 'Row 2: date "01/02/2027" is ambiguous'],
  ['DATE;X\n2027-01-01;159.500', 'Row 2: value "159.500" is ambiguous'],
  ['DATE,X\n2027-02-30,4\n2027-03-01,4', 'Row 2: date "2027-02-30" is invalid'],
  ['DATE,X\n2027-01-01,high', 'Row 2: value "high" is invalid'],
  ['DATE,X\n2027-01-01,4,25', 'Row 2: expected 2 columns, got 3'],
  ['<html></html>', 'Expected rows of a date and a value'],
])('rejects %j', (csv, expectedMessage) => {
  expect(() => parseSeries(csv)).toThrow(expectedMessage);
});
