import type { Locale } from '../text';
import type { EpochMs } from '../units';

export type KycState = 'None' | 'Pending' | 'Active' | 'Rejected';

/** Margin calls and forced closes have no entry here: they cannot be muted. */
export type NotificationPreferences = { orders: boolean; priceAlerts: boolean; expiry: boolean };

/** The only fields of a user that the security rules let the user write. */
export type UserPreferences = {
  locale: Locale;
  biometricEnabled: boolean;
  confirmOnTrade: boolean;
  notifications: NotificationPreferences;
  /** Inbox items created after this instant are unread. */
  inboxReadAt: EpochMs;
};

export const KYC_PHOTO_KINDS = ['idFront', 'idBack', 'selfie'] as const;

export type KycPhotoKind = (typeof KYC_PHOTO_KINDS)[number];

/** The progress of onboarding. The photos, ID number and bank number are in server-only documents. */
export type Application = {
  hasProfile: boolean;
  uploadedPhotos: KycPhotoKind[];
  hasIdDetails: boolean;
  submittedAt: EpochMs | null;
  /** Written by operations and shown to the client as typed. */
  rejectionReason: string | null;
};

/** Covers both the use of personal data and the risk disclosure. */
export type Consent = { version: number; acceptedAt: EpochMs };

/** `users/{id}`. */
export type User = UserPreferences & {
  id: string;
  /** E.164, such as `+84912345678`. */
  phone: string;
  email: string;
  fullName: string;
  kycState: KycState;
  /** Callables refuse a token whose `sessionVersion` claim differs. */
  sessionVersion: number;
  application: Application;
  consent: Consent | null;
  createdAt: EpochMs;
  closedAt: EpochMs | null;
};

/** `bankLinks/{id}`. */
export type BankLink = {
  id: string;
  userId: string;
  /** The bank's six-digit BIN. */
  bankCode: string;
  accountNumberMasked: string;
  holderName: string;
  verified: boolean;
  /** Null unless operations has rejected the link. */
  rejectionReason: string | null;
  /** A link added after onboarding waits before its first withdrawal. */
  isFromOnboarding: boolean;
  createdAt: EpochMs;
};

export const EMPTY_APPLICATION: Application = {
  hasProfile: false,
  uploadedPhotos: [],
  hasIdDetails: false,
  submittedAt: null,
  rejectionReason: null,
};

export function createUser(fields: Pick<User, 'id' | 'phone' | 'locale' | 'createdAt'>): User {
  return {
    ...fields,
    email: '',
    fullName: '',
    kycState: 'None',
    sessionVersion: 0,
    application: EMPTY_APPLICATION,
    consent: null,
    closedAt: null,
    biometricEnabled: false,
    confirmOnTrade: false,
    notifications: { orders: true, priceAlerts: true, expiry: true },
    inboxReadAt: 0,
  };
}
