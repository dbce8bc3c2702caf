import CameraIcon from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../store/platform';
import CenteredMessage from '../auth/CenteredMessage';
import Button from '../common/Button';
import Notice from '../common/Notice';
import Screen from '../common/Screen';
import StepHeader from './StepHeader';

type Props = { onBack: () => void; children: ReactElement };

/** Shows `children` once the camera is allowed. Until then it says why the camera is needed. */
export default function CameraAccess({ onBack, children }: Props): ReactElement {
  const { t } = useTranslation('onboarding');
  const { usePermission, openSettings } = useDevice().camera;
  const { hasPermission, canRequestPermission, requestPermission } = usePermission();
  if (hasPermission) {
    return children;
  }

  const footer = canRequestPermission ? (
    <Button label={t('camera.open')} onPress={requestPermission} />
  ) : (
    <>
      <Notice tone="caution" message={t('camera.denied')} />
      <Button label={t('camera.openSettings')} onPress={openSettings} />
    </>
  );
  return (
    <Screen header={<StepHeader stage="identity" onBack={onBack} />} footer={footer}>
      <CenteredMessage
        icon={canRequestPermission ? CameraIcon : CameraOff}
        title={t('camera.title')}
        text={t('camera.reason')}
      />
    </Screen>
  );
}
