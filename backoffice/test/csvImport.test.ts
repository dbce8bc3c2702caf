import { MAX_CONTRACT_CHANGES } from '@phusa/core';
import { expect, test } from 'vitest';
import {
  buildRow,
  CONTRACT,
  createCsv,
  HEADER,
  previewImport,
  readTerms,
  TERMS,
} from './importSupport';

const VIETNAMESE_ROW = buildRow({
  contractSize: '8.000',
  quoteScale: '0,01',
  tickSize: '0,05',
  initialMargin: '1.155,5',
  feePerLotVnd: '350.000 ₫',
  holidays: '03/07/2099; 02/01/2099',
  expiry: '18/12/2099',
  longCloseBy: '20/11/2099 21:00',
  shortCloseBy: '16/12/2099 9:00:00 CH',
  allowsNegativePrices: 'Không',
  allowsQueueing: 'Có',
});

test.each([';', ',', '\t'])(
  'reads Vietnamese numbers and dates separated by %j',
  async delimiter => {
    expect(await readTerms(createCsv([HEADER, VIETNAMESE_ROW], delimiter))).toEqual([TERMS]);
  },
);

test.each([
  ['title rows', [['Danh mục hợp đồng, quý 1, 2099'], [''], HEADER, VIETNAMESE_ROW]],
  ['empty rows', [HEADER, [''], HEADER.map(() => ''), VIETNAMESE_ROW, ['']]],
  ['a repeated header', [HEADER, VIETNAMESE_ROW, HEADER]],
  [
    'a header in capitals with spaces',
    [HEADER.map(name => ` ${name.toUpperCase().replaceAll('_', ' ')}`), VIETNAMESE_ROW],
  ],
  ['reversed columns', [HEADER.toReversed(), VIETNAMESE_ROW.toReversed()]],
  [
    'extra columns',
    [
      ['STT', ...HEADER, 'Ghi chú'],
      ['1.5', ...VIETNAMESE_ROW, 'mới'],
    ],
  ],
])('gives the same result with %s', async (_layout, rows) => {
  expect(await readTerms(createCsv(rows, ';'))).toEqual([TERMS]);
});

test.each([
  { contractSize: '8,000', initialMargin: '1,155.50' },
  { feePerLotVnd: '350.000' },
  { feePerLotVnd: '350.000,00 ₫' },
  { feePerLotVnd: '350000.0' },
  { expiry: '18 Dec 2099', longCloseBy: '20-Nov-2099 21:00' },
  { expiry: '12/18/2099', holidays: '1/2/2099, 7/3/2099' },
  { symbol: ' testz99 ', currency: 'usd', category: 'METALS' },
  { nameVi: CONTRACT.nameVi.normalize('NFD') },
  { allowsNegativePrices: 'FALSE', allowsQueueing: 'TRUE' },
])('gives the same result with %j', async overrides => {
  expect(await readTerms(createCsv([HEADER, buildRow(overrides)]))).toEqual([TERMS]);
});

test.each([
  ['contractSize', '8.000', 'AmbiguousNumber'],
  ['contractSize', '8000 lb', 'InvalidNumber'],
  ['tickSize', '0', 'NotPositive'],
  ['feePerLotVnd', '-1', 'InvalidAmount'],
  ['feePerLotVnd', '', 'Required'],
  ['maintenanceMargin', '2000', 'MaintenanceAboveInitial'],
  ['expiry', '01/12/2099', 'AmbiguousDate'],
  ['expiry', '31/11/2099', 'InvalidDate'],
  ['holidays', '2099-01-02, Tết', 'InvalidDate'],
  ['longCloseBy', '2099-11-20', 'MissingTime'],
  ['shortCloseBy', '2099-12-19 21:00', 'CloseByAfterExpiry'],
  ['symbol', 'TESTZ2099', 'SymbolMismatch'],
  ['category', 'Crypto', 'NotAChoice'],
  ['currency', 'JPY', 'MissingExchangeRate'],
  ['timeZone', 'Chicago', 'UnknownTimeZone'],
  ['sessions', 'all day', 'InvalidSessions'],
  ['allowsQueueing', 'maybe', 'NotYesOrNo'],
])('names the row and value when %s is %j', async (column, value, rule) => {
  const file = createCsv([['Title'], [''], HEADER, buildRow({ [column]: value })]);

  expect((await previewImport(file)).problems).toMatchObject([
    { rowNumber: 4, column, value, rule },
  ]);
});

test.each([
  ['DuplicateSymbol', buildRow()],
  ['NotAContract', ['Tổng cộng', '1']],
  ['ExtraCell', [...buildRow({ symbol: 'TESTH99' }), 'yes']],
])('plans no change at all when one row is a %s', async (rule, row) => {
  const plan = await previewImport(createCsv([HEADER, buildRow(), row]));

  expect(plan).toMatchObject({ changes: [], problems: [{ rowNumber: 3, rule }] });
});

test('an edited row carries the listed terms, and an identical row is only counted', async () => {
  const other = { ...CONTRACT, symbol: 'TESTH99' };
  const file = createCsv([
    HEADER,
    buildRow({ feePerLotVnd: '0' }),
    buildRow({ symbol: other.symbol }),
  ]);

  expect(await previewImport(file, [CONTRACT, other])).toEqual({
    changes: [{ expected: TERMS, terms: { ...TERMS, feePerLotVnd: 0 } }],
    unchangedCount: 1,
    problems: [],
  });
});

test('a new tick size for a listed contract is a problem', async () => {
  const plan = await previewImport(createCsv([HEADER, buildRow({ tickSize: '0.1' })]), [CONTRACT]);

  expect(plan.problems).toMatchObject([{ column: 'tickSize', rule: 'ImmutableTerm' }]);
});

test.each([
  ['UnsupportedType', '', new File([''], 'contracts.xls')],
  ['TooLarge', 1, new File([new Uint8Array(2 ** 20 + 1)], 'contracts.csv')],
  [
    'TooManyRows',
    MAX_CONTRACT_CHANGES,
    createCsv([HEADER, ...Array(MAX_CONTRACT_CHANGES + 1).fill(buildRow())]),
  ],
  ['NotUtf8', '', new File([Buffer.from('Ngô,', 'latin1')], 'contracts.csv')],
  ['UnreadableWorkbook', '', new File(['symbol'], 'contracts.xlsx')],
  ['UnclosedQuote', 2, new File([`${HEADER}\n"TESTZ99,TEST`], 'contracts.csv')],
  ['NoHeader', '', createCsv([buildRow()])],
  ['NoRows', '', createCsv([HEADER])],
  ['MissingColumns', 'symbol, product_code', createCsv([HEADER.slice(2)])],
  ['DuplicateColumns', 'tick_size', createCsv([[...HEADER, 'Tick size']])],
])('refuses a whole file as %s', async (code, detail, file) => {
  await expect(previewImport(file)).rejects.toMatchObject({ code, detail });
});
