import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { createQueryClient } from '../api/queryClient';
import { i18n } from '../i18n';
import { type Platform, PlatformContext } from '../store/platform';
import { colors } from '../theme';
import ErrorBoundary from './ErrorBoundary';
import SessionGate from './SessionGate';
import SignedInApp from './SignedInApp';

type Props = { platform: Platform };

export default function PhusaApp({ platform }: Props): ReactElement {
  const [queryClient] = useState(createQueryClient);
  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar barStyle="light-content" />
      <SafeAreaProvider>
        <I18nextProvider i18n={i18n}>
          <PlatformContext value={platform}>
            <QueryClientProvider client={queryClient}>
              <ErrorBoundary onError={platform.device.crashReporter.reportError}>
                <SessionGate>
                  <SignedInApp />
                </SessionGate>
              </ErrorBoundary>
            </QueryClientProvider>
          </PlatformContext>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.page },
});
