import { getOnboardingStep, PIN_MAX_ATTEMPTS, type User } from '@phusa/core';
import type { BiometricOutcome, BiometricPrompt, SecureStorage } from '../device/secureStorage';
import { createSerialQueue } from '../utils/serialQueue';
import { deleteDrafts } from './formDrafts';

export type PinCheck = { isCorrect: boolean; attemptsLeft: number };

/** What the lock screen needs. It holds no token. */
export type LockedSession = { user: User; isBiometricEnabled: boolean };

/** The saved session of this device. Every item is in secure storage. */
export type SessionStorage = {
  /** Resolves to null when there is no session that can be unlocked. */
  readLockedSession: () => Promise<LockedSession | null>;
  /** Call only after `checkPin` or `checkBiometrics` has succeeded. */
  readTokens: () => Promise<string | null>;
  /** Also deletes the drafts of the forms that `user` has completed. */
  saveUser: (user: User) => Promise<void>;
  saveTokens: (tokens: string) => Promise<void>;
  savePin: (pin: string) => Promise<void>;
  checkPin: (pin: string) => Promise<PinCheck>;
  enableBiometrics: (prompt: BiometricPrompt) => Promise<BiometricOutcome>;
  disableBiometrics: () => Promise<void>;
  checkBiometrics: (prompt: BiometricPrompt) => Promise<BiometricOutcome>;
  erase: () => Promise<void>;
};

const BIOMETRIC_KEYS = ['isBiometricEnabled', 'biometricProof'];
const ALL_KEYS = ['tokens', 'pin', 'user', 'pinFailureCount', ...BIOMETRIC_KEYS];

export function createSessionStorage(storage: SecureStorage): SessionStorage {
  // Operations run in order, so that no write lands after an erase and no PIN attempt goes uncounted.
  const enqueue = createSerialQueue();

  async function readFailureCount(): Promise<number> {
    return Number((await storage.getItem('pinFailureCount')) ?? 0);
  }

  async function readLockedSession(): Promise<LockedSession | null> {
    const [userJson, pin, biometricFlag, failureCount] = await Promise.all([
      storage.getItem('user'),
      storage.getItem('pin'),
      storage.getItem('isBiometricEnabled'),
      readFailureCount(),
    ]);
    return userJson && pin && failureCount < PIN_MAX_ATTEMPTS
      ? { user: JSON.parse(userJson), isBiometricEnabled: biometricFlag !== null }
      : null;
  }

  async function saveUser(user: User): Promise<void> {
    await storage.setItem('user', JSON.stringify(user));
    await deleteDrafts(storage, ['register']);
    if (getOnboardingStep(user) === 'submitted') {
      await deleteDrafts(storage, ['profile', 'onboardingBank']);
    }
  }

  /** Also runs at each signed-out start, so it keeps the `register` draft, which precedes a session. */
  async function erase(): Promise<void> {
    await removeItems(ALL_KEYS);
    await deleteDrafts(storage, ['profile', 'onboardingBank', 'addedBank']);
  }

  async function checkPin(pin: string): Promise<PinCheck> {
    const attemptNumber = (await readFailureCount()) + 1;
    // Counted before the comparison, so killing the app after a wrong PIN earns no attempt.
    await storage.setItem('pinFailureCount', String(attemptNumber));
    if (attemptNumber > PIN_MAX_ATTEMPTS || pin !== (await storage.getItem('pin'))) {
      return { isCorrect: false, attemptsLeft: Math.max(0, PIN_MAX_ATTEMPTS - attemptNumber) };
    }
    await storage.removeItem('pinFailureCount');
    return { isCorrect: true, attemptsLeft: PIN_MAX_ATTEMPTS };
  }

  async function enableBiometrics(prompt: BiometricPrompt): Promise<BiometricOutcome> {
    const outcome = await storage.createBiometricItem('biometricProof', prompt);
    if (outcome === 'success') {
      await storage.setItem('isBiometricEnabled', 'true');
    }
    return outcome;
  }

  async function checkBiometrics(prompt: BiometricPrompt): Promise<BiometricOutcome> {
    const outcome = await storage.readBiometricItem('biometricProof', prompt);
    if (outcome === 'success') {
      await storage.removeItem('pinFailureCount');
    }
    return outcome;
  }

  async function removeItems(keys: string[]): Promise<void> {
    for (const key of keys) {
      await storage.removeItem(key);
    }
  }

  return {
    readLockedSession: () => enqueue(readLockedSession),
    readTokens: () => enqueue(() => storage.getItem('tokens')),
    saveUser: user => enqueue(() => saveUser(user)),
    saveTokens: tokens => enqueue(() => storage.setItem('tokens', tokens)),
    savePin: pin => enqueue(() => storage.setItem('pin', pin)),
    checkPin: pin => enqueue(() => checkPin(pin)),
    enableBiometrics: prompt => enqueue(() => enableBiometrics(prompt)),
    disableBiometrics: () => enqueue(() => removeItems(BIOMETRIC_KEYS)),
    checkBiometrics: prompt => enqueue(() => checkBiometrics(prompt)),
    erase: () => enqueue(erase),
  };
}
