import { useSyncExternalStore } from 'react';
import { createRequiredContext } from '../utils/createRequiredContext';
import type { SessionController, SessionState } from './types';

/** For the sign-in, lock and security screens. Other screens use `useSession`. */
export const [SessionControllerContext, useSessionController] =
  createRequiredContext<SessionController>('SessionGate');

export function useSessionState(): SessionState {
  const controller = useSessionController();
  return useSyncExternalStore(controller.subscribe, controller.getValue);
}
