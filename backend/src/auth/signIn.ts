import {
  createAccount,
  createUser,
  type Locale,
  MINUTE_MS,
  OTP_LIFETIME_MS,
  requirePhone,
  type User,
} from '@phusa/core';
import type { FunctionsContext } from '../context';
import type { Handler } from '../functions/types';
import { storeProfile } from '../kyc/application';
import { getAccounts, getUsers } from '../store/collections';
import { eraseClosedUser } from './closeAccount';
import { createAuthUser } from './createAuthUser';
import { consumeOtp, type OtpSubject, sendOtp } from './otp';
import { enforceRateLimit } from './rateLimit';

/** High, because a mobile carrier puts many subscribers behind one address. */
export const MAX_OTP_SENDS_PER_ADDRESS = 600;

const DEFAULT_LOCALE: Locale = 'vi';
const LIFETIME_MINUTES = OTP_LIFETIME_MS / MINUTE_MS;

/** Without accents a message fits one GSM-7 segment. */
const SMS_TEXTS: Record<Locale, (code: string) => string> = {
  vi: code =>
    `Phusa: ${code} la ma dang nhap cua ban, hieu luc ${LIFETIME_MINUTES} phut. Khong cung cap ma nay cho bat ky ai.`,
  en: code =>
    `Phusa: ${code} is your sign-in code, valid for ${LIFETIME_MINUTES} minutes. Never share it with anyone.`,
};

/** Reads no user, so neither its reply nor its timing reveals who has an account. */
export const requestOtp: Handler<'requestOtp'> = async (context, { ipAddress }, request) => {
  const subject = getSignInSubject(request.phone);
  await enforceRateLimit(context, ['otpAddress', ipAddress], MAX_OTP_SENDS_PER_ADDRESS);
  await sendOtp(context, subject, SMS_TEXTS[request.locale ?? DEFAULT_LOCALE]);
};

/** Signs in the owner of the phone, and registers them if they are new. */
export const verifyOtp: Handler<'verifyOtp'> = async (context, _caller, request) => {
  const subject = getSignInSubject(request.phone);
  await consumeOtp(context, subject, request.code);

  const { phone } = subject;
  const { id, storedUser } = await resolvePhoneOwner(context, phone);
  let user =
    storedUser ??
    (await registerUser(context, { id, phone, locale: request.locale ?? DEFAULT_LOCALE }));
  if (request.profile && user.kycState === 'None') {
    user = await storeProfile(context, id, request.profile);
  }
  const claims = { sessionVersion: user.sessionVersion };
  const customToken = await context.auth.createCustomToken(id, claims);
  return { customToken, user, isNewUser: !storedUser };
};

function getSignInSubject(phoneText: string): OtpSubject {
  return { phone: requirePhone(phoneText), purpose: 'signIn', payload: '' };
}

/** Returns the id of the Auth record of `phone`, created if need be, and the user stored under it. */
async function resolvePhoneOwner(
  context: FunctionsContext,
  phone: string,
): Promise<{ id: string; storedUser: User | undefined }> {
  const { auth, db } = context;
  const { users: authUsers } = await auth.getUsers([{ phoneNumber: phone }]);
  const id = authUsers[0]?.uid ?? (await createAuthUser(context, phone));
  const storedUser = (await getUsers(db).doc(id).get()).data();
  if (storedUser?.closedAt) {
    await eraseClosedUser(context, id);
    return resolvePhoneOwner(context, phone);
  }
  return { id, storedUser };
}

async function registerUser(
  { db, clock }: FunctionsContext,
  fields: Pick<User, 'id' | 'phone' | 'locale'>,
): Promise<User> {
  const user = createUser({ ...fields, createdAt: clock.now() });
  await db
    .batch()
    .create(getUsers(db).doc(user.id), user)
    .create(getAccounts(db).doc(user.id), createAccount(user.id))
    .commit();
  return user;
}
