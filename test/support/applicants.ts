import { randomInt } from 'node:crypto';
import { getUsers } from '@phusa/backend/store/collections';
import { CONSENT_VERSION, KYC_PHOTO_KINDS } from '@phusa/core';
import type { SampleProfile } from '../../dev/accounts/createSampleUser';
import { getContext } from './stack';
import { createTestUser } from './users';

/** A plain grey picture of 8 by 8 pixels. */
export const SAMPLE_JPEG_BASE64 =
  '/9j/2wBDAAEBAQEBAQEBAQEBAQEBAQEBAQEBAQEBAQEBAQEBAQEBAQEBAQEBAQEBAQEBAQEBAQEBAQEBAQEBAQEBAQEBAQH/wAALCAAIAAgBAREA/8QAFAABAAAAAAAAAAAAAAAAAAAAAP/EABQQAQAAAAAAAAAAAAAAAAAAAAD/2gAIAQEAAD8AP//Z';

export const BIRTH_DATE_TEXT = '25/03/1990';

/** Returns an unused ID number that agrees with `BIRTH_DATE_TEXT`. */
export function createIdNumber() {
  return `0${randomInt(10, 97)}090${randomInt(100_000, 1_000_000)}`;
}

export function buildProfile(fullName = 'Nguyễn Văn An') {
  return {
    fullName,
    email: 'applicant@example.com',
    acceptsDataUse: true,
    acceptsRisk: true,
    consentVersion: CONSENT_VERSION,
  };
}

export function buildBankAccount(user, accountNumber = '19001234567890') {
  return { bankCode: '970407', accountNumber, holderName: user.fullName };
}

export async function readUser({ id }) {
  return (await getUsers(getContext().db).doc(id).get()).data();
}

/** Posts `body` as the eKYC page at `pageUrl` would, with the token of its fragment. */
export async function postToKycPage(pageUrl, body = {}) {
  const [url, token] = pageUrl.split('#');
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ token, ...body }),
  });
  return response.json();
}

/** Returns a test user who has uploaded the photos, with the `pageUrl` of their eKYC page. */
export async function createApplicantWithPhotos(profile: SampleProfile = {}) {
  return completePhotoSteps(await createTestUser({ ...profile, kycState: 'None' }));
}

/** Returns a Pending test user, with their `idNumber`, who went through the real onboarding functions. */
export async function createPendingApplicant(profile: SampleProfile = {}) {
  return completeApplication(await createApplicantWithPhotos(profile), createIdNumber());
}

export async function completePhotoSteps(user) {
  await user.call('saveProfile', buildProfile(user.fullName));
  for (const kind of KYC_PHOTO_KINDS) {
    await user.call('uploadKycPhoto', { kind, jpegBase64: SAMPLE_JPEG_BASE64 });
  }
  return { ...user, pageUrl: (await user.call('createKycPageUrl', {})).url };
}

export function submitIdDetails(applicant, idNumber, birthDate = BIRTH_DATE_TEXT) {
  return postToKycPage(applicant.pageUrl, { details: { idNumber, birthDate } });
}

export async function completeApplication(applicant, idNumber) {
  await submitIdDetails(applicant, idNumber);
  await applicant.call('submitApplication', buildBankAccount(applicant));
  return { ...applicant, ...(await readUser(applicant)), idNumber };
}

/** Returns the request of `approveKyc` for the application that `applicant` has submitted. */
export function getDecisionRequest(applicant) {
  return { userId: applicant.id, submittedAt: applicant.application.submittedAt };
}
