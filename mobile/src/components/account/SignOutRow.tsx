import { useMutation } from '@tanstack/react-query';
import LogOut from 'lucide-react-native/icons/log-out';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../store/session';
import ConfirmSheet from '../common/ConfirmSheet';
import ListRow from '../common/ListRow';

export default function SignOutRow(): ReactElement {
  const { t } = useTranslation('account');
  const session = useSession();
  const [isConfirming, setIsConfirming] = useState(false);
  const signOut = useMutation({ mutationFn: () => session.signOut() });
  return (
    <>
      <ListRow
        icon={LogOut}
        tone="down"
        label={t('signOut.action')}
        trailing={null}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming ? (
        <ConfirmSheet
          title={t('signOut.title')}
          message={t('signOut.message')}
          confirmLabel={t('signOut.action')}

          isBusy={signOut.isPending}
          error={signOut.error}
          onConfirm={() => signOut.mutate()}
          onClose={() => setIsConfirming(false)}
        />
      ) : null}
    </>
  );
}
