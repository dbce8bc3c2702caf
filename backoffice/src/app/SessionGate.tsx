import type { StaffMember } from '@phusa/core';
import { useQueryClient } from '@tanstack/react-query';
import { onAuthStateChanged } from 'firebase/auth';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFirebase } from '../api/firebase';
import { useDocument } from '../api/listeners';
import Loaded from '../components/common/Loaded';
import SignInPage from '../pages/signIn/SignInPage';
import { SessionContext } from './session';
import Shell from './Shell';
import SignOutButton from './SignOutButton';
import StandalonePage from './StandalonePage';

export default function SessionGate(): ReactElement | null {
  const { auth } = useFirebase();
  const queryClient = useQueryClient();
  // Undefined until a saved session has been restored or found absent.
  const [userId, setUserId] = useState<string | null>();

  useEffect(
    () =>
      onAuthStateChanged(auth, user => {
        queryClient.clear();
        setUserId(user?.uid ?? null);
      }),
    [auth, queryClient],
  );

  if (userId === undefined) {
    return null;
  }
  return userId === null ? <SignInPage /> : <RoleGate userId={userId} />;
}

function RoleGate({ userId }: { userId: string }): ReactElement {
  const { t } = useTranslation();
  const member = useDocument<StaffMember>(`staff/${userId}`);

  if (member.data?.roles.length) {
    return (
      <SessionContext value={member.data}>
        <Shell />
      </SessionContext>
    );
  }
  return (
    <StandalonePage title={t('session.accessTitle')}>
      <Loaded source={member}>
        {() => <p className="text-secondary">{t('session.noRole')}</p>}
      </Loaded>
      <SignOutButton />
    </StandalonePage>
  );
}
