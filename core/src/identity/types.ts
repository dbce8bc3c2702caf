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
  createdAt: EpochMs;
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
  /** A link added after onboarding waits before its first withdrawal. */
  isFromOnboarding: boolean;
  createdAt: EpochMs;
};

export function createUser(fields: Pick<User, 'id' | 'phone' | 'locale' | 'createdAt'>): User {
  return {
    ...fields,
    email: '',
    fullName: '',
    kycState: 'None',
    sessionVersion: 0,
    biometricEnabled: false,
    confirmOnTrade: false,
    notifications: { orders: true, priceAlerts: true, expiry: true },
    inboxReadAt: 0,
  };
}
