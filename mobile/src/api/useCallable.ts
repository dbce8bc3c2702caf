import type { CallableName, CallableRequest, CallableResponse } from '@phusa/core';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useApiClient } from './client';

/** Wraps a callable function as a mutation. */
export function useCallable<Name extends CallableName>(
  name: Name,
): UseMutationResult<CallableResponse<Name>, Error, CallableRequest<Name>> {
  const { callFunction } = useApiClient();
  return useMutation({
    mutationFn: (request: CallableRequest<Name>) => callFunction(name, request),
  });
}
