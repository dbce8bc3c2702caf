import { getDeviceLocale } from '@phusa/core';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import Overlay from '../components/auth/Overlay';
import { i18n } from '../i18n';
import AuthNavigator from '../navigation/AuthNavigator';
import BiometricOfferScreen from '../screens/auth/BiometricOfferScreen';
import LaunchScreen from '../screens/auth/LaunchScreen';
import LockScreen from '../screens/auth/LockScreen';
import PinSetupScreen from '../screens/auth/PinSetupScreen';
import { startAutoLock } from '../session/autoLock';
import { useSessionController, useSessionState } from '../session/controllerContext';
import { foregroundState } from '../store/foreground';
import { PlatformContext } from '../store/platform';
import SessionProvider from './SessionProvider';

type Props = { children: ReactNode };

/** Shows sign-in or the lock screen until there is a session, then provides it to `children`. */
export default function SessionGate({ children }: Props): ReactElement {
  const controller = useSessionController();
  const { phase, connection, user } = useSessionState();
  const userLocale = user?.locale;

  useEffect(() => startAutoLock(foregroundState, controller.lock), [controller]);
  useEffect(() => {
    void i18n.changeLanguage(userLocale ?? getDeviceLocale());
  }, [userLocale]);

  if (!connection || phase === 'storageFailed') {
    return phase === 'locked' && user ? <LockScreen user={user} /> : <LaunchScreen />;
  }
  return (
    <PlatformContext value={connection.platform}>
      {phase === 'signedOut' ? <AuthNavigator /> : null}
      {phase === 'pinSetup' ? <PinSetupScreen /> : null}
      {phase === 'biometricOffer' ? <BiometricOfferScreen /> : null}
      {user && (phase === 'open' || phase === 'locked') ? (
        <SessionProvider user={user}>{children}</SessionProvider>
      ) : null}
      {user && phase === 'locked' ? (
        <Overlay>
          <LockScreen user={user} />
        </Overlay>
      ) : null}
    </PlatformContext>
  );
}
