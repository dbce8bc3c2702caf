import { parseSettings } from '../src/config/settings';

const COMPLETE_FILE = {
  firebaseApiKey: 'key',
  firebaseProjectId: 'project',
  functionsRegion: 'region',
  sentryDsn: 'dsn',
};

test('a complete file gives the Firebase and Sentry settings', () => {
  expect(parseSettings(COMPLETE_FILE)).toEqual({
    firebase: { apiKey: 'key', projectId: 'project', functionsRegion: 'region' },
    sentryDsn: 'dsn',
  });
});

test('every missing setting is named', () => {
  expect(() =>
    parseSettings({ ...COMPLETE_FILE, firebaseApiKey: ' ', sentryDsn: undefined }),
  ).toThrow('mobile/settings.json has no value for firebaseApiKey, sentryDsn');
});
