import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { type Auth, onAuthStateChanged } from 'firebase/auth';
import { type ReactElement, useEffect, useState } from 'react';
import { TEST_LOGINS } from '../accounts/testLogins';
import SmsPanel from '../app/panel/SmsPanel';
import './signInHelp.css';

const queryClient = new QueryClient({ defaultOptions: { queries: { refetchInterval: 1000 } } });

/** Shows the staff test login and the SMS inbox while nobody is signed in. */
export default function SignInHelp({ auth }: { auth: Auth }): ReactElement | null {
  const [isSignedOut, setIsSignedOut] = useState(false);
  useEffect(() => onAuthStateChanged(auth, user => setIsSignedOut(user === null)), [auth]);

  return isSignedOut ? (
    <aside className="sign-in-help" aria-label="Development panel" tabIndex={0}>
      <section>
        <h2>Test login</h2>
        {TEST_LOGINS.filter(({ profile }) => profile.roles).map(
          ({ nationalPhone, description }) => (
            <p key={nationalPhone}>
              <code>{nationalPhone}</code> {description}
            </p>
          ),
        )}
      </section>
      <QueryClientProvider client={queryClient}>
        <SmsPanel />
      </QueryClientProvider>
    </aside>
  ) : null;
}
