import { isGuessablePin } from '@phusa/core';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import PinPad from './PinPad';

type Props = { onSubmit: (pin: string) => Promise<void> };

/** Takes a new PIN twice. */
export default function NewPinForm({ onSubmit }: Props): ReactElement {
  const { t } = useTranslation('auth');
  const [firstPin, setFirstPin] = useState<string | null>(null);
  const [problem, setProblem] = useState<'guessable' | 'mismatch' | null>(null);

  async function handlePin(pin: string): Promise<void> {
    if (firstPin === null) {
      const isGuessable = isGuessablePin(pin);
      setProblem(isGuessable ? 'guessable' : null);
      setFirstPin(isGuessable ? null : pin);
    } else if (pin === firstPin) {
      await onSubmit(pin);
    } else {
      setProblem('mismatch');
      setFirstPin(null);
    }
  }

  return (
    <PinPad
      prompt={t(firstPin === null ? 'pin.choose' : 'pin.repeat')}
      hint={t('pin.purpose')}
      error={problem ? t(`pin.${problem}`) : undefined}
      onComplete={handlePin}
    />
  );
}
