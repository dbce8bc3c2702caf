import { type Contract, formatSymbol } from '@phusa/core';
import { expect, type Page } from '@playwright/test';
import { listTestContract } from '../../support/market';

/** Lists March 2100 of the product of a test `contract`. */
export function listNextMonth({ productCode, commodity }: Contract) {
  const deliveryMonth = '2100-03';
  const symbol = formatSymbol(productCode, deliveryMonth);
  return listTestContract({ symbol, productCode, commodity, deliveryMonth, expiry: '2100-03-15' });
}

export function getSearchField(page: Page) {
  return page.getByRole('textbox', { name: /Search by name or symbol|Tìm theo tên hoặc mã/ });
}

/** Returns the rows of a section of Markets: `Watchlist`, `Results` or a category. */
export function getMarketRows(page: Page, sectionId: string) {
  return page.getByTestId(`market-row-${sectionId}`).filter({ visible: true });
}

/** Searches for `symbol` and taps its row, on Markets or in the contract picker. */
export async function selectContract(page: Page, symbol: string) {
  await getSearchField(page).fill(symbol);
  await getMarketRows(page, 'Results')
    .getByRole('button', { name: `${symbol} ·` })
    .tap();
}

/** Goes from any tab to the Contract Detail of `symbol`, in either language. */
export async function openContract(page: Page, symbol: string) {
  await page.getByRole('tab', { name: /^(Markets|Thị trường)$/ }).tap();
  await selectContract(page, symbol);
  await expect(page.getByRole('button', { name: /^(Buy|Mua)$/ })).toBeVisible();
}
