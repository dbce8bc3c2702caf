import type { User, UserPreferences } from '@phusa/core';
import { createRequiredContext } from '../utils/createRequiredContext';

export type Session = {
  user: User;
  /** True for a session that began with registration, which starts on the Onboarding screen. */
  opensOnboarding: boolean;
  /** Takes effect at once. Offline, the promise settles when the connection returns. */
  updatePreferences: (preferences: Partial<UserPreferences>) => Promise<void>;
  /** Asks for biometrics or the PIN under `title`. Resolves to false when the user backs out. */
  reauthenticate: (title: string) => Promise<boolean>;
  /** Asks for biometrics or the PIN if confirm-on-trade is on. Resolves to false when the user backs out. */
  confirmTrade: () => Promise<boolean>;
  signOut: () => Promise<void>;
};

export const [SessionContext, useSession] = createRequiredContext<Session>('SessionGate');

export function useUser(): User {
  return useSession().user;
}
