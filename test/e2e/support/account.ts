import { getButton } from './ticket';

export async function openAccountTab(page) {
  await page.getByRole('tab', { name: /^(Account|Tài khoản)$/ }).tap();
}

/** Goes from any tab to the screen behind the Account tab's action or row `name`. */
export async function openAccountScreen(page, name) {
  await openAccountTab(page);
  await getButton(page, name).tap();
}
