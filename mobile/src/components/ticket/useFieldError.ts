import type { Refusal } from '@phusa/core';
import { useErrorMessage } from '../../i18n/useErrorMessage';

/** Returns a function that gives the message of `refusal` for the request field that it names. */
export function useFieldError(refusal: Refusal | null): (field: string) => string | undefined {
  const getErrorMessage = useErrorMessage();
  return field => (refusal?.details.field === field ? getErrorMessage(refusal) : undefined);
}
