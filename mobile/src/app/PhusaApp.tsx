import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactElement, useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { openConnection } from '../api/connection';
import type { FirebaseFactory } from '../api/firebase';
import { createQueryClient } from '../api/queryClient';
import type { Device } from '../device/types';
import { i18n } from '../i18n';
import { SessionControllerContext } from '../session/controllerContext';
import { createSessionController } from '../session/sessionController';
import { colors } from '../theme';
import ErrorBoundary from './ErrorBoundary';
import SessionGate from './SessionGate';
import SignedInApp from './SignedInApp';

/** Everything that an entry point hands to the app. */
type Props = { device: Device; createFirebase: FirebaseFactory };

export default function PhusaApp({ device, createFirebase }: Props): ReactElement {
  const [queryClient] = useState(createQueryClient);
  const [sessionController] = useState(() =>
    createSessionController(device, tokens => openConnection(createFirebase, device, tokens)),
  );

  useEffect(() => {
    void sessionController.load();
    // Android remounts the app in the same runtime when it recreates the activity,
    // and `initializeAuth` throws while the previous Firebase app exists.
    return sessionController.close;
  }, [sessionController]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar barStyle="light-content" />
      <SafeAreaProvider>
        <I18nextProvider i18n={i18n}>
          <SessionControllerContext value={sessionController}>
            <QueryClientProvider client={queryClient}>
              <ErrorBoundary onError={device.crashReporter.reportError}>
                <SessionGate>
                  <SignedInApp />
                </SessionGate>
              </ErrorBoundary>
            </QueryClientProvider>
          </SessionControllerContext>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.page },
});
