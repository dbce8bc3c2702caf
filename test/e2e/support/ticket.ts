import { openContract } from './markets';
import { signIn } from './signIn';

/** Opens the ticket from Markets. */
export async function openTicket(page, symbol, side = 'Buy') {
  await openContract(page, symbol);
  await getButton(page, side).tap();
}

export async function signInToTicket(page, { user, symbol }, side = 'Buy') {
  await signIn(page, user);
  await openTicket(page, symbol, side);
}

export function getButton(scope, name) {
  return scope.getByRole('button', { name, exact: true });
}

export function getField(scope, name) {
  return scope.getByRole('textbox', { name, exact: true });
}

export function getConfirmButton(page) {
  return page.getByRole('button', { name: /^Confirm (Buy|Sell)$/ });
}

/** `type` is the label of an order type, and `fields` maps field labels to text. */
export async function fillTicket(page, type, fields = {}) {
  await page.getByRole('tab', { name: type, exact: true }).tap();
  for (const [label, text] of Object.entries(fields)) {
    await getField(page, label).fill(text);
  }
}

/** `segment` is "Open orders", "Positions" or "History". */
export async function openTradeSegment(page, segment) {
  await page.getByRole('tab', { name: 'Trade', exact: true }).tap();
  await page.getByRole('tab', { name: segment }).tap();
}
