import { formatPhone } from '@phusa/core';
import KeyRound from 'lucide-react-native/icons/key-round';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import UserX from 'lucide-react-native/icons/user-x';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCallable } from '../../api/useCallable';
import Card from '../../components/common/Card';
import ConfirmSheet from '../../components/common/ConfirmSheet';
import FactRow from '../../components/common/FactRow';
import ListRow from '../../components/common/ListRow';
import Screen from '../../components/common/Screen';
import ScreenHeader from '../../components/common/ScreenHeader';
import BiometricSwitch from '../../components/security/BiometricSwitch';
import ConfirmOnTradeSwitch from '../../components/security/ConfirmOnTradeSwitch';
import type { RootScreenProps } from '../../navigation/types';
import { AUTO_LOCK_MINUTES } from '../../session/autoLock';
import { useSessionController } from '../../session/controllerContext';
import { useUser } from '../../store/session';

export default function SecurityScreen({ navigation }: RootScreenProps<'Security'>): ReactElement {
  const { t } = useTranslation(['security', 'auth', 'onboarding']);
  const { phone, email } = useUser();
  const [isSignOutSheetOpen, setIsSignOutSheetOpen] = useState(false);
  return (
    <Screen header={<ScreenHeader title={t('title')} onBack={navigation.goBack} />}>
      <Card title={t('sections.device')} gap="sm">
        <BiometricSwitch />
        <ListRow
          icon={KeyRound}
          label={t('changePin.title')}
          hint={t('changePin.hint', { minutes: AUTO_LOCK_MINUTES })}
          onPress={() => navigation.navigate('ChangePin')}
        />
      </Card>
      <Card title={t('sections.trading')} gap="sm">
        <ConfirmOnTradeSwitch />
      </Card>
      <Card title={t('sections.account')}>
        <FactRow label={t('auth:phone.label')} value={formatPhone(phone)} />
        {email ? <FactRow label={t('onboarding:profile.email')} value={email} /> : null}
        <ListRow
          icon={MonitorSmartphone}
          label={t('signOutAll.label')}
          onPress={() => setIsSignOutSheetOpen(true)}
        />
        <ListRow
          icon={UserX}
          tone="down"
          label={t('close.title')}
          onPress={() => navigation.navigate('CloseAccount')}
        />
      </Card>
      {isSignOutSheetOpen ? <SignOutAllSheet onClose={() => setIsSignOutSheetOpen(false)} /> : null}
    </Screen>
  );
}

function SignOutAllSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation('security');
  const { signOut } = useSessionController();
  const revocation = useCallable('signOutAllDevices');
  return (
    <ConfirmSheet
      title={t('signOutAll.title')}
      message={t('signOutAll.message')}
      confirmLabel={t('signOutAll.confirm')}

      isBusy={revocation.isPending}
      error={revocation.error}
      onConfirm={() => revocation.mutate({}, { onSuccess: () => signOut('revoked') })}
      onClose={onClose}
    />
  );
}
