import { type CallableResponse, type CallFunction, decodeRefusal, SECOND_MS } from '@phusa/core';
import { collection, doc } from 'firebase/firestore';
import { httpsCallable } from 'firebase/functions';
import { useMemo } from 'react';
import { type Platform, usePlatform } from '../store/platform';

export type ApiClient = {
  /** Rejects with a `Refusal`, or with another error when the outcome is unknown. */
  callFunction: CallFunction;
  /** Returns a random id for a command, so that repeating the command changes nothing. */
  createId: () => string;
};

const CALL_TIMEOUT_MS = 15 * SECOND_MS;
const UPLOAD_TIMEOUT_MS = 60 * SECOND_MS;

export function createApiClient({ firebase, device }: Platform): ApiClient {
  return {
    async callFunction(name, request) {
      const timeout = name === 'uploadKycPhoto' ? UPLOAD_TIMEOUT_MS : CALL_TIMEOUT_MS;
      try {
        const { data } = await httpsCallable(firebase.functions, name, { timeout })(request);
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
  };
}

export function useApiClient(): ApiClient {
  const platform = usePlatform();
  return useMemo(() => createApiClient(platform), [platform]);
}
