import type { IdentityRefusalCode } from '@phusa/core';
import type { FieldError } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

/** Translates a field's error. The identity schemas use refusal codes as their messages. */
export function useFieldErrorMessage(error: FieldError | undefined): string | undefined {
  const { t } = useTranslation('refusals');
  return error ? t(error.message as IdentityRefusalCode) : undefined;
}
