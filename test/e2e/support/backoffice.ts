import AxeBuilder from '@axe-core/playwright';
import { getLocalUrl } from '../../../dev/stack/addresses';
import { getPorts } from '../../support/stack';
import { createTestUser } from '../../support/users';
import { trackFirestoreListeners } from './firestoreListeners';
import { test as appTest, expect } from './fixtures';
import { enterOtp, getPhoneField } from './signIn';

/** Adds `backoffice`, a desktop page on the console, beside the app's `page`. */
export const test = appTest.extend({
  backoffice: async ({ browser }, provide) => {
    const context = await browser.newContext({
      baseURL: getLocalUrl(getPorts().backoffice),
      viewport: { width: 1366, height: 860 },
      isMobile: false,
      hasTouch: false,
      // The console must show Vietnam time wherever it is opened.
      timezoneId: 'America/Chicago',
    });
    const closeContext = trackFirestoreListeners(context);
    const page = await context.newPage();
    await provide(page);
    const pageErrors = await page.pageErrors();
    await closeContext();
    expect(pageErrors).toEqual([]);
  },
});

export { expect };

/** Signs in as a new user with `roles`, and returns that user. */
export async function signInStaff(backoffice, roles) {
  const staff = await createTestUser({ roles, kycState: 'None' });
  await signInToBackoffice(backoffice, staff);
  return staff;
}

export async function signInToBackoffice(backoffice, staff) {
  await backoffice.goto('/');
  await getPhoneField(backoffice).fill(staff.phone);
  await clickButton(backoffice, 'Send code');
  await enterOtp(backoffice, staff.phone);
  await clickButton(backoffice, 'Sign in');
  await expect(backoffice.getByRole('button', { name: 'Sign out' })).toBeVisible();
}

export async function expectLoaded(backoffice) {
  await expect(backoffice.getByRole('progressbar')).toHaveCount(0);
  await expect(backoffice.getByText('This did not load')).toHaveCount(0);
}

export async function openSection(backoffice, name) {
  await backoffice.getByRole('navigation').getByRole('link', { name }).click();
  await expect(backoffice.getByRole('heading', { level: 1 })).toHaveText(name);
  await expectLoaded(backoffice);
}

export function getRow(scope, text) {
  return scope.getByRole('row').filter({ hasText: text });
}

export function clickButton(scope, name) {
  return scope.getByRole('button', { name, exact: true }).click();
}

export async function fillDialog(backoffice, valuesByLabel) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await backoffice.getByRole('dialog').getByLabel(label, { exact: true }).fill(value);
  }
}

/** Fills and submits the open dialog, and waits until it has saved. */
export async function submitDialog(backoffice, submitLabel, valuesByLabel = {}) {
  await fillDialog(backoffice, valuesByLabel);
  await clickButton(backoffice.getByRole('dialog'), submitLabel);
  await expect(backoffice.getByRole('dialog')).toBeHidden();
}

export async function listSeriousViolations(backoffice) {
  const { violations } = await new AxeBuilder({ page: backoffice })
    .options({ resultTypes: ['violations'] })
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
}
