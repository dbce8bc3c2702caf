import { getAudit, getStaff } from '@phusa/backend/store/collections';
import { formatPhone, ROLES } from '@phusa/core';
import { drainGateway, listTestContract, setMarket } from '../support/market';
import { getContext } from '../support/stack';
import { createTestUser } from '../support/users';
import {
  clickButton,
  expect,
  expectLoaded,
  getRow,
  listSeriousViolations,
  openSection,
  signInStaff,
  test,
} from './support/backoffice';

test('every page loads with each of its filters and has no serious accessibility violation', async ({
  backoffice,
}) => {
  const staff = await signInStaff(backoffice, [...ROLES]);
  const linkTexts = await backoffice.getByRole('navigation').getByRole('link').allTextContents();

  for (const name of linkTexts.map(text => text.replace(/\d+\+?$/, ''))) {
    await openSection(backoffice, name);
    expect(await listSeriousViolations(backoffice), name).toEqual([]);
  }
  for (const [section, filter] of [
    ['Contracts', 'Closed'],
    ['Articles', 'With feed items'],
  ]) {
    await openSection(backoffice, section);
    await clickButton(backoffice, filter);
    await expectLoaded(backoffice);
  }
  await openSection(backoffice, 'Audit log');
  for (const [label, value] of [
    ['Staff member', staff.id],
    ['Action', 'grantRole'],
    ['Staff member', ''],
  ]) {
    await backoffice.getByLabel(label, { exact: true }).selectOption(value);
    await expectLoaded(backoffice);
  }
});

test('the navigation follows the roles of the signed-in member', async ({ backoffice }) => {
  const analyst = await signInStaff(backoffice, ['analyst']);
  const links = backoffice.getByRole('navigation').getByRole('link');
  await backoffice.goto('/#/withdrawals');
  await expect(backoffice).toHaveURL(/#\/articles$/);
  await expect(links).toHaveText(['Articles', 'Calendar', 'News sources']);

  await getStaff(getContext().db).doc(analyst.id).update({ roles: [] });

  await expect(backoffice.getByText('This phone number has no staff role.')).toBeVisible();
  await expect(links).toHaveCount(0);
});

test('risk shows a live margin ratio, and a phone number finds the orders and ledger behind it', async ({
  backoffice,
}) => {
  const client = await createTestUser({ balanceVnd: 6_000_000 });
  const contract = await listTestContract();
  const { symbol } = contract;
  await client.call('placeOrder', { id: 'a', symbol, side: 'Buy', type: 'Market', qty: 1 });
  await drainGateway();
  await signInStaff(backoffice, ['operations']);
  await openSection(backoffice, 'Risk');
  const accountRow = getRow(backoffice, formatPhone(client.phone));
  await expect(accountRow).toContainText('200.0%');

  await setMarket(contract, { bid: 186.25, ask: 186.3, last: 186.25 });

  await expect(accountRow).toContainText('150.0%');
  await expect(getRow(backoffice, symbol).getByRole('cell')).toHaveText([
    symbol,
    '1',
    '1',
    '0',
    '+1',
  ]);
  await expect(backoffice.getByRole('region', { name: 'Gateway' })).toContainText('Connected');

  await openSection(backoffice, 'Clients');
  await backoffice.getByLabel('Client’s phone number').fill(formatPhone(client.phone));
  await expect(backoffice.getByText(client.fullName)).toBeVisible();
  await clickButton(backoffice, 'View the client');
  await expect(backoffice.getByRole('table', { name: 'Orders' })).toContainText('187.00');
  await expect(backoffice.getByRole('table', { name: 'Ledger' })).toContainText('+6,000,000');
  expect(await listSeriousViolations(backoffice)).toEqual([]);
});

test('a form keeps what was typed when saving fails offline, and asks before discarding it', async ({
  backoffice,
}) => {
  await signInStaff(backoffice, ['admin']);
  await clickButton(backoffice, 'Grant a role');
  await backoffice.getByLabel('Phone number').fill('0912345678');

  await backoffice.context().setOffline(true);
  await clickButton(backoffice, 'Save');
  await expect(backoffice.getByRole('alert')).toContainText('The server did not answer');
  await backoffice.keyboard.press('Escape');
  await clickButton(backoffice, 'Keep editing');

  await expect(backoffice.getByLabel('Phone number')).toHaveValue('0912345678');
  await expect(backoffice.getByText('You are offline.')).toBeVisible();
});

test('a long list shows one page at a time', async ({ backoffice }) => {
  const { id: actorId } = await createTestUser({ roles: ['operations'] });
  const entries = Array.from({ length: 27 }, (_, index) => ({
    id: `${actorId}-${index}`,
    actorId,
    action: 'resolveIncident',
    target: `incidents/${index}`,
    before: null,
    after: null,
    createdAt: index,
  }));
  await Promise.all(entries.map(entry => getAudit(getContext().db).doc(entry.id).create(entry)));
  await signInStaff(backoffice, ['admin']);
  await openSection(backoffice, 'Audit log');
  const targets = backoffice.getByRole('cell', { name: 'incidents/' });

  await backoffice.getByLabel('Staff member').selectOption(actorId);
  await expect(targets).toHaveCount(25);
  await clickButton(backoffice, 'Next page');

  await expect(targets).toHaveText(['incidents/1', 'incidents/0']);
  await expect(backoffice.getByRole('button', { name: 'Next page' })).toBeDisabled();
});
