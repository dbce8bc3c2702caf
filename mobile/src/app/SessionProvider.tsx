import type { User } from '@phusa/core';
import {
  type ReactElement,
  type ReactNode,
  useCallback,
  useEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import PinPrompt from '../components/auth/PinPrompt';
import { useSessionController, useSessionState } from '../session/controllerContext';
import { useBiometricCheck } from '../session/useBiometricCheck';
import { type Session, SessionContext } from '../store/session';

type Props = { user: User; children: ReactNode };

type PinRequest = { title: string; resolve: (isConfirmed: boolean) => void };

/** Provides the session, and shows the PIN prompt that `reauthenticate` asks for. */
export default function SessionProvider({ user, children }: Props): ReactElement {
  const { t } = useTranslation('auth');
  const controller = useSessionController();
  const { phase, opensOnboarding } = useSessionState();
  const checkBiometrics = useBiometricCheck();
  const [pinRequest, setPinRequest] = useState<PinRequest | null>(null);
  const isPrompting = useRef(false);
  const isLocked = phase === 'locked';

  const reauthenticate = useCallback(
    async (title: string): Promise<boolean> => {
      // One confirmation authorizes one action, also after a double tap.
      if (isPrompting.current) {
        return false;
      }
      isPrompting.current = true;
      try {
        return (
          (await checkBiometrics(title)) ||
          (await new Promise<boolean>(resolve => setPinRequest({ title, resolve })))
        );
      } finally {
        isPrompting.current = false;
        setPinRequest(null);
      }
    },
    [checkBiometrics],
  );

  // An order that was left waiting must not be sent minutes later, at another price.
  useEffect(() => {
    if (isLocked) {
      pinRequest?.resolve(false);
    }
  }, [isLocked, pinRequest]);

  const session = useMemo<Session>(
    () => ({
      user,
      opensOnboarding,
      reauthenticate,
      updatePreferences: controller.updatePreferences,
      confirmTrade: async () => !user.confirmOnTrade || reauthenticate(t('confirmOrder')),
      signOut: () => controller.signOut(),
    }),
    [user, opensOnboarding, reauthenticate, controller, t],
  );

  return (
    <SessionContext value={session}>
      <View aria-hidden={isLocked} style={styles.app}>
        {children}
      </View>
      {pinRequest ? <PinPrompt title={pinRequest.title} onResult={pinRequest.resolve} /> : null}
    </SessionContext>
  );
}

const styles = StyleSheet.create({
  app: { flex: 1 },
});
