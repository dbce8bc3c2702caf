import type { User, UserPreferences } from '@phusa/core';
import type { Connection } from '../api/connection';
import type { BiometricOutcome, BiometricPrompt } from '../device/secureStorage';
import type { Observable } from '../utils/observable';
import type { PinCheck } from './sessionStorage';

export type SessionPhase =
  'loading' | 'storageFailed' | 'signedOut' | 'pinSetup' | 'biometricOffer' | 'locked' | 'open';

export type SignOutReason = 'revoked' | 'pinAttemptsExceeded' | 'pinForgotten' | 'accountClosed';

export type SessionState = {
  phase: SessionPhase;
  /** Null until the first unlock. A later lock keeps it, so the app stays where it was. */
  connection: Connection | null;
  /** The last known user, available without the network. */
  user: User | null;
  /** For this device. `user.biometricEnabled` only mirrors the latest choice on any device. */
  isBiometricEnabled: boolean;
  /** True for a session that began with registration. */
  opensOnboarding: boolean;
  /** True when the last unlock ended because the server did not accept the saved tokens. */
  hasRestoreFailed: boolean;
  lastSignOut: { reason: SignOutReason; phone: string } | null;
};

export type SignInResult = { customToken: string; user: User; opensOnboarding: boolean };

export type SessionController = Observable<SessionState> & {
  /** Reads secure storage, and enters `locked`, `signedOut` or `storageFailed`. */
  load: () => Promise<void>;
  /** Closes the connection and keeps the saved session. `load` starts again. */
  close: () => void;
  signIn: (result: SignInResult) => Promise<void>;
  /** Saves the session under its first PIN. Until then it exists only in memory. */
  completePinSetup: (pin: string) => Promise<void>;
  /** Enters `open`. Call only after set-up, `checkPin` or `checkBiometrics` has succeeded. */
  unlock: () => Promise<void>;
  lock: () => void;
  /** Signs out when the attempts run out. */
  checkPin: (pin: string) => Promise<PinCheck>;
  changePin: (pin: string) => Promise<void>;
  checkBiometrics: (prompt: BiometricPrompt) => Promise<boolean>;
  enableBiometrics: (prompt: BiometricPrompt) => Promise<BiometricOutcome>;
  disableBiometrics: () => Promise<void>;
  updatePreferences: (preferences: Partial<UserPreferences>) => Promise<void>;
  signOut: (reason?: SignOutReason) => Promise<void>;
};
