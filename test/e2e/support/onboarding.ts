import { expect } from '@playwright/test';
import { BIRTH_DATE_TEXT, createIdNumber, readUser } from '../../support/applicants';
import { getContext } from '../../support/stack';
import { createPhoneNumber } from '../../support/users';
import { createPin, enterOtp, getPhoneField, openApp } from './signIn';
import { getButton } from './ticket';

export const PHOTO_TITLES = ['Front of your ID card', 'Back of your ID card', 'Your selfie'];

export async function acceptConsents(page) {
  await page.getByRole('checkbox', { name: /processes my personal data/ }).tap();
  await page.getByRole('checkbox', { name: /lose more than I deposit/ }).tap();
  await getButton(page, 'Continue').tap();
}

/** Step 1 for a new number, in English, from Welcome to the camera. Returns the stored user. */
export async function registerUser(
  page,
  { phone = createPhoneNumber(), fullName = 'Nguyễn Văn An' } = {},
) {
  await openApp(page);
  await getButton(page, 'Register').tap();
  await page.getByRole('textbox', { name: 'Full name' }).fill(fullName);
  await page.getByRole('textbox', { name: 'Email' }).fill('applicant@example.com');
  await getPhoneField(page).fill(phone);
  await acceptConsents(page);
  await enterOtp(page, phone);
  await createPin(page);
  await expect(page.getByText('Step 2 of 3')).toBeVisible();
  return readUser({ id: (await getContext().auth.getUserByPhoneNumber(phone)).uid });
}

export async function takePhoto(page, title) {
  await expect(page.getByRole('heading', { name: title })).toBeVisible();
  await getButton(page, 'Take photo').tap();
  await getButton(page, 'Use this photo').tap();
}

/** Grants the camera permission and takes the three photos. */
export async function takePhotos(page) {
  await getButton(page, 'Open camera').tap();
  for (const title of PHOTO_TITLES) {
    await takePhoto(page, title);
  }
}

export function getKycPage(page) {
  return page.getByTitle('Identity verification').contentFrame();
}

export async function confirmIdDetails(
  page,
  idNumber = createIdNumber(),
  birthDate = BIRTH_DATE_TEXT,
) {
  const kycPage = getKycPage(page);
  await kycPage.getByLabel('ID number').fill(idNumber);
  await kycPage.getByLabel('Date of birth').fill(birthDate);
  await getButton(kycPage, 'Confirm details').tap();
}

export async function fillBankAccount(page, accountNumber = '1900 1234 5678 90') {
  await getButton(page, 'Bank: Choose a bank').tap();
  await page.getByRole('textbox', { name: 'Search banks' }).fill('ky thuong');
  await page.getByRole('button', { name: /^Techcombank/ }).tap();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await page.getByRole('textbox', { name: 'Account number' }).fill(accountNumber);
}

/** Step 3. Ends on the Account tab. */
export async function submitApplication(page) {
  await fillBankAccount(page);
  await getButton(page, 'Submit for review').tap();
  await getButton(page, 'Done').tap();
  await expect(page.getByText('Pending review', { exact: true })).toBeVisible();
}

/** All three steps, ending on the Account tab. Returns the stored user, who is Pending. */
export async function openAccount(page, applicant = {}) {
  const user = await registerUser(page, applicant);
  await takePhotos(page);
  await confirmIdDetails(page);
  await submitApplication(page);
  return readUser(user);
}
