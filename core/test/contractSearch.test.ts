import { expect, test } from 'vitest';
import { searchContracts, sortForDisplay } from '../src';
import { buildContract } from './builders';

const contracts = [
  ['ZME', 'Khô đậu tương', 'Soybean Meal'],
  ['ZLE', 'Dầu đậu tương', 'Soybean Oil'],
  ['ZSE', 'Đậu tương', 'Soybeans'],
  ['CLE', 'Dầu WTI', 'WTI Crude Oil'],
  ['ZCE', 'Ngô', 'Corn'],
  ['ZWA', 'Lúa mì', 'Chicago SRW Wheat'],
  ['KCE', 'Cà phê Arabica', 'Arabica Coffee'],
  ['LRC', 'Cà phê Robusta', 'Robusta Coffee'],
  ['CCE', 'Ca cao', 'Cocoa'],
  ['PLE', 'Bạch kim', 'Platinum'],
  ['SIE', 'Bạc', 'Silver'],
  ['SIL', 'Bạc micro', 'Micro Silver'],
  ['CPE', 'Đồng', 'Copper (COMEX)'],
].map(([productCode, nameVi, name]) =>
  buildContract({ symbol: `${productCode}Z99`, productCode, commodity: name, name, nameVi }),
);

function searchCodes(query) {
  return searchContracts(contracts, query).map(contract => contract.productCode);
}

test.each([
  ['no accents', 'ca phe', ['KCE', 'LRC']],
  ['capitals and stray spaces', '  CÀ   PHÊ ', ['KCE', 'LRC']],
  ['decomposed accents', 'cà phê'.normalize('NFD'), ['KCE', 'LRC']],
  ['no spaces', 'cacao', ['CCE']],
  ['words in another order', 'robusta ca phe', ['LRC']],
  ['an unfinished word', 'robu', ['LRC']],
  ['d for đ', 'dong', ['CPE']],
  ['English', 'coffee', ['KCE', 'LRC']],
  ['punctuation', 'copper (comex)', ['CPE']],
  ['a symbol', 'kcez99', ['KCE']],
  ['a name and a month', 'ngô 12/2099', ['ZCE']],
  ['bắp', 'bap', ['ZCE']],
  ['đậu nành', 'đậu nành', ['ZSE', 'ZME', 'ZLE']],
  ['lúa mỳ', 'lúa mỳ', ['ZWA']],
  ['cafe', 'café', ['KCE', 'LRC']],
  ['an unlisted commodity', 'vàng', []],
])('searches by %s', (_, query, expected) => {
  expect(searchCodes(query)).toEqual(expected);
});

test('a name that starts with the query ranks above one that contains it', () => {
  expect(searchCodes('dau tuong')).toEqual(['ZSE', 'ZME', 'ZLE']);
});

test('typed accents rank oil above beans, and beans above oil', () => {
  expect(searchCodes('dầu')).toEqual(['ZLE', 'CLE', 'ZSE', 'ZME']);
  expect(searchCodes('đậu')).toEqual(['ZSE', 'ZME', 'ZLE', 'CLE']);
});

test('a whole word ranks above the start of a longer one', () => {
  expect(searchCodes('bac')).toEqual(['SIE', 'SIL', 'PLE']);
});

test('a product code ranks above a name', () => {
  expect(searchCodes('sil')).toEqual(['SIL', 'SIE']);
});

test('sortForDisplay keeps the sizes of a commodity together, largest first', () => {
  const products = [
    { name: 'Micro Corn', commodity: 'corn', variant: 'micro' },
    { name: 'Cotton', commodity: 'cotton', variant: 'standard' },
    { name: 'Mini Corn', commodity: 'corn', variant: 'mini' },
    { name: 'Corn', commodity: 'corn', variant: 'standard' },
  ].map(buildContract);
  const names = sortForDisplay(products, product => product.name).map(product => product.name);
  expect(names).toEqual(['Corn', 'Mini Corn', 'Micro Corn', 'Cotton']);
});
