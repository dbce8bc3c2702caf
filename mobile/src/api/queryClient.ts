import { Refusal } from '@phusa/core';
import { QueryClient } from '@tanstack/react-query';

const MAX_QUERY_RETRIES = 2;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        retry: (failureCount, error) =>
          !(error instanceof Refusal) && failureCount < MAX_QUERY_RETRIES,
      },
      // By default a mutation made offline is sent on reconnection. An order must never be sent late.
      mutations: { networkMode: 'always' },
    },
  });
}
