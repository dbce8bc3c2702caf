import { signOut } from 'firebase/auth';
import { LogOut } from 'lucide-react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFirebase } from '../api/firebase';
import Button from '../components/common/Button';

export default function SignOutButton(): ReactElement {
  const { t } = useTranslation();
  const { auth } = useFirebase();
  return (
    <Button icon={LogOut} onClick={() => signOut(auth)}>
      {t('session.signOut')}
    </Button>
  );
}
