import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useSessionController } from './controllerContext';

/** Returns a function that shows the biometric prompt under `title`. On false, ask for the PIN. */
export function useBiometricCheck(): (title: string) => Promise<boolean> {
  const { t } = useTranslation('auth');
  const { checkBiometrics } = useSessionController();
  return useCallback(
    title => checkBiometrics({ title, cancel: t('biometrics.usePin') }),
    [checkBiometrics, t],
  );
}
