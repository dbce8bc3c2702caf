import { type ClientRefusalCode, Refusal } from '@phusa/core';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

/** Returns a function that puts a refusal, or any other failure, into the user's words. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation(['refusals', 'common']);
  return useCallback(
    error =>
      error instanceof Refusal
        ? t(error.code as ClientRefusalCode, {
            replace: error.details,
            defaultValue: t('common:refused'),
          })
        : t('common:requestFailed'),
    [t],
  );
}
