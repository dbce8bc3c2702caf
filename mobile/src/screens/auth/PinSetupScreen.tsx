import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import NewPinForm from '../../components/auth/NewPinForm';
import Screen from '../../components/common/Screen';
import ScreenHeader from '../../components/common/ScreenHeader';
import { useSessionController } from '../../session/controllerContext';

export default function PinSetupScreen(): ReactElement {
  const { t } = useTranslation('auth');
  const { completePinSetup } = useSessionController();
  return (
    <Screen header={<ScreenHeader title={t('pin.setupTitle')} />}>
      <NewPinForm onSubmit={completePinSetup} />
    </Screen>
  );
}
