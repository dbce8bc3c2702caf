import { useMutation, useQuery } from '@tanstack/react-query';
import ScanFace from 'lucide-react-native/icons/scan-face';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSessionController, useSessionState } from '../../session/controllerContext';
import { useEnableBiometrics } from '../../session/useEnableBiometrics';
import { useDevice } from '../../store/platform';
import { useSession } from '../../store/session';
import Notice from '../common/Notice';
import SwitchRow from '../common/SwitchRow';

export default function BiometricSwitch(): ReactElement {
  const { t } = useTranslation(['security', 'auth']);
  const { secureStorage } = useDevice();
  const { reauthenticate } = useSession();
  const { isBiometricEnabled } = useSessionState();
  const enrolment = useEnableBiometrics();
  const removal = useMutation({ mutationFn: useSessionController().disableBiometrics });
  const { data: hasBiometrics = true } = useQuery({
    queryKey: ['hasBiometrics'],
    queryFn: secureStorage.hasBiometrics,
    networkMode: 'always',
  });

  async function changeSetting(isEnabled: boolean): Promise<void> {
    if (!isEnabled) {
      removal.mutate();
    } else if (await reauthenticate(t('auth:biometrics.enable'))) {
      enrolment.mutate();
    }
  }

  return (
    <>
      <SwitchRow
        icon={ScanFace}
        label={t('biometrics.label')}
        hint={t(hasBiometrics ? 'biometrics.hint' : 'biometrics.notEnrolled')}
        value={isBiometricEnabled}
        isDisabled={!hasBiometrics && !isBiometricEnabled}
        onChange={changeSetting}
      />
      {enrolment.data === 'unavailable' || enrolment.isError || removal.isError ? (
        <Notice tone="down" message={t('auth:biometrics.unavailable')} />
      ) : null}
    </>
  );
}
