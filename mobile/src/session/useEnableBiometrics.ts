import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import type { BiometricOutcome } from '../device/secureStorage';
import { useSessionController } from './controllerContext';

export function useEnableBiometrics(): UseMutationResult<BiometricOutcome, Error, void> {
  const { t } = useTranslation('auth');
  const { enableBiometrics } = useSessionController();
  return useMutation({
    mutationFn: () =>
      enableBiometrics({ title: t('biometrics.enable'), cancel: t('biometrics.notNow') }),
  });
}
