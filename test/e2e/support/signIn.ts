import { expect } from '@playwright/test';
import { getDeviceSettingKey } from '../../../dev/app/device/deviceSettings';
import { readLatestOtp } from '../../support/users';

export const TEST_PIN = '258013';

/** Sets a state of the simulated phone, as the dev panel does. The page must have loaded. */
export async function setDeviceSetting(page, name, value) {
  await page.evaluate(
    item => {
      localStorage.setItem(item.key, item.value);
      window.dispatchEvent(new StorageEvent('storage'));
    },
    { key: getDeviceSettingKey(name), value },
  );
}

/** Opens the app on a phone whose biometric prompt has the result `biometrics`. */
export async function openApp(page, biometrics = 'unavailable') {
  await page.goto('/');
  await setDeviceSetting(page, 'biometrics', biometrics);
}

export function getPhoneField(page) {
  return page.getByRole('textbox', { name: /^(Phone number|Số điện thoại)$/ });
}

export function getOtpField(page) {
  return page.getByRole('textbox', { name: /^(Verification code|Mã OTP)$/ });
}

/** Waits for the OTP form, then types the code of the newest SMS to the E.164 number `phone`. */
export async function enterOtp(page, phone) {
  await expect(getOtpField(page)).toBeVisible();
  await getOtpField(page).fill(await readLatestOtp(phone));
}

/** Waits for an empty PIN pad, then taps the digits. */
export async function enterPin(page, pin = TEST_PIN) {
  await expect(page.getByRole('img', { name: /^(0 of 6|Đã nhập 0)/ })).toBeVisible();
  for (const digit of pin) {
    // The keys do not move, so the wait for a stable position is skipped.
    await page.getByTestId('pin-pad').getByText(digit, { exact: true }).tap({ force: true });
  }
}

export async function createPin(page, pin = TEST_PIN) {
  await enterPin(page, pin);
  await enterPin(page, pin);
}

export async function requestSignInCode(page, phoneText) {
  await getPhoneField(page).fill(phoneText);
  await page.getByRole('button', { name: /^(Sign in|Đăng nhập)$/ }).tap();
}

export async function verifyPhoneAndCreatePin(page, phone) {
  await requestSignInCode(page, phone);
  await enterOtp(page, phone);
  await createPin(page);
}

export async function expectTabs(page) {
  await expect(page.getByTestId('tab-bar')).toBeVisible();
}

/** Opens the app and signs `user` in through its screens, in either language. Ends on Markets. */
export async function signIn(page, user) {
  await openApp(page);
  await verifyPhoneAndCreatePin(page, user.phone);
  await expectTabs(page);
}

/** As `signIn`, on a phone whose biometric prompt succeeds, and accepts the offer to use it. */
export async function signInWithBiometrics(page, user) {
  await openApp(page, 'success');
  await verifyPhoneAndCreatePin(page, user.phone);
  await page.getByRole('button', { name: 'Turn on biometric unlock' }).tap();
  await expectTabs(page);
}

/** Reloads the app and unlocks it. Ends on Markets. */
export async function restartApp(page) {
  await page.reload();
  await enterPin(page);
  await expectTabs(page);
}
