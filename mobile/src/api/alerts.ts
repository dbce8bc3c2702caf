import type { PriceAlert } from '@phusa/core';
import { collection, query, where } from 'firebase/firestore';
import { useUser } from '../store/session';
import type { StreamState } from '../store/stream';
import { useStream } from '../store/useStream';
import { defineQueryStream } from './streams';

/** Streams the user's price alerts on all contracts, in no particular order. */
export function useAlerts(): StreamState<PriceAlert[]> {
  const userId = useUser().id;
  return useStream(
    defineQueryStream<PriceAlert>('alerts', db =>
      query(collection(db, 'alerts'), where('userId', '==', userId)),
    ),
  );
}
