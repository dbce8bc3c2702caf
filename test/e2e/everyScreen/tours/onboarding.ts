import { PAGE_MESSAGES } from '@phusa/backend/kyc/page/messages';
import { BIRTH_DATE_TEXT, createIdNumber } from '../../../support/applicants';
import { createPhoneNumber } from '../../../support/users';
import { createPin, enterOtp, setDeviceSetting } from '../../support/signIn';
import { getButton } from '../../support/ticket';
import { FULL_NAME } from '../contentTexts';
import type { Tour } from '../types';

export const onboardingTour: Tour = {
  name: 'sign-in and onboarding',
  async prepare(page, locale) {
    await page.goto('/');
    await setDeviceSetting(page, 'biometrics', 'success');
    return { phone: createPhoneNumber(), pageMessages: PAGE_MESSAGES[locale] };
  },
  expectedError: /Secure storage is unavailable/,
  stops: [
    { screen: 'Welcome', landmark: 'auth:welcome.title', action: 'auth:welcome.signIn' },
    {
      screen: 'Register',
      state: 'with errors',
      async open({ tapButton }) {
        await tapButton('auth:welcome.register');
        await tapButton('continue');
      },
      landmark: 'onboarding:profile.intro',
      action: 'continue',
    },
    {
      sheet: 'ConsentField',
      open: ({ tapButton }) => tapButton('onboarding:acceptsRisk.read'),
      landmark: 'onboarding:acceptsRisk.title',
    },
    {
      screen: 'Register',
      state: 'filled in',
      async open({ page, fillField }, { phone }) {
        await fillField('auth:phone.label', phone);
        await fillField('onboarding:profile.fullName', FULL_NAME);
        await fillField('onboarding:profile.email', 'applicant@example.com');
        for (const consent of await page.getByRole('checkbox').all()) {
          await consent.tap();
        }
      },
      landmark: 'onboarding:profile.fullNameHint',
    },
    {
      screen: 'Otp',
      open: ({ tapButton }) => tapButton('continue'),
      landmark: 'auth:otp.warning',
      action: 'auth:otp.verify',
    },
    {
      screen: 'PinSetup',
      open: ({ page }, { phone }) => enterOtp(page, phone),
      landmark: 'auth:pin.setupTitle',
    },
    {
      screen: 'BiometricOffer',
      open: ({ page }) => createPin(page),
      landmark: 'auth:biometrics.offerTitle',
    },
    {
      screen: 'Onboarding',
      state: 'camera permission',
      open: ({ tapButton }) => tapButton('auth:biometrics.notNow'),
      landmark: 'onboarding:camera.title',
    },
    {
      screen: 'Onboarding',
      state: 'photo',
      async open({ tapButton }) {
        await tapButton('onboarding:camera.open');
        await tapButton('onboarding:photos.capture');
      },
      landmark: 'onboarding:photos.checkHint',
    },
    {
      screen: 'Onboarding',
      state: 'ID details',
      async open({ page, t, tapButton }) {
        await tapButton('onboarding:photos.use');
        for (const kind of ['idBack', 'selfie']) {
          await page.getByRole('heading', { name: t(`onboarding:photos.${kind}.title`) }).waitFor();
          await tapButton('onboarding:photos.capture');
          await tapButton('onboarding:photos.use');
        }
      },
      landmark: 'onboarding:idDetails.reload',
    },
    {
      sheet: 'IdDetailsStep',
      open: ({ tapButton }) => tapButton('onboarding:idDetails.retake'),
      landmark: 'onboarding:photos.selfie.title',
    },
    {
      screen: 'Onboarding',
      state: 'bank',
      async open({ page, t }, { pageMessages }) {
        const kycPage = page.getByTitle(t('onboarding:idDetails.pageTitle')).contentFrame();
        await kycPage.getByLabel(pageMessages.idNumber).fill(createIdNumber());
        await kycPage.getByLabel(pageMessages.birthDate).fill(BIRTH_DATE_TEXT);
        await getButton(kycPage, pageMessages.submit).tap();
      },
      landmark: 'onboarding:bank.submit',
      action: 'onboarding:bank.submit',
    },
    {
      sheet: 'BankPickerSheet',
      open: ({ tapRow }) => tapRow('onboarding:bank.choose'),
      landmark: 'onboarding:bank.search',
    },
    {
      screen: 'Onboarding',
      state: 'submitted',
      async open({ page, fillField, tapButton, tapRow }) {
        await fillField('onboarding:bank.accountNumber', '19001234567890');
        await tapRow('onboarding:bank.choose');
        await page.getByRole('button', { name: /^Techcombank/ }).tap();
        await tapButton('onboarding:bank.submit');
      },
      landmark: 'onboarding:submitted.Pending.title',
    },
    {
      screen: 'Account',
      state: 'pending review',
      open: ({ tapButton }) => tapButton('done'),
      landmark: 'onboarding:status.Pending.tag',
    },
    {
      screen: 'Deposit',
      state: 'not verified',
      open: ({ tapButton }) => tapButton('account:actions.Deposit'),
      landmark: 'transfers:locked.title',
    },
    {
      screen: 'Lock',
      async open({ page, tapButton }) {
        await page.reload();
        await tapButton('auth:lock.forgotPin');
      },
      landmark: 'auth:lock.resetHint',
    },
    {
      screen: 'Launch',
      state: 'storage failed',
      async open({ page }) {
        await page.addInitScript(failSecureStorageReads);
        await page.reload();
      },
      landmark: 'auth:storageFailed.title',
    },
  ],
};

function failSecureStorageReads() {
  const { getItem } = Storage.prototype;
  Storage.prototype.getItem = function (key) {
    if (key.startsWith('secureStorage:')) {
      throw new Error(`Secure storage is unavailable for key ${key}`);
    }
    return getItem.call(this, key);
  };
}
