import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { createHashRouter, RouterProvider } from 'react-router';
import { FirebaseContext, type FirebaseServices } from '../api/firebase';
import '../i18n';
import '../styles.css';
import CrashPage from './CrashPage';
import SessionGate from './SessionGate';

const queryClient = new QueryClient();

// With a hash router, a static host needs no rewrite rules.
const router = createHashRouter([{ path: '*', Component: SessionGate, ErrorBoundary: CrashPage }]);

export default function BackofficeApp({ firebase }: { firebase: FirebaseServices }): ReactElement {
  return (
    <FirebaseContext value={firebase}>
      <QueryClientProvider client={queryClient}>
        <RouterProvider router={router} />
      </QueryClientProvider>
    </FirebaseContext>
  );
}
