import { randomInt } from 'node:crypto';
import {
  type EpochMs,
  HOUR_MS,
  OTP_LENGTH,
  OTP_LIFETIME_MS,
  OTP_LOCK_MS,
  OTP_MAX_ATTEMPTS,
  Refusal,
} from '@phusa/core';
import { Timestamp } from 'firebase-admin/firestore';
import { isSameHash } from '../common/hashes';
import type { FunctionsContext } from '../context';
import { defineCollection } from '../store/defineCollection';
import { retryOnConflict } from '../store/retryOnConflict';
import { createKeyedHash } from './keyedHash';
import { enforceRateLimit } from './rateLimit';

export type OtpSubject = {
  /** In E.164 format. */
  phone: string;
  /** Each purpose has its own code and lockout, so a stranger's sign-in guesses block no withdrawal. */
  purpose: 'signIn' | 'bankLink' | 'withdrawal';
  /** What the code authorizes, such as an amount and a bank link. With another payload it is wrong. */
  payload: string;
};

type ChallengeState = {
  /** Null once the code is used. */
  codeHash: string | null;
  codeSentAt: EpochMs;
  /** Survives a resend, so resending earns no attempts. */
  failureCount: number;
  lastFailureAt: EpochMs;
};

export const MAX_OTP_SENDS_PER_NUMBER = 10;

const EMPTY_CHALLENGE: ChallengeState = {
  codeHash: null,
  codeSentAt: 0,
  failureCount: 0,
  lastFailureAt: 0,
};

export const getOtpChallenges = defineCollection<ChallengeState & { expiresAt: Timestamp }>(
  'otpChallenges',
);

/** Sends a new code, which replaces the previous one of the same phone and purpose. */
export async function sendOtp(
  context: FunctionsContext,
  subject: OtpSubject,
  composeText: (code: string) => string,
): Promise<void> {
  const { phone, purpose } = subject;
  await enforceRateLimit(context, ['otpNumber', purpose, phone], MAX_OTP_SENDS_PER_NUMBER);
  const code = String(randomInt(10 ** OTP_LENGTH)).padStart(OTP_LENGTH, '0');
  await updateChallenge(context, subject, (challenge, now) => ({
    ...challenge,
    codeHash: hashCode(context, subject, code),
    codeSentAt: now,
  }));
  try {
    await context.sms.sendSms(phone, composeText(code));
  } catch (error) {
    context.logger.error({ err: error, purpose }, 'OTP SMS was not accepted');
    throw new Refusal('SmsUnavailable');
  }
}

/** Resolves once for the right `code`. Otherwise refuses with `WrongCode`, `CodeExpired` or `OtpLocked`. */
export async function consumeOtp(
  context: FunctionsContext,
  subject: OtpSubject,
  code: string,
): Promise<void> {
  const outcome = await updateChallenge(context, subject, (challenge, now) => {
    if (challenge.codeHash === null || now >= challenge.codeSentAt + OTP_LIFETIME_MS) {
      throw new Refusal('CodeExpired');
    }
    if (isSameHash(challenge.codeHash, hashCode(context, subject, code))) {
      return EMPTY_CHALLENGE;
    }
    return { ...challenge, failureCount: challenge.failureCount + 1, lastFailureAt: now };
  });
  assertNotLocked(outcome);
  if (outcome.failureCount > 0) {
    throw new Refusal('WrongCode', { attemptsLeft: OTP_MAX_ATTEMPTS - outcome.failureCount });
  }
}

/** Commits under a precondition, so that concurrent guesses are counted one by one before any is answered. */
function updateChallenge(
  { db, clock, config }: FunctionsContext,
  { phone, purpose }: OtpSubject,
  decide: (challenge: ChallengeState, now: EpochMs) => ChallengeState,
): Promise<ChallengeState> {
  const challengeId = createKeyedHash(config, ['otpChallenge', purpose, phone]);
  const challengeRef = getOtpChallenges(db).doc(challengeId);
  return retryOnConflict(async () => {
    const snapshot = await challengeRef.get();
    const now = clock.now();
    const stored = snapshot.data() ?? EMPTY_CHALLENGE;
    const haveFailuresExpired = now >= stored.lastFailureAt + OTP_LOCK_MS;
    const current = haveFailuresExpired ? { ...stored, failureCount: 0 } : stored;
    assertNotLocked(current);
    const next = { ...decide(current, now), expiresAt: Timestamp.fromMillis(now + HOUR_MS) };
    await (snapshot.exists
      ? challengeRef.update(next, { lastUpdateTime: snapshot.updateTime })
      : challengeRef.create(next));
    return next;
  });
}

function assertNotLocked({ failureCount, lastFailureAt }: ChallengeState): void {
  if (failureCount >= OTP_MAX_ATTEMPTS) {
    throw new Refusal('OtpLocked', { retryAt: lastFailureAt + OTP_LOCK_MS });
  }
}

function hashCode({ config }: FunctionsContext, subject: OtpSubject, code: string): string {
  const { phone, purpose, payload } = subject;
  return createKeyedHash(config, ['otpCode', purpose, phone, payload, code]);
}
