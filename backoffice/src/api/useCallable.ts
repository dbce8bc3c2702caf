import {
  type CallableName,
  type CallableRequest,
  type CallableResponse,
  type CallFunction,
  decodeRefusal,
} from '@phusa/core';
import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { httpsCallable } from 'firebase/functions';
import { useFirebase } from './firebase';

/** The error is a `Refusal`, or another error when the outcome is unknown. */
export function useCallable<Name extends CallableName>(
  name: Name,
): UseMutationResult<CallableResponse<Name>, Error, CallableRequest<Name>> {
  const callFunction = useCallFunction();
  // With the default network mode, a decision made offline would be sent on reconnection.
  return useMutation({ mutationFn: request => callFunction(name, request), networkMode: 'always' });
}

/** Reads through a function. The response is dropped on unmount, since it may hold personal data. */
export function useCallableQuery<Name extends CallableName>(
  name: Name,
  request: CallableRequest<Name>,
  refetchInterval: number | false = false,
): UseQueryResult<CallableResponse<Name>> {
  const callFunction = useCallFunction();
  return useQuery({
    queryKey: [name, request],
    queryFn: () => callFunction(name, request),
    gcTime: 0,
    retry: false,
    refetchOnWindowFocus: false,
    refetchInterval,
  });
}

function useCallFunction(): CallFunction {
  const { functions } = useFirebase();
  return async (name, request) => {
    try {
      return (await httpsCallable(functions, name)(request)).data as CallableResponse<typeof name>;
    } catch (error) {
      throw decodeRefusal(error) ?? error;
    }
  };
}
