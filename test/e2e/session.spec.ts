import { formatPhone, MINUTE_MS } from '@phusa/core';
import { getPorts } from '../support/stack';
import { createTestUser } from '../support/users';
import { expect, test } from './support/fixtures';
import {
  createPin,
  enterOtp,
  enterPin,
  expectTabs,
  getPhoneField,
  restartApp,
  setDeviceSetting,
  signIn,
  signInWithBiometrics,
} from './support/signIn';
import { getButton } from './support/ticket';

const WRONG_PIN = '999999';

async function openAccountTab(page) {
  await page.getByRole('tab', { name: 'Account' }).tap();
}

/** The balance is never saved on the device, so seeing it proves that the server accepts the session. */
async function expectLiveBalance(page) {
  await openAccountTab(page);
  await expect(page.getByTestId('account-balance')).toContainText('7,000,000');
}

function createFundedUser() {
  return createTestUser({ balanceVnd: 7_000_000 });
}

/** Lists what the app has stored, without the settings of the simulated phone. */
function listStorageKeys(page, valuePattern = /./) {
  return page.evaluate(
    pattern =>
      Object.keys(localStorage).filter(
        key => !key.startsWith('device:') && pattern.test(localStorage[key]),
      ),
    valuePattern,
  );
}

function setVisibility(page, visibilityState) {
  return page.evaluate(value => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, visibilityState);
}

test('the refresh token is in secure storage only, and signing out leaves nothing', async ({
  page,
}) => {
  await signIn(page, await createFundedUser());
  await expectLiveBalance(page);
  expect(await listStorageKeys(page, /refreshToken/)).toEqual(['secureStorage:tokens']);

  await getButton(page, 'Sign out').tap();
  await getButton(page.getByRole('dialog'), 'Sign out').tap();

  await expect(getPhoneField(page)).toBeEmpty();
  expect(await listStorageKeys(page)).toEqual([]);
});

test('biometrics fall back to the PIN, and five wrong PINs across a restart to OTP', async ({
  page,
}) => {
  const user = await createFundedUser();
  await signInWithBiometrics(page, user);

  await test.step('biometrics unlock without the PIN', async () => {
    await page.reload();
    await expectTabs(page);
  });

  await test.step('a cancelled prompt keeps the session for the PIN', async () => {
    await setDeviceSetting(page, 'biometrics', 'failed');
    await restartApp(page);
    await expectLiveBalance(page);
  });

  await test.step('the count of wrong PINs survives a restart', async () => {
    for (const attemptCounts of [
      [4, 3],
      [2, 1],
    ]) {
      await page.reload();
      for (const attemptsLeft of attemptCounts) {
        await enterPin(page, WRONG_PIN);
        await expect(page.getByRole('alert')).toContainText(`Attempts left: ${attemptsLeft}`);
      }
    }
  });

  await test.step('the fifth wrong PIN asks for an SMS code', async () => {
    await enterPin(page, WRONG_PIN);
    await expect(page.getByText('Too many wrong PINs')).toBeVisible();
    await expect(getPhoneField(page)).toHaveValue(formatPhone(user.phone));
    await getButton(page, 'Sign in').tap();
    await enterOtp(page, user.phone);
    await createPin(page);
    await getButton(page, 'Not now').tap();
    await expectLiveBalance(page);
  });
});

test('a forgotten PIN leads to sign-in with the number filled in', async ({ page }) => {
  const user = await createTestUser();
  await signIn(page, user);
  await page.reload();

  await getButton(page, 'Forgot your PIN?').tap();
  await getButton(page, 'Reset PIN').tap();

  await expect(getPhoneField(page)).toHaveValue(formatPhone(user.phone));
  expect(await listStorageKeys(page)).toEqual([]);
});

test('a start without the servers unlocks, and the session works once they are back', async ({
  page,
}) => {
  await signIn(page, await createFundedUser());
  await page.route(
    url => Number(url.port) !== getPorts().app,
    route => route.abort(),
  );

  await restartApp(page);
  await expect(page.getByText('Prices delayed')).toBeVisible();

  await page.unrouteAll();
  await expectLiveBalance(page);
});

test('a server error at start, on which the SDK drops its user, keeps the session', async ({
  page,
}) => {
  await signIn(page, await createFundedUser());
  const outage = { status: 503, json: { error: { message: 'UNAVAILABLE' } } };
  await page.route(/accounts:lookup/, route => route.fulfill(outage), { times: 1 });

  await page.reload();
  await enterPin(page);
  await expect(page.getByText('We could not restore your session')).toBeVisible();
  await enterPin(page);

  await expectLiveBalance(page);
});

test('time in the background locks the app above an open sheet', async ({ page }) => {
  await signIn(page, await createTestUser());
  await openAccountTab(page);
  await getButton(page, 'Sign out').tap();

  await setVisibility(page, 'hidden');
  await page.clock.setSystemTime(Date.now() + 3 * MINUTE_MS);
  await setVisibility(page, 'visible');

  await enterPin(page);
  await expect(page.getByTestId('pin-pad')).toBeHidden();
  await expect(getButton(page.getByRole('dialog'), 'Sign out')).toBeVisible();
});

test('a device that is in use returns to Welcome when another signs out of all devices', async ({
  page,
}) => {
  const user = await createFundedUser();
  await signIn(page, user);
  await expectLiveBalance(page);

  await user.call('signOutAllDevices', {});

  await expect(page.getByText('You were signed out of all devices')).toBeVisible();
  expect(await listStorageKeys(page)).toEqual([]);
});

test('a device that was revoked while locked returns to Welcome at its next unlock', async ({
  page,
}) => {
  const user = await createTestUser();
  await signIn(page, user);
  await page.reload();

  await user.call('signOutAllDevices', {});
  await enterPin(page);

  await expect(page.getByText('You were signed out of all devices')).toBeVisible();
});
