import type { User, UserPreferences } from '@phusa/core';
import { createRequiredContext } from '../utils/createRequiredContext';

export type Session = {
  user: User;
  updatePreferences: (preferences: Partial<UserPreferences>) => Promise<void>;
  /** Asks for biometrics or the PIN if confirm-on-trade is on. Resolves to false when the user backs out. */
  confirmTrade: () => Promise<boolean>;
  signOut: () => Promise<void>;
};

export const [SessionContext, useSession] = createRequiredContext<Session>('SessionGate');

export function useUser(): User {
  return useSession().user;
}
