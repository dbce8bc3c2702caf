import { z } from 'zod';
import { documentIdSchema } from '../api/schemas';
import type { CallableSpecs } from '../api/types';
import { LOCALES } from '../text';
import { type BankAccount, bankAccountSchema } from './bankAccount';
import type { ClosureBlocker } from './closure';
import type { IdDetails } from './idDetails';
import { MAX_PHOTO_BYTES } from './onboarding';
import { otpCodeSchema } from './otp';
import { profileSchema } from './profile';
import { KYC_PHOTO_KINDS, type KycPhotoKind, type User } from './types';

/** The messages of the identity schemas, which forms show beside the field. */
type FieldProblem =
  | 'InvalidPhone'
  | 'InvalidFullName'
  | 'InvalidEmail'
  | 'ConsentRequired'
  | 'BankRequired'
  | 'InvalidAccountNumber'
  | 'HolderNameMismatch';

export type IdentityRefusalCode =
  | FieldProblem
  | 'WrongCode'
  | 'CodeExpired'
  | 'OtpLocked'
  | 'SmsUnavailable'
  | 'InvalidPhoto'
  | 'ApplicationIncomplete'
  | 'ApplicationSubmitted'
  | 'IdNumberInUse'
  | 'BankAlreadyLinked'
  | 'TooManyBankLinks'
  | 'HasPendingWithdrawal'
  | ClosureBlocker;

export type SessionStatus = 'valid' | 'revoked' | 'accountClosed';

/** Each photo as a `data:image/jpeg` URI. */
export type KycPhotos = Record<KycPhotoKind, string>;

export type KycDocuments = IdDetails & { photos: KycPhotos };

const MAX_PHOTO_BASE64_LENGTH = 4 * Math.ceil(MAX_PHOTO_BYTES / 3);

const otpRequestSchema = z.object({
  /** In any spelling that `normalizePhone` accepts. */
  phone: z.string().max(40),
  /** The language of the SMS and of a new user. Vietnamese when omitted. */
  locale: z.enum(LOCALES).nullish(),
});

/** `submittedAt` identifies the submission that was reviewed, so a later one is never decided unseen. */
const kycDecisionSchema = z.object({ userId: documentIdSchema, submittedAt: z.number() });

const bankLinkReferenceSchema = z.object({ id: documentIdSchema });

const rejectionReasonSchema = z.string().trim().min(1).max(300);

export const identityCallables = {
  requestOtp: { access: 'public', request: otpRequestSchema, response: z.void() },
  verifyOtp: {
    access: 'public',
    request: otpRequestSchema.extend({ code: otpCodeSchema, profile: profileSchema.nullish() }),
    response: z.custom<{ customToken: string; user: User; isNewUser: boolean }>(),
  },
  checkSession: {
    access: 'public',
    request: z.object({ userId: documentIdSchema, sessionVersion: z.number() }),
    response: z.custom<{ status: SessionStatus }>(),
  },
  signOutAllDevices: { access: 'client', request: z.object({}), response: z.void() },
  closeAccount: { access: 'client', request: z.object({}), response: z.void() },

  saveProfile: { access: 'client', request: profileSchema, response: z.void() },
  uploadKycPhoto: {
    access: 'client',
    request: z.object({
      kind: z.enum(KYC_PHOTO_KINDS),
      jpegBase64: z.string().max(MAX_PHOTO_BASE64_LENGTH),
    }),
    response: z.void(),
  },
  createKycPageUrl: {
    access: 'client',
    request: z.object({}),
    response: z.custom<{ url: string }>(),
  },
  submitApplication: { access: 'client', request: bankAccountSchema, response: z.void() },

  requestBankLinkOtp: { access: 'client', request: bankAccountSchema, response: z.void() },
  addBankLink: {
    access: 'client',
    request: bankAccountSchema.extend({ code: otpCodeSchema }),
    response: z.void(),
  },
  removeBankLink: { access: 'client', request: bankLinkReferenceSchema, response: z.void() },

  getKycDocuments: {
    access: 'operations',
    request: z.object({ userId: documentIdSchema }),
    response: z.custom<KycDocuments>(),
  },
  approveKyc: { access: 'operations', request: kycDecisionSchema, response: z.void() },
  rejectKyc: {
    access: 'operations',
    request: kycDecisionSchema.extend({ reason: rejectionReasonSchema }),
    response: z.void(),
  },
  getBankLinkAccount: {
    access: 'operations',
    request: bankLinkReferenceSchema,
    response: z.custom<BankAccount>(),
  },
  verifyBankLink: { access: 'operations', request: bankLinkReferenceSchema, response: z.void() },
  rejectBankLink: {
    access: 'operations',
    request: bankLinkReferenceSchema.extend({ reason: rejectionReasonSchema }),
    response: z.void(),
  },
} satisfies CallableSpecs;
