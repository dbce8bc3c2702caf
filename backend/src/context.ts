import type { EpochMs } from '@phusa/core';
import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';
import type { Logger } from 'pino';

export type Clock = { now: () => EpochMs };

export type SmsSender = {
  /** `phone` is in E.164 format. Rejects when the message was not accepted for delivery. */
  sendSms: (phone: string, text: string) => Promise<void>;
};

/** What an entry point hands to the gateway. */
export type BackendContext = {
  db: Firestore;
  clock: Clock;
  sms: SmsSender;
  /** Log ids and codes only: never a phone number, name, token or amount. */
  logger: Logger;
};

export type FunctionsConfig = {
  /** HMAC key for OTP codes, ID numbers and eKYC page tokens. */
  hashKey: string;
  /** HMAC key shared with the bank feed. */
  bankFeedSecret: string;
  /** The base URL of the HTTP functions, without a trailing slash. */
  functionsUrl: string;
};

/** What an entry point hands to the functions. */
export type FunctionsContext = BackendContext & { auth: Auth; config: FunctionsConfig };

export const systemClock: Clock = { now: () => Date.now() };
