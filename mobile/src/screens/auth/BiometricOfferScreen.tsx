import ScanFace from 'lucide-react-native/icons/scan-face';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import CenteredMessage from '../../components/auth/CenteredMessage';
import Button from '../../components/common/Button';
import Notice from '../../components/common/Notice';
import Screen from '../../components/common/Screen';
import { useSessionController } from '../../session/controllerContext';
import { useEnableBiometrics } from '../../session/useEnableBiometrics';

export default function BiometricOfferScreen(): ReactElement {
  const { t } = useTranslation('auth');
  const { unlock } = useSessionController();
  const enrolment = useEnableBiometrics();

  function enableBiometrics(): void {
    enrolment.mutate(undefined, {
      onSuccess: outcome => (outcome === 'success' ? unlock() : null),
    });
  }

  const footer = (
    <>
      {enrolment.data === 'unavailable' || enrolment.isError ? (
        <Notice tone="down" message={t('biometrics.unavailable')} />
      ) : null}
      <Button
        label={t('biometrics.enable')}
        isBusy={enrolment.isPending}
        onPress={enableBiometrics}
      />
      <Button kind="secondary" label={t('biometrics.notNow')} onPress={unlock} />
    </>
  );

  return (
    <Screen footer={footer}>
      <CenteredMessage
        icon={ScanFace}
        title={t('biometrics.offerTitle')}
        text={t('biometrics.offerText')}
      />
    </Screen>
  );
}
