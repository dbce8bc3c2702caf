import { formatPhone, MINUTE_MS } from '@phusa/core';
import { readUser } from '../support/applicants';
import { getWrongCode } from '../support/otp';
import { getContext, runCommand } from '../support/stack';
import { createPhoneNumber, createTestUser, readLatestOtp } from '../support/users';
import { expect, test } from './support/fixtures';
import {
  createPin,
  enterOtp,
  enterPin,
  expectTabs,
  getOtpField,
  getPhoneField,
  openApp,
  requestSignInCode,
  TEST_PIN,
  verifyPhoneAndCreatePin,
} from './support/signIn';
import { getButton } from './support/ticket';

test('check 11: five wrong codes lock requests for 15 minutes', async ({ page }) => {
  const phone = createPhoneNumber();
  await openApp(page);
  await requestSignInCode(page, phone);
  await expect(getOtpField(page)).toBeVisible();
  const wrongCode = getWrongCode(await readLatestOtp(phone));

  for (const attemptsLeft of [4, 3, 2, 1]) {
    await getOtpField(page).fill(wrongCode);
    await expect(page.getByRole('alert')).toHaveText(`Wrong code. Attempts left: ${attemptsLeft}.`);
  }
  await getOtpField(page).fill(wrongCode);

  const lockMessage = /Requests are locked for 15 minutes, until \d\d:\d\d/;
  await expect(page.getByRole('alert')).toHaveText(lockMessage);
  await expect(page.getByText(/Send a new code in 1[45]:/)).toBeVisible();
  await expect(getOtpField(page)).not.toBeEditable();
  await getButton(page, 'Back').tap();
  await requestSignInCode(page, formatPhone(phone));
  await expect(page.getByRole('alert')).toHaveText(lockMessage);
});

test('sign-in survives a mistyped number, an unreachable function and unsuitable PINs', async ({
  page,
}) => {
  const { phone } = await createTestUser();
  const alert = page.getByRole('alert');
  await openApp(page);

  await requestSignInCode(page, '024 3825 1234');
  await expect(alert).toContainText('Enter a Vietnamese mobile number');

  await page.route('**/requestOtp', route => route.abort(), { times: 1 });
  await requestSignInCode(page, formatPhone(phone));
  await expect(alert).toContainText('try again');
  await expect(getPhoneField(page)).toHaveValue(formatPhone(phone));
  await getButton(page, 'Sign in').tap();

  await page.route(/signInWithCustomToken/, route => route.abort(), { times: 1 });
  await enterOtp(page, phone);
  await expect(alert).toContainText('try again');
  await getButton(page, 'Verify').tap();

  await enterPin(page, '123456');
  await expect(alert).toContainText('too easy to guess');
  await enterPin(page, TEST_PIN);
  await enterPin(page, '258014');
  await expect(alert).toContainText('did not match');
  await createPin(page);
  await expectTabs(page);
});

test('a new code can be requested after a minute', async ({ page }) => {
  const phone = createPhoneNumber();
  await openApp(page);
  await requestSignInCode(page, phone);
  await expect(page.getByText('Send a new code in')).toBeVisible();

  await page.clock.setSystemTime(Date.now() + MINUTE_MS);
  await getButton(page, 'Send a new code').tap();

  await expect(page.getByText('Send a new code in')).toBeVisible();
  expect(await runCommand('listSms', { to: phone })).toHaveLength(2);
});

test.describe('on a phone set to Vietnamese', () => {
  test.use({ locale: 'vi-VN' });

  test('an unknown number is registered in Vietnamese and starts onboarding', async ({ page }) => {
    const phone = createPhoneNumber();
    await openApp(page);

    await verifyPhoneAndCreatePin(page, phone);

    await expect(page.getByText('Bước 1/3')).toBeVisible();
    const { uid } = await getContext().auth.getUserByPhoneNumber(phone);
    expect((await readUser({ id: uid })).locale).toBe('vi');
  });
});
