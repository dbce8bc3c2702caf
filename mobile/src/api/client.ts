import { type CallableResponse, type CallFunction, decodeRefusal, SECOND_MS } from '@phusa/core';
import { collection, doc } from 'firebase/firestore';
import { httpsCallable } from 'firebase/functions';
import { useMemo } from 'react';
import { usePlatform } from '../store/platform';

export type ApiClient = {
  /** Rejects with a `Refusal`, or with another error when the outcome is unknown. */
  callFunction: CallFunction;
  /** Returns a random id for a command, so that repeating the command changes nothing. */
  createId: () => string;
};

const CALL_TIMEOUT_MS = 15 * SECOND_MS;

export function useApiClient(): ApiClient {
  const { firebase, device } = usePlatform();
  return useMemo(
    () => ({
      async callFunction(name, request) {
        try {
          const { data } = await httpsCallable(firebase.functions, name, {
            timeout: CALL_TIMEOUT_MS,
          })(request);
          return data as CallableResponse<typeof name>;
        } catch (error) {
          const refusal = decodeRefusal(error);
          if (!refusal) {
            device.crashReporter.reportFailedCall(name, error);
          }
          throw refusal ?? error;
        }
      },
      // Hermes has no `crypto`, so this borrows Firestore's id generator.
      createId: () => doc(collection(firebase.db, 'ids')).id,
    }),
    [firebase, device],
  );
}
