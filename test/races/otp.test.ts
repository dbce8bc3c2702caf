import { expect, test } from 'vitest';
import { getWrongCode } from '../support/otp';
import { callSignedOut, createPhoneNumber, readLatestOtp } from '../support/users';

async function verifyConcurrently(getCodes) {
  const phone = createPhoneNumber();
  await callSignedOut('requestOtp', { phone });
  const outcomes = getCodes(await readLatestOtp(phone)).map(code =>
    callSignedOut('verifyOtp', { phone, code }).then(
      () => 'SignedIn',
      error => error.code,
    ),
  );
  return (await Promise.all(outcomes)).sort();
}

test('of 12 parallel guesses only 5 are compared', async () => {
  const outcomes = await verifyConcurrently(code =>
    Array.from({ length: 12 }, (_, index) => getWrongCode(code, index + 1)),
  );

  expect(outcomes).toEqual([...Array(8).fill('OtpLocked'), ...Array(4).fill('WrongCode')]);
});

test('a code sent 6 times in parallel signs in once', async () => {
  const outcomes = await verifyConcurrently(code => Array(6).fill(code));

  expect(outcomes).toEqual([...Array(5).fill('CodeExpired'), 'SignedIn']);
});
