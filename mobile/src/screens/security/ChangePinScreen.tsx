import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import CenteredMessage from '../../components/auth/CenteredMessage';
import NewPinForm from '../../components/auth/NewPinForm';
import PinChallenge from '../../components/auth/PinChallenge';
import Button from '../../components/common/Button';
import Screen from '../../components/common/Screen';
import ScreenHeader from '../../components/common/ScreenHeader';
import type { RootScreenProps } from '../../navigation/types';
import { useSessionController } from '../../session/controllerContext';

export default function ChangePinScreen({
  navigation,
}: RootScreenProps<'ChangePin'>): ReactElement {
  const { t } = useTranslation(['security', 'common']);
  const { changePin } = useSessionController();
  const [stage, setStage] = useState<'current' | 'new' | 'changed'>('current');
  const title = t('changePin.title');

  async function savePin(pin: string): Promise<void> {
    await changePin(pin);
    setStage('changed');
  }

  if (stage === 'changed') {
    return (
      <Screen footer={<Button label={t('common:done')} onPress={navigation.goBack} />}>
        <CenteredMessage
          icon={CircleCheck}
          tone="up"
          title={t('changePin.changedTitle')}
          text={t('changePin.changedText')}
        />
      </Screen>
    );
  }
  return (
    <Screen header={<ScreenHeader title={title} onBack={navigation.goBack} />}>
      {stage === 'current' ? (
        <PinChallenge biometricTitle={title} onSuccess={() => setStage('new')} />
      ) : (
        <NewPinForm onSubmit={savePin} />
      )}
    </Screen>
  );
}
