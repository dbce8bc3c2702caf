import type { StreamSpec } from '../api/streams';
import { createObservable } from '../utils/observable';
import { useLiveData } from './liveData';
import type { StreamState } from './stream';
import { useObservable } from './useObservable';

const disabledStream = createObservable<StreamState<never>>({
  data: undefined,
  isError: false,
  isFromDevice: false,
  refetch: () => {},
});

/** Reads a shared stream. A null `spec` opens nothing. */
export function useStream<Value>(spec: StreamSpec<Value> | null): StreamState<Value> {
  const { getStream } = useLiveData();
  return useObservable<StreamState<Value>>(spec ? getStream(spec) : disabledStream);
}
