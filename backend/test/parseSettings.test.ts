import { expect, test } from 'vitest';
import { parseSettings } from '../src/entries/parseSettings';
import { smsSettingsSchema } from '../src/entries/smsSettings';

test('names every missing or empty setting', () => {
  expect(() => parseSettings(smsSettingsSchema, { SMS_GATEWAY_TOKEN: '' })).toThrow(
    'Cannot start: SMS_GATEWAY_URL is missing, SMS_GATEWAY_TOKEN is missing',
  );
});

test.each([
  { url: 'http://sms.example/send', problem: 'Expected an https URL' },
  { url: 'not a url', problem: 'Invalid URL' },
])('names an invalid setting without its value: $url', ({ url, problem }) => {
  const values = { SMS_GATEWAY_URL: url, SMS_GATEWAY_TOKEN: 'token' };

  expect(() => parseSettings(smsSettingsSchema, values)).toThrow(
    new Error(`Cannot start: SMS_GATEWAY_URL is invalid (${problem})`),
  );
});
