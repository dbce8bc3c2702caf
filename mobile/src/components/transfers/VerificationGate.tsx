import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import { useUser } from '../../store/session';
import EmptyState from '../common/EmptyState';
import Screen from '../common/Screen';

type Props = { header: ReactNode; children: ReactElement };

/** Renders `children` for an Active client. Anyone else gets a screen that leads to verification. */
export default function VerificationGate({ header, children }: Props): ReactElement {
  const { t } = useTranslation('transfers');
  const navigation = useRootNavigation();
  return useUser().kycState === 'Active' ? (
    children
  ) : (
    <Screen header={header}>
      <EmptyState
        icon={LockKeyhole}
        title={t('locked.title')}
        hint={t('locked.hint')}
        action={{ label: t('locked.action'), onPress: () => navigation.replace('Onboarding') }}
      />
    </Screen>
  );
}
