import { expect, test } from 'vitest';
import { listMissingSettings } from '../src/config';

test.each([
  [{}, ['VITE_FIREBASE_API_KEY', 'VITE_FIREBASE_PROJECT_ID']],
  [{ VITE_FIREBASE_API_KEY: 'key', VITE_FIREBASE_PROJECT_ID: '' }, ['VITE_FIREBASE_PROJECT_ID']],
  [{ VITE_FIREBASE_API_KEY: 'key', VITE_FIREBASE_PROJECT_ID: 'project' }, []],
])('names the settings that %j lacks', (environment, expected) => {
  expect(listMissingSettings(environment)).toEqual(expected);
});
