import { randomInt } from 'node:crypto';
import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { invokeCallable } from '@phusa/backend/functions/invokeCallable';
import type { CallFunction } from '@phusa/core';
import { createSampleUser, type SampleProfile } from '../../dev/accounts/createSampleUser';
import { createFunctionsClient, createIdToken } from '../../dev/stack/functionsClient';
import { getTestDataDirectory } from '../indexes/indexUsage';
import { getContext, getPorts, runCommand } from './stack';

/**
 * Returns a number that no test on this stack has had. Among 1,000 random numbers of this range two
 * are equal once in 60 runs, so each is reserved with a file that all test processes see.
 */
export function createPhoneNumber() {
  const phone = `+849${randomInt(60_000_000, 90_000_000)}`;
  const reservationDirectory = join(getTestDataDirectory(getPorts()), 'phones');
  mkdirSync(reservationDirectory, { recursive: true });
  try {
    writeFileSync(join(reservationDirectory, phone), '', { flag: 'wx' });
    return phone;
  } catch (error) {
    if (error.code === 'EEXIST') {
      return createPhoneNumber();
    }
    throw error;
  }
}

/** Stores a new user, Active by default. Its `call` reaches the functions over HTTP as that user. */
export async function createTestUser(profile: SampleProfile = {}) {
  const user = await createSampleUser(getContext(), {
    phone: createPhoneNumber(),
    locale: 'en',
    ...profile,
  });
  const idToken = await createIdToken(getContext(), getPorts(), user);
  return { ...user, idToken, call: createFunctionsClient(getPorts(), idToken) };
}

export const callSignedOut: CallFunction = (name, request) =>
  createFunctionsClient(getPorts(), null)(name, request);

/** Runs callables in this process, for a `context` with its own clock or project. `user` is null when signed out. */
export function createInProcessClient(context, user, ipAddress = '127.0.0.1'): CallFunction {
  const identity = user && { userId: user.id, sessionVersion: user.sessionVersion };
  return (name, data) => invokeCallable(context, name, { identity, ipAddress, data });
}

/** Returns the six-digit code of the newest SMS sent to `phone`. */
export async function readLatestOtp(phone) {
  const [message] = await runCommand('listSms', { to: phone });
  return message?.text.match(/\b\d{6}\b/)?.[0];
}
