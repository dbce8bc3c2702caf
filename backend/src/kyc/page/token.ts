import { type EpochMs, getOnboardingStep, MINUTE_MS, Refusal, type User } from '@phusa/core';
import { createKeyedHash } from '../../auth/keyedHash';
import { isSameHash } from '../../common/hashes';
import type { FunctionsContext } from '../../context';
import type { Handler } from '../../functions/types';
import { getUsers } from '../../store/collections';

export const PAGE_TOKEN_LIFETIME_MS = 10 * MINUTE_MS;

const TOKEN_PATTERN = /^([A-Za-z\d]{1,128})\.(\d{1,15})\.([\da-f]{64})$/;

/** The token travels in the URL's fragment, which reaches no request log. */
export const createKycPageUrl: Handler<'createKycPageUrl'> = async (context, user) => {
  if (getOnboardingStep(user) !== 'idDetails') {
    throw new Refusal('ApplicationIncomplete');
  }
  const expiresAt = context.clock.now() + PAGE_TOKEN_LIFETIME_MS;
  const token = [user.id, expiresAt, signToken(context, user, expiresAt)].join('.');
  return { url: `${context.config.functionsUrl}/kycPage?locale=${user.locale}#${token}` };
};

/** Returns null for a forged or expired token, after a sign-out of all devices, and once the page is submitted. */
export async function findTokenOwner(
  context: FunctionsContext,
  token: string,
): Promise<User | null> {
  const [, userId, expiresAt, signature] = TOKEN_PATTERN.exec(token) ?? [];
  if (!userId || context.clock.now() >= Number(expiresAt)) {
    return null;
  }
  const user = (await getUsers(context.db).doc(userId).get()).data();
  const isValid =
    user &&
    isSameHash(signature, signToken(context, user, Number(expiresAt))) &&
    getOnboardingStep(user) === 'idDetails';
  return isValid ? user : null;
}

function signToken({ config }: FunctionsContext, user: User, expiresAt: EpochMs): string {
  return createKeyedHash(config, ['kycPage', user.id, user.sessionVersion, expiresAt]);
}
