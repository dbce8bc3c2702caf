import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import IconButton from '../common/IconButton';
import Screen from '../common/Screen';
import ScreenHeader from '../common/ScreenHeader';
import Overlay from './Overlay';
import PinChallenge from './PinChallenge';

type Props = { title: string; onResult: (isConfirmed: boolean) => void };

export default function PinPrompt({ title, onResult }: Props): ReactElement {
  const { t } = useTranslation('auth');
  const cancelPrompt = (): void => onResult(false);
  const cancelButton = <IconButton icon={X} label={t('pin.cancel')} onPress={cancelPrompt} />;
  return (
    <Overlay onRequestClose={cancelPrompt}>
      <Screen header={<ScreenHeader title={title} actions={cancelButton} />}>
        <PinChallenge biometricTitle={title} onSuccess={() => onResult(true)} />
      </Screen>
    </Overlay>
  );
}
