import {
  getOnboardingStep,
  type IdDetails,
  MAX_PHOTO_BYTES,
  type Profile,
  Refusal,
  type User,
} from '@phusa/core';
import { enforceRateLimit } from '../auth/rateLimit';
import { updateUser } from '../auth/updateUser';
import { assertOwnAccount, writeBankLink } from '../bankLinks/bankAccounts';
import type { FunctionsContext } from '../context';
import type { Handler } from '../functions/types';
import { claimIdNumber, getIdDetails, getIdDetailsDrafts, getPhotoRef } from './documents';

const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);
const MAX_UPLOADS_PER_HOUR = 60;

export function storeProfile(
  { db, clock }: FunctionsContext,
  userId: string,
  { fullName, email, consentVersion }: Profile,
): Promise<User> {
  return updateUser(db, userId, async user => {
    assertNotSubmitted(user);
    return {
      fullName,
      email,
      consent: { version: consentVersion, acceptedAt: clock.now() },
      application: { ...user.application, hasProfile: true },
    };
  });
}

export const saveProfile: Handler<'saveProfile'> = async (context, caller, profile) => {
  await storeProfile(context, caller.id, profile);
};

/** Stores or replaces one photo. The applicant then has to confirm the ID details again. */
export const uploadKycPhoto: Handler<'uploadKycPhoto'> = async (context, caller, request) => {
  const { db } = context;
  const jpeg = Buffer.from(request.jpegBase64, 'base64');
  const isJpeg = jpeg.subarray(0, JPEG_SIGNATURE.length).equals(JPEG_SIGNATURE);
  if (!isJpeg || jpeg.length > MAX_PHOTO_BYTES) {
    throw new Refusal('InvalidPhoto');
  }
  await enforceRateLimit(context, ['kycPhoto', caller.id], MAX_UPLOADS_PER_HOUR);
  await updateUser(db, caller.id, async (user, batch) => {
    assertNotSubmitted(user);
    // The profile carries the consent, without which no photo may be stored.
    if (!user.application.hasProfile) {
      throw new Refusal('ApplicationIncomplete');
    }
    batch.set(getPhotoRef(db, user.id, request.kind), { jpeg });
    const uploadedPhotos = [...new Set([...user.application.uploadedPhotos, request.kind])];
    return { application: { ...user.application, uploadedPhotos, hasIdDetails: false } };
  });
};

export async function storeIdDetails(
  { db }: FunctionsContext,
  userId: string,
  details: IdDetails,
): Promise<void> {
  await updateUser(db, userId, async (user, batch) => {
    assertNotSubmitted(user);
    batch.set(getIdDetails(db).doc(userId), details);
    return { application: { ...user.application, hasIdDetails: true } };
  });
}

/** Links the first bank account and hands the application to operations. A repeat changes nothing. */
export const submitApplication: Handler<'submitApplication'> = async (
  context,
  caller,
  bankAccount,
) => {
  await updateUser(context.db, caller.id, async (user, batch) => {
    if (user.kycState === 'Pending') {
      return null;
    }
    assertNotSubmitted(user);
    if (getOnboardingStep(user) !== 'bank') {
      throw new Refusal('ApplicationIncomplete');
    }
    assertOwnAccount(user, bankAccount);
    await claimIdNumber(context, batch, user.id);
    batch.delete(getIdDetailsDrafts(context.db).doc(user.id));
    writeBankLink(context, batch, bankAccount, {
      userId: user.id,
      verified: false,
      isFromOnboarding: true,
    });
    const submittedAt = context.clock.now();
    return {
      kycState: 'Pending',
      application: { ...user.application, submittedAt, rejectionReason: null },
    };
  });
};

function assertNotSubmitted(user: User): void {
  if (getOnboardingStep(user) === 'submitted') {
    throw new Refusal('ApplicationSubmitted');
  }
}
