import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSessionController, useSessionState } from '../../session/controllerContext';
import { useBiometricCheck } from '../../session/useBiometricCheck';
import PinPad from './PinPad';

type Props = {
  /** The title of the system's biometric prompt. */
  biometricTitle: string;
  onSuccess: () => Promise<void> | void;
};

/** Checks the PIN, or biometrics if they are enabled on this device. */
export default function PinChallenge({ biometricTitle, onSuccess }: Props): ReactElement {
  const { t } = useTranslation('auth');
  const { checkPin } = useSessionController();
  const { isBiometricEnabled } = useSessionState();
  const checkBiometrics = useBiometricCheck();
  const [attemptsLeft, setAttemptsLeft] = useState<number | null>(null);

  async function submitPin(pin: string): Promise<void> {
    const pinCheck = await checkPin(pin);
    if (pinCheck.isCorrect) {
      await onSuccess();
    } else {
      setAttemptsLeft(pinCheck.attemptsLeft);
    }
  }

  async function submitBiometrics(): Promise<void> {
    if (await checkBiometrics(biometricTitle)) {
      await onSuccess();
    }
  }

  return (
    <PinPad
      prompt={t('pin.enter')}
      error={attemptsLeft === null ? undefined : t('pin.wrong', { attemptsLeft })}
      onComplete={submitPin}
      onPressBiometrics={isBiometricEnabled ? submitBiometrics : undefined}
    />
  );
}
