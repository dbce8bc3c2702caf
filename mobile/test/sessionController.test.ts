import { createUser } from '@phusa/core';
import { waitFor } from '@testing-library/react-native';
import { readDraft, saveDraft } from '../src/session/formDrafts';
import { createSessionController } from '../src/session/sessionController';
import { loadSnapshot, saveSnapshot } from '../src/store/savedSnapshots';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);

const USER = createUser({ id: 'user', phone: '+84912345678', locale: 'vi', createdAt: 0 });
const PIN = '258013';
const WRONG_PIN = '000000';
const PROMPT = { title: 'Unlock', cancel: 'Use PIN' };

let storedItems, device, connection, connect;

beforeEach(async () => {
  storedItems = new Map();
  device = {
    crashReporter: { reportError: jest.fn() },
    fileSharing: { deleteSharedFiles: jest.fn() },
    secureStorage: {
      getItem: jest.fn(async key => storedItems.get(key) ?? null),
      setItem: async (key, value) => storedItems.set(key, value),
      removeItem: async key => storedItems.delete(key),
      hasBiometrics: async () => true,
      createBiometricItem: async () => 'success',
      readBiometricItem: jest.fn(),
    },
  };
  connection = {
    signIn: jest.fn(),
    getTokens: () => 'saved tokens',
    watchSession: jest.fn(() => jest.fn()),
    getSessionStatus: jest.fn(),
    savePreferences: async () => {},
    close: jest.fn(),
  };
  connect = jest.fn(() => connection);

  const controller = await signIn();
  await controller.completePinSetup(PIN);
  await controller.enableBiometrics(PROMPT);
  jest.clearAllMocks();
});

async function startApp() {
  const controller = createSessionController(device, connect);
  await controller.load();
  return controller;
}

async function signIn() {
  const controller = await startApp();
  await controller.signIn({ customToken: 'token', user: USER, opensOnboarding: false });
  return controller;
}

/** Unlocks, then reports what the connection reports when the SDK drops its user. */
async function loseAccess() {
  const controller = await startApp();
  await controller.unlock();
  await connection.watchSession.mock.lastCall[1].onAccessLost();
  return controller;
}

test('a locked start neither reads the tokens nor connects', async () => {
  const controller = await startApp();

  expect(controller.getValue().phase).toBe('locked');
  expect(device.secureStorage.getItem).not.toHaveBeenCalledWith('tokens');
  expect(connect).not.toHaveBeenCalled();
});

test('an unlock opens with the last known user before any network answer', async () => {
  const controller = await startApp();

  await controller.unlock();

  expect(connect).toHaveBeenCalledWith('saved tokens');
  expect(controller.getValue()).toMatchObject({ phase: 'open', user: { id: USER.id } });
});

test('signing out deletes the drafts of the session', async () => {
  await saveDraft(device.secureStorage, 'addedBank', { accountNumber: '1900' });

  await (await startApp()).signOut();

  expect(await readDraft(device.secureStorage, 'addedBank')).toEqual({});
});

test('a new session deletes the registration draft', async () => {
  await (await startApp()).signOut();
  await saveDraft(device.secureStorage, 'register', { fullName: 'An' });

  await (await signIn()).completePinSetup(PIN);

  expect(await readDraft(device.secureStorage, 'register')).toEqual({});
});

test('a submitted application deletes the draft of its bank account', async () => {
  await saveDraft(device.secureStorage, 'onboardingBank', { accountNumber: '1900' });
  await (await startApp()).unlock();

  connection.watchSession.mock.lastCall[1].onUser({ ...USER, kycState: 'Pending' });

  await waitFor(async () =>
    expect(await readDraft(device.secureStorage, 'onboardingBank')).toEqual({}),
  );
});

test('a cancelled biometric prompt changes nothing in secure storage', async () => {
  const itemsBefore = new Map(storedItems);
  device.secureStorage.readBiometricItem.mockResolvedValue('failed');

  expect(await (await startApp()).checkBiometrics(PROMPT)).toBe(false);
  expect(storedItems).toEqual(itemsBefore);
});

test('a change of the enrolled biometrics turns them off and leaves the PIN working', async () => {
  device.secureStorage.readBiometricItem.mockResolvedValue('unavailable');
  await (await startApp()).checkBiometrics(PROMPT);

  const controller = await startApp();

  expect(controller.getValue().isBiometricEnabled).toBe(false);
  expect((await controller.checkPin(PIN)).isCorrect).toBe(true);
});

test('five wrong PINs, each after a restart, erase the session', async () => {
  const attemptCounts = [];
  for (let index = 0; index < 5; index += 1) {
    attemptCounts.push((await (await startApp()).checkPin(WRONG_PIN)).attemptsLeft);
  }

  expect(attemptCounts).toEqual([4, 3, 2, 1, 0]);
  expect(storedItems.size).toBe(0);
});

test('the right PIN after five concurrent wrong ones is refused', async () => {
  const controller = await startApp();

  const checks = await Promise.all([...Array(5).fill(WRONG_PIN), PIN].map(controller.checkPin));

  expect(checks.at(-1).isCorrect).toBe(false);
});

test('the right PIN restores all attempts', async () => {
  const controller = await startApp();
  await controller.checkPin(WRONG_PIN);
  await controller.checkPin(PIN);

  expect((await controller.checkPin(WRONG_PIN)).attemptsLeft).toBe(4);
});

test('a failed read at start keeps the session for a retry', async () => {
  device.secureStorage.getItem.mockRejectedValueOnce(new Error('Keychain is locked'));
  const controller = await startApp();
  expect(controller.getValue().phase).toBe('storageFailed');

  await controller.load();

  expect(controller.getValue().phase).toBe('locked');
});

test('a failed read of the tokens keeps the session for a retry', async () => {
  const controller = await startApp();
  device.secureStorage.getItem.mockRejectedValueOnce(new Error('Keychain is locked'));

  await controller.unlock();

  expect(controller.getValue().phase).toBe('storageFailed');
  expect(storedItems.get('tokens')).toBe('saved tokens');
});

test.each([
  ['says that the session is valid', async () => 'valid'],
  ['cannot be reached', () => Promise.reject(new Error('unavailable'))],
])('losing access keeps the tokens when the server %s', async (_description, getStatus) => {
  connection.getSessionStatus.mockImplementation(getStatus);

  const controller = await loseAccess();

  expect(controller.getValue()).toMatchObject({ phase: 'locked', hasRestoreFailed: true });
  expect(storedItems.get('tokens')).toBe('saved tokens');
});

test('losing access erases the session when the server confirms a revocation', async () => {
  connection.getSessionStatus.mockResolvedValue('revoked');

  const controller = await loseAccess();

  expect(controller.getValue().lastSignOut).toEqual({ reason: 'revoked', phone: USER.phone });
  expect(storedItems.size).toBe(0);
});

test('signing out clears secure storage, snapshots, shared files and the Firebase app', async () => {
  const controller = await startApp();
  await controller.unlock();
  await saveSnapshot('watchlist', ['KCEH27']);

  await controller.signOut();

  expect(storedItems.size).toBe(0);
  expect(await loadSnapshot('watchlist')).toBeUndefined();
  expect(device.fileSharing.deleteSharedFiles).toHaveBeenCalledTimes(1);
  expect(connection.close).toHaveBeenCalledTimes(1);
});

test('an unlock that completes after a sign-out opens nothing', async () => {
  const controller = await startApp();
  await controller.signOut();

  await controller.unlock();

  expect(controller.getValue().phase).toBe('signedOut');
});

test('a lock before a PIN exists signs out', async () => {
  storedItems.clear();
  const controller = await signIn();

  controller.lock();

  await waitFor(() => expect(controller.getValue().phase).toBe('signedOut'));
});
