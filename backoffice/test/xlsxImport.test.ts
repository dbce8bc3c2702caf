import { readSheet } from 'read-excel-file/universal';
import { expect, test } from 'vitest';
import writeExcelFile from 'write-excel-file/universal';
import { writeWorkbook } from '../src/catalogue/writeWorkbook';
import { buildRow, CONTRACT, HEADER, previewImport, readTerms, TERMS } from './importSupport';

async function createXlsx(rowsBySheet) {
  const sheets = Object.entries(rowsBySheet).map(([sheet, data]) => ({
    sheet,
    data,
    dateFormat: 'dd/mm/yyyy hh:mm',
  }));
  const blob = await writeExcelFile(sheets).toBlob();
  return new File([blob], 'contracts.xlsx');
}

test('reads number, date and boolean cells', async () => {
  const row = buildRow({
    contractSize: 8000,
    tickSize: 0.15 - 0.1,
    expiry: new Date('2099-12-18T00:00Z'),
    longCloseBy: new Date('2099-11-20T20:59:59.999Z'),
    allowsQueueing: true,
  });

  expect(await readTerms(await createXlsx({ Sheet1: [HEADER, row] }))).toEqual([TERMS]);
});

test('a number cell with three decimals is not ambiguous', async () => {
  const file = await createXlsx({ Sheet1: [HEADER, buildRow({ tickSize: 3.125 })] });

  expect(await readTerms(file)).toEqual([{ ...TERMS, tickSize: 3.125 }]);
});

test('a close-by date cell with no time is a problem, as in a CSV file', async () => {
  const row = buildRow({ longCloseBy: new Date('2099-11-20T00:00Z') });

  const { problems } = await previewImport(await createXlsx({ Sheet1: [HEADER, row] }));

  expect(problems).toMatchObject([{ column: 'longCloseBy', rule: 'MissingTime' }]);
});

test('counts leading empty rows in a row number', async () => {
  const file = await createXlsx({ Sheet1: [[], [], HEADER, [], buildRow({ name: null })] });

  expect((await previewImport(file)).problems).toMatchObject([{ rowNumber: 5, column: 'name' }]);
});

test('finds the sheet that has the header', async () => {
  const file = await createXlsx({ Notes: [['Read me']], Contracts: [HEADER, buildRow()] });

  expect(await readTerms(file)).toEqual([TERMS]);
});

test('names the sheets when several have the header', async () => {
  const file = await createXlsx({ Old: [HEADER, buildRow()], New: [HEADER, buildRow()] });

  await expect(previewImport(file)).rejects.toMatchObject({
    code: 'SeveralSheets',
    detail: 'Old, New',
  });
});

test('an export imports as the same terms', async () => {
  const file = new File([await writeWorkbook([CONTRACT])], 'export.xlsx');

  expect(await readTerms(file)).toEqual([TERMS]);
});

test.each(['=1+1', '+84', '007', '1/2'])('an export keeps the name %s as text', async name => {
  const [, row] = await readSheet(await writeWorkbook([{ ...CONTRACT, name }]));

  expect(row[HEADER.indexOf('name')]).toBe(name);
});

test('the template is the header alone', async () => {
  expect(await readSheet(await writeWorkbook([]))).toEqual([HEADER]);
});
