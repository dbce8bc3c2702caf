import { readFile } from 'node:fs/promises';
import { getContracts } from '@phusa/backend/store/collections';
import { getListingTerms } from '@phusa/core';
import { parseSheet } from '../../backoffice/src/catalogue/parseSheet';
import { readSheet } from '../../backoffice/src/catalogue/readSheet';
import { buildRow, createCsv, HEADER } from '../../backoffice/test/importSupport';
import { listTestContract } from '../support/market';
import { getContext } from '../support/stack';
import { createTestUser } from '../support/users';
import {
  clickButton,
  expect,
  fillDialog,
  getRow,
  listSeriousViolations,
  openSection,
  signInStaff,
  submitDialog,
  test,
} from './support/backoffice';

async function chooseCsv(backoffice, rows) {
  const buffer = Buffer.from(await createCsv([['Danh mục'], HEADER, ...rows], ';').arrayBuffer());
  await backoffice
    .getByLabel('Choose a file')
    .setInputFiles({ name: 'contracts.csv', mimeType: 'text/csv', buffer });
}

async function readContract(symbol) {
  return (await getContracts(getContext().db).doc(symbol).get()).data();
}

test('an import names an ambiguous cell, then lists the corrected contract, which the export holds', async ({
  backoffice,
}) => {
  const { productCode } = await listTestContract();
  const newMonth = { productCode, symbol: `${productCode}X99` };
  await signInStaff(backoffice, ['operations']);
  await openSection(backoffice, 'Import and export');

  await chooseCsv(backoffice, [buildRow({ ...newMonth, contractSize: '8.000' })]);
  await expect(backoffice.getByRole('table', { name: 'Problems' }).getByRole('cell')).toHaveText([
    '3',
    'contract_size',
    '8.000',
    /Remove it/,
  ]);
  await chooseCsv(backoffice, [buildRow(newMonth)]);
  await clickButton(backoffice, 'Import 1 contract');
  await expect(backoffice.getByText('Imported 1 contract.')).toBeVisible();

  const download = backoffice.waitForEvent('download');
  await clickButton(backoffice, 'Export the catalogue');
  const file = new File([await readFile(await (await download).path())], 'export.xlsx');
  expect(parseSheet(await readSheet(file)).map(row => row.terms)).toContainEqual(
    getListingTerms(await readContract(newMonth.symbol)),
  );
});

test('an edit that a colleague overtook is refused, and succeeds once opened again', async ({
  backoffice,
}) => {
  const contract = await listTestContract();
  const expected = getListingTerms(contract);
  const colleague = await createTestUser({ roles: ['operations'] });
  const newCloseBy = { 'Longs close by': '2099-11-19T21:00' };
  await signInStaff(backoffice, ['operations']);
  await openSection(backoffice, 'Contracts');
  await backoffice.getByRole('searchbox').fill(contract.symbol);
  const row = getRow(backoffice, contract.symbol);

  await clickButton(row, 'Edit');
  await fillDialog(backoffice, newCloseBy);
  await colleague.call('saveContracts', {
    changes: [{ expected, terms: { ...expected, feePerLotVnd: 1234 } }],
  });
  await clickButton(backoffice, 'Save');
  await expect(backoffice.getByRole('alert')).toContainText('This was changed after you opened it');
  expect(await listSeriousViolations(backoffice)).toEqual([]);
  await clickButton(backoffice, 'Cancel');
  await clickButton(backoffice, 'Discard');
  await expect(row).toContainText('1,234');
  await clickButton(row, 'Edit');
  await submitDialog(backoffice, 'Save', newCloseBy);

  expect(await readContract(contract.symbol)).toMatchObject({
    ...expected,
    feePerLotVnd: 1234,
    longCloseBy: Date.parse('2099-11-19T21:00+07:00'),
  });
});
