import * as Sentry from '@sentry/react-native';
import { createSentryReporter } from '../src/device/crashReporter';

const PERSONAL_DATA = {
  phone: '+84912345678',
  name: 'Tài Khoản Mẫu',
  email: 'sample@example.com',
  token: 'eyJhbGciOiJSUzI1NiJ9.c2FtcGxl.c2lnbmF0dXJl',
  amount: '123.456.789',
};
const personalText = Object.values(PERSONAL_DATA).join(' ');

let reporter;

// Without its native module the real SDK sends its envelopes through `fetch`.
beforeAll(() => {
  global.fetch = jest.fn(async () => new Response());
  // Sentry passes uncaught errors on to this handler, which by default rethrows.
  global.ErrorUtils.setGlobalHandler(() => {});
  reporter = createSentryReporter('http://key@127.0.0.1/1');
});
beforeEach(() => global.fetch.mockClear());
afterAll(() => Sentry.close());

async function readSentEnvelopes() {
  await Sentry.flush();
  return global.fetch.mock.calls
    .map(([, request]) => request.body)
    .filter(body => body.includes('"type":"event"'))
    .join('\n');
}

function findPersonalData(text) {
  return Object.values(PERSONAL_DATA).filter(value => text.includes(value));
}

test('an error is reported with its type and stack but no personal data', async () => {
  Sentry.setUser({ email: PERSONAL_DATA.email });
  Sentry.setExtra('request', PERSONAL_DATA);
  Sentry.addBreadcrumb({ message: personalText });

  reporter.reportError(new RangeError(personalText, { cause: new Error(personalText) }));

  const envelopes = await readSentEnvelopes();
  expect(envelopes).toContain('"type":"RangeError"');
  expect(envelopes).toContain('"lineno"');
  expect(findPersonalData(envelopes)).toEqual([]);
});

test.each([[personalText], [PERSONAL_DATA]])(
  'a thrown value that is no Error leaks nothing',
  async thrown => {
    reporter.reportError(thrown);

    const envelopes = await readSentEnvelopes();
    expect(envelopes).toContain('"exception"');
    expect(findPersonalData(envelopes)).toEqual([]);
  },
);

test('a failed call is reported with the function name and error code only', async () => {
  const error = Object.assign(new Error(personalText), {
    code: 'functions/internal',
    details: PERSONAL_DATA,
  });

  reporter.reportFailedCall('placeOrder', error);

  const envelopes = await readSentEnvelopes();
  expect(envelopes).toContain('"tags":{"callable":"placeOrder","errorCode":"functions/internal"}');
  expect(findPersonalData(envelopes)).toEqual([]);
});

test('an uncaught error is reported without personal data', async () => {
  await global.ErrorUtils.getGlobalHandler()(new TypeError(personalText), false);

  const envelopes = await readSentEnvelopes();
  expect(envelopes).toContain('"type":"TypeError"');
  expect(findPersonalData(envelopes)).toEqual([]);
});
