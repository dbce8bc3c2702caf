import { getOtpChallenges, MAX_OTP_SENDS_PER_NUMBER } from '@phusa/backend/auth/otp';
import { MAX_OTP_SENDS_PER_ADDRESS } from '@phusa/backend/auth/signIn';
import { HOUR_MS, MINUTE_MS } from '@phusa/core';
import { beforeEach, expect, test, vi } from 'vitest';
import { createMovableClock } from '../../dev/stack/movableClock';
import { buildProfile } from '../support/applicants';
import { getWrongCode } from '../support/otp';
import { createIsolatedContext, getContext } from '../support/stack';
import { createInProcessClient, createPhoneNumber, createTestUser } from '../support/users';

const START_TIME = Date.parse('2027-01-04T10:00:00Z');

let clock, sendSms, context, call, phone;

beforeEach(() => {
  clock = createMovableClock(START_TIME);
  sendSms = vi.fn();
  phone = createPhoneNumber();
  context = { ...getContext(), clock, sms: { sendSms }, logger: { error: vi.fn() } };
  call = createInProcessClient(context, null, `address of ${phone}`);
});

async function requestCode(phoneText = phone) {
  await call('requestOtp', { phone: phoneText });
  return sendSms.mock.lastCall[1].match(/\d{6}/)[0];
}

function getRefusal(code, phoneText = phone) {
  return call('verifyOtp', { phone: phoneText, code }).catch(error => error);
}

async function guessWrongly(code, guessCount) {
  const refusals = [];
  for (let index = 0; index < guessCount; index += 1) {
    refusals.push(await getRefusal(getWrongCode(code)));
  }
  return refusals;
}

test('the first sign-in succeeds when the Admin SDK resends an applied createUser request', async () => {
  const { auth } = context;
  context.auth = Object.create(auth);
  context.auth.createUser = async properties => {
    await auth.createUser(properties);
    return auth.createUser(properties);
  };

  const reply = await call('verifyOtp', { phone, code: await requestCode() });

  expect(reply.user.id).toBe((await auth.getUserByPhoneNumber(phone)).uid);
});

test('the first sign-in registers an unverified user in the language of the device', async () => {
  const reply = await call('verifyOtp', { phone, code: await requestCode(), locale: 'en' });

  expect(reply).toMatchObject({ isNewUser: true, user: { phone, locale: 'en', kycState: 'None' } });
});

test('a code requested under one spelling signs the same user in under another', async () => {
  const user = await createTestUser({ phone });
  const code = await requestCode(`0${phone.slice(3)}`);

  const reply = await call('verifyOtp', { phone: `0084 ${phone.slice(3)}`, code });

  expect(reply).toMatchObject({ isNewUser: false, user: { id: user.id } });
});

test('registering again does not change the name of a verified client', async () => {
  const { fullName } = await createTestUser({ phone });
  const profile = buildProfile('Người Khác');

  const reply = await call('verifyOtp', { phone, code: await requestCode(), profile });

  expect(reply.user.fullName).toBe(fullName);
});

test('a code works once', async () => {
  const code = await requestCode();
  await call('verifyOtp', { phone, code });

  expect(await getRefusal(code)).toMatchObject({ code: 'CodeExpired' });
});

test('a code expires after 5 minutes', async () => {
  const code = await requestCode();
  clock.advance(5 * MINUTE_MS);

  expect(await getRefusal(code)).toMatchObject({ code: 'CodeExpired' });
});

test('wrong codes count down, and the fifth locks for 15 minutes', async () => {
  expect(await guessWrongly(await requestCode(), 5)).toMatchObject([
    ...[4, 3, 2, 1].map(attemptsLeft => ({ code: 'WrongCode', details: { attemptsLeft } })),
    { code: 'OtpLocked', details: { retryAt: START_TIME + 15 * MINUTE_MS } },
  ]);
});

test('a locked number gets neither a sign-in nor a new code', async () => {
  const code = await requestCode();
  await guessWrongly(code, 5);

  expect(await getRefusal(code)).toMatchObject({ code: 'OtpLocked' });
  clock.advance(15 * MINUTE_MS - 1);
  await expect(requestCode()).rejects.toMatchObject({ code: 'OtpLocked' });
});

test('the lock ends after 15 minutes', async () => {
  await guessWrongly(await requestCode(), 5);
  clock.advance(15 * MINUTE_MS);

  const reply = await call('verifyOtp', { phone, code: await requestCode() });

  expect(reply.user.phone).toBe(phone);
});

test('resending under another spelling earns no attempts', async () => {
  await guessWrongly(await requestCode(), 4);
  const nationalPhone = `0${phone.slice(3)}`;

  const refusal = await getRefusal(getWrongCode(await requestCode(nationalPhone)), nationalPhone);

  expect(refusal).toMatchObject({ code: 'OtpLocked' });
});

test('replies are the same with and without an account', async () => {
  const client = await createTestUser();
  const collectReplies = async phoneText => [
    await getRefusal('000000', phoneText),
    await call('requestOtp', { phone: phoneText }),
    await getRefusal(getWrongCode(await requestCode(phoneText)), phoneText),
  ];

  expect(await collectReplies(client.phone)).toEqual(await collectReplies(phone));
});

test('sending to one number is limited until the next hour', async () => {
  for (let index = 0; index < MAX_OTP_SENDS_PER_NUMBER; index += 1) {
    await requestCode();
  }

  await expect(requestCode()).rejects.toMatchObject({
    code: 'RateLimited',
    details: { retryAt: START_TIME + HOUR_MS },
  });
  clock.advance(HOUR_MS);
  await expect(requestCode()).resolves.toMatch(/^\d{6}$/);
});

test('sending from one address is limited across numbers', async () => {
  const { db } = Object.assign(context, { db: createIsolatedContext().db });
  await requestCode();
  for (const counter of await db.collection('rateLimits').listDocuments()) {
    await counter.update({ count: MAX_OTP_SENDS_PER_ADDRESS });
  }

  await expect(requestCode(createPhoneNumber())).rejects.toMatchObject({ code: 'RateLimited' });
});

test('the stored challenge holds only keyed hashes of the number and the code', async () => {
  context.db = createIsolatedContext().db;
  await requestCode();

  const [challenge] = (await getOtpChallenges(context.db).get()).docs;

  const anyHash = expect.stringMatching(/^[\da-f]{64}$/);
  expect({ id: challenge.id, ...challenge.data() }).toEqual({
    id: anyHash,
    codeHash: anyHash,
    codeSentAt: START_TIME,
    failureCount: 0,
    lastFailureAt: 0,
    expiresAt: expect.anything(),
  });
});

test('a failure of the SMS gateway is a refusal', async () => {
  sendSms.mockRejectedValue(new Error('SMS gateway responded with HTTP 502'));

  await expect(requestCode()).rejects.toMatchObject({ code: 'SmsUnavailable' });
});

test('a landline gets no code', async () => {
  await expect(requestCode('024 3825 1234')).rejects.toMatchObject({ code: 'InvalidPhone' });
});
