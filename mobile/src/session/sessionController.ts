import type { User, UserPreferences } from '@phusa/core';
import type { Connection } from '../api/connection';
import type { BiometricOutcome, BiometricPrompt } from '../device/secureStorage';
import type { Device } from '../device/types';
import { clearSnapshots } from '../store/savedSnapshots';
import { createObservable } from '../utils/observable';
import { createSessionStorage, type PinCheck } from './sessionStorage';
import type { SessionController, SessionState, SignInResult, SignOutReason } from './types';

const INITIAL_STATE: SessionState = {
  phase: 'loading',
  connection: null,
  user: null,
  isBiometricEnabled: false,
  opensOnboarding: false,
  hasRestoreFailed: false,
  lastSignOut: null,
};

export function createSessionController(
  { secureStorage, fileSharing, crashReporter }: Device,
  connect: (savedTokens: string | null) => Connection,
): SessionController {
  const { reportError } = crashReporter;
  const storage = createSessionStorage(secureStorage);
  const state = createObservable(INITIAL_STATE);
  let stopWatching: (() => void) | null = null;

  function updateState(changes: Partial<SessionState>): void {
    state.setValue({ ...state.getValue(), ...changes });
  }

  function requireSession(): { connection: Connection; user: User } {
    const { phase, connection, user } = state.getValue();
    if (!connection || !user) {
      throw new Error(`No connected user in session phase ${phase}`);
    }
    return { connection, user };
  }

  function reportStorageFailure(error: unknown): void {
    reportError(error);
    updateState({ phase: 'storageFailed' });
  }

  function stopWatchingSession(): void {
    stopWatching?.();
    stopWatching = null;
  }

  async function load(): Promise<void> {
    const lockedSession = await storage.readLockedSession();
    if (lockedSession) {
      updateState({ phase: 'locked', ...lockedSession });
    } else {
      await signOut();
    }
  }

  function close(): void {
    const { connection } = state.getValue();
    stopWatchingSession();
    state.setValue(INITIAL_STATE);
    connection?.close();
  }

  async function signIn({ customToken, user, opensOnboarding }: SignInResult): Promise<void> {
    await state.getValue().connection?.signIn(customToken);
    updateState({ phase: 'pinSetup', user, opensOnboarding, lastSignOut: null });
  }

  async function completePinSetup(pin: string): Promise<void> {
    const { connection, user } = requireSession();
    await storage.savePin(pin);
    await storage.saveTokens(connection.getTokens());
    await storage.saveUser(user);
    if (await secureStorage.hasBiometrics()) {
      updateState({ phase: 'biometricOffer' });
    } else {
      await unlock();
    }
  }

  /** Waits for no network answer, so an offline start reaches the saved prices. */
  async function unlock(): Promise<void> {
    const savedTokens = await storage.readTokens();
    const { user, connection: existingConnection } = state.getValue();
    // A revocation can end the session while a biometric prompt is open.
    if (!user) {
      return;
    }
    const connection = existingConnection ?? connect(savedTokens);
    stopWatching ??= connection.watchSession(user.id, {
      onUser: handleUser,
      onTokens: tokens => storage.saveTokens(tokens).catch(reportError),
      onAccessLost: handleAccessLoss,
    });
    updateState({ phase: 'open', connection, hasRestoreFailed: false });
  }

  function lock(): void {
    const { phase } = state.getValue();
    if (phase === 'open' || phase === 'biometricOffer') {
      updateState({ phase: 'locked' });
    } else if (phase === 'pinSetup') {
      // There is no PIN to unlock with, and whoever holds the phone now could choose it.
      void signOut();
    }
  }

  function handleUser(user: User): void {
    if (user.sessionVersion === requireSession().user.sessionVersion) {
      updateState({ user });
      storage.saveUser(user).catch(reportError);
    } else {
      void handleAccessLoss();
    }
  }

  /** Deletes the saved session only when the server confirms a revocation. */
  async function handleAccessLoss(): Promise<void> {
    stopWatchingSession();
    const { connection, user } = requireSession();
    const status = await connection.getSessionStatus(user).catch(() => null);
    if (state.getValue().connection !== connection) {
      return;
    }
    if (status === 'revoked' || status === 'accountClosed') {
      await signOut(status);
    } else {
      stopWatchingSession();
      updateState({ phase: 'locked', connection: null, hasRestoreFailed: true });
      connection.close();
    }
  }

  async function signOut(reason?: SignOutReason): Promise<void> {
    const { connection, user, lastSignOut } = state.getValue();
    const phone = user?.phone ?? lastSignOut?.phone ?? '';
    stopWatchingSession();
    // Unmounts the app first, so that no stream saves a snapshot after the caches are cleared.
    state.setValue({ ...INITIAL_STATE, lastSignOut: reason ? { reason, phone } : null });
    try {
      await storage.erase().finally(() => connection?.close());
      await Promise.all([clearSnapshots(), fileSharing.deleteSharedFiles()]);
      updateState({ phase: 'signedOut', connection: state.getValue().connection ?? connect(null) });
    } catch (error) {
      reportStorageFailure(error);
    }
  }

  async function checkPin(pin: string): Promise<PinCheck> {
    const pinCheck = await storage.checkPin(pin);
    if (pinCheck.attemptsLeft === 0) {
      await signOut('pinAttemptsExceeded');
    }
    return pinCheck;
  }

  async function checkBiometrics(prompt: BiometricPrompt): Promise<boolean> {
    if (!state.getValue().isBiometricEnabled) {
      return false;
    }
    const outcome = await storage.checkBiometrics(prompt);
    if (outcome === 'unavailable') {
      await disableBiometrics();
    }
    return outcome === 'success';
  }

  async function enableBiometrics(prompt: BiometricPrompt): Promise<BiometricOutcome> {
    const outcome = await storage.enableBiometrics(prompt);
    recordBiometricChoice(outcome === 'success');
    return outcome;
  }

  async function disableBiometrics(): Promise<void> {
    await storage.disableBiometrics();
    recordBiometricChoice(false);
  }

  function recordBiometricChoice(isBiometricEnabled: boolean): void {
    updateState({ isBiometricEnabled });
    if (state.getValue().connection) {
      updatePreferences({ biometricEnabled: isBiometricEnabled }).catch(reportError);
    }
  }

  /** Applies `preferences` at once. Offline, the promise settles when the connection returns. */
  function updatePreferences(preferences: Partial<UserPreferences>): Promise<void> {
    const { connection, user } = requireSession();
    handleUser({ ...user, ...preferences });
    return connection.savePreferences(user.id, preferences);
  }

  return {
    getValue: state.getValue,
    subscribe: state.subscribe,
    load: () => load().catch(reportStorageFailure),
    close,
    changePin: storage.savePin,
    signIn,
    completePinSetup,
    unlock: () => unlock().catch(reportStorageFailure),
    lock,
    checkPin,
    checkBiometrics,
    enableBiometrics,
    disableBiometrics,
    updatePreferences,
    signOut,
  };
}
