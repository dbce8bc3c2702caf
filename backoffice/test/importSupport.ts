import { getListingTerms } from '@phusa/core';
import Papa from 'papaparse';
import { buildContract } from '../../core/test/builders';
import { COLUMNS, formatContractRow, getColumnHeader } from '../src/catalogue/contractRow';
import { parseSheet } from '../src/catalogue/parseSheet';
import { planImport } from '../src/catalogue/planImport';
import { readSheet } from '../src/catalogue/readSheet';

export const CONTRACT = buildContract({
  initialMargin: 1155.5,
  feePerLotVnd: 350_000,
  holidays: ['2099-01-02', '2099-07-03'],
});
export const TERMS = getListingTerms(CONTRACT);
export const HEADER = COLUMNS.map(getColumnHeader);

/** Returns the cells of `CONTRACT`, with `overrides` by column. */
export function buildRow(overrides = {}) {
  const row = { ...formatContractRow(CONTRACT), ...overrides };
  return COLUMNS.map(column => row[column]);
}

export function createCsv(rows, delimiter = ',') {
  return new File([Papa.BYTE_ORDER_MARK, Papa.unparse(rows, { delimiter })], 'contracts.csv');
}

export async function previewImport(file, listedContracts = []) {
  return planImport(parseSheet(await readSheet(file)), {
    contracts: new Map(listedContracts.map(contract => [contract.symbol, contract])),
    rates: { USD: CONTRACT.exchangeRate },
  });
}

export async function readTerms(file) {
  const { changes, problems } = await previewImport(file);
  return problems.length > 0 ? problems : changes.map(change => change.terms);
}
