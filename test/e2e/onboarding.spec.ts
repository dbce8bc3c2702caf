import {
  createApplicantWithPhotos,
  createIdNumber,
  createPendingApplicant,
  getDecisionRequest,
  readUser,
} from '../support/applicants';
import { listTestContract } from '../support/market';
import { runCommand } from '../support/stack';
import { createPhoneNumber, readLatestOtp } from '../support/users';
import { expect, test } from './support/fixtures';
import { openContract } from './support/markets';
import {
  acceptConsents,
  confirmIdDetails,
  getKycPage,
  openAccount,
  PHOTO_TITLES,
  registerUser,
  submitApplication,
  takePhoto,
  takePhotos,
} from './support/onboarding';
import { getPhoneField, openApp, restartApp, setDeviceSetting, signIn } from './support/signIn';
import { getButton, getField } from './support/ticket';

async function resumeOnboarding(page) {
  await page.getByRole('tab', { name: 'Account' }).tap();
  await getButton(page, 'Continue registration').tap();
}

test('check 1: a new client is "Pending review" and cannot buy until approved', async ({
  page,
}) => {
  const { symbol } = await listTestContract();

  const applicant = await openAccount(page);

  for (const text of ['Pending review', 'Register', 'Fund your margin account', 'Start trading']) {
    await expect(page.getByText(text, { exact: true })).toBeVisible();
  }
  await openContract(page, symbol);
  await expect(getButton(page, 'Buy')).toBeDisabled();

  await runCommand('approveKyc', getDecisionRequest(applicant));
  await expect(getButton(page, 'Buy')).toBeEnabled();
});

test('registration sends no code until both consents are given', async ({ page }) => {
  const phone = createPhoneNumber();
  await openApp(page);
  await getPhoneField(page).fill(phone);
  await getButton(page, 'Register').tap();
  await getField(page, 'Full name').fill('Nguyễn Văn An');
  await getField(page, 'Email').fill('an@example.com');
  await page.getByRole('checkbox').first().tap();

  await getButton(page, 'Continue').tap();

  await expect(page.getByRole('alert')).toHaveText([/We need this/, /Tick both boxes/]);
  expect(await readLatestOtp(phone)).toBeUndefined();
});

test('a denied camera gets the reason and a link to the settings', async ({ page }) => {
  await registerUser(page);

  await setDeviceSetting(page, 'camera', 'denied');

  await expect(page.getByText('We must verify who you are')).toBeVisible();
  await expect(page.getByText('Camera access is turned off')).toBeVisible();
  await getButton(page, 'Open Settings').tap();
  await expect(getButton(page, 'Take photo')).toBeVisible();
});

test('a failed upload keeps the photo, and a restart resumes at the next one', async ({ page }) => {
  await registerUser(page);
  await getButton(page, 'Open camera').tap();

  await page.route('**/uploadKycPhoto', route => route.abort(), { times: 1 });
  await takePhoto(page, PHOTO_TITLES[0]);
  await expect(page.getByRole('alert')).toContainText('Check your connection');
  await getButton(page, 'Use this photo').tap();
  await expect(page.getByRole('heading', { name: PHOTO_TITLES[1] })).toBeVisible();

  await restartApp(page);
  await resumeOnboarding(page);
  await expect(page.getByRole('heading', { name: PHOTO_TITLES[1] })).toBeVisible();
});

test('the eKYC page shows a retaken photo and names what is wrong with the details', async ({
  page,
}) => {
  await signIn(page, await createApplicantWithPhotos());
  await resumeOnboarding(page);
  const selfie = getButton(getKycPage(page), 'Selfie').locator('img');
  await expect(selfie).toHaveJSProperty('naturalWidth', 8);

  await getButton(page, 'Retake a photo').tap();
  await getButton(page, 'Your selfie').tap();
  await getButton(page, 'Open camera').tap();
  await takePhoto(page, 'Your selfie');
  await expect(selfie).toHaveJSProperty('naturalWidth', 900);

  await confirmIdDetails(page, '123456789');
  await expect(getKycPage(page).getByRole('alert')).toContainText('has 12 digits');
  await confirmIdDetails(page, createIdNumber(), `1.1.${new Date().getFullYear() - 10}`);
  await expect(getKycPage(page).getByRole('alert')).toContainText('18 or over');
});

test('the registration form keeps its text across a restart', async ({ page }) => {
  await openApp(page);
  await getPhoneField(page).fill('0912 345 678');
  await getButton(page, 'Register').tap();
  await getField(page, 'Full name').fill('Nguyễn Văn An');

  await page.reload();
  await getButton(page, 'Register').tap();

  await expect(getField(page, 'Full name')).toHaveValue('Nguyễn Văn An');
  await expect(getPhoneField(page)).toHaveValue('0912 345 678');
});

test('the eKYC page and the bank step keep their text across a restart', async ({ page }) => {
  await signIn(page, await createApplicantWithPhotos());
  await resumeOnboarding(page);
  const idNumberField = getKycPage(page).getByLabel('ID number');
  const draftResponse = page.waitForResponse(response =>
    /"draft"/.test(response.request().postData()),
  );
  await idNumberField.fill('0790 90');
  await draftResponse;

  await restartApp(page);
  await resumeOnboarding(page);
  await expect(idNumberField).toHaveValue('0790 90');

  await confirmIdDetails(page);
  await getField(page, 'Account number').fill('0011 0000');

  await restartApp(page);
  await resumeOnboarding(page);
  await expect(getField(page, 'Account number')).toHaveValue('0011 0000');
});

test('a rejected client sees the reason and resubmits', async ({ page }) => {
  const applicant = await createPendingApplicant();
  const reason = 'The <b>front</b> photo is blurred';
  await runCommand('rejectKyc', { ...getDecisionRequest(applicant), reason });
  await signIn(page, applicant);
  await page.getByRole('tab', { name: 'Account' }).tap();
  await expect(page.getByText(reason)).toBeVisible();

  await getButton(page, 'Resubmit application').tap();
  await expect(getField(page, 'Full name')).toHaveValue(applicant.fullName);
  await acceptConsents(page);
  await takePhotos(page);
  await confirmIdDetails(page, applicant.idNumber);
  await submitApplication(page);

  await expect(page.getByText(reason)).toBeHidden();
  expect((await readUser(applicant)).kycState).toBe('Pending');
});
