/** The part of a react-query result that listeners also provide. `data` is undefined while loading. */
export type Loadable<Value> = {
  data: Value | undefined;
  error: Error | null;
  refetch: () => unknown;
};

export function mapLoadable<Value, Result>(
  { data, error, refetch }: Loadable<Value>,
  transform: (value: Value) => Result,
): Loadable<Result> {
  return { data: data === undefined ? undefined : transform(data), error, refetch };
}

export function joinLoadables<First, Second>(
  first: Loadable<First>,
  second: Loadable<Second>,
): Loadable<[First, Second]> {
  return {
    data:
      first.data === undefined || second.data === undefined ? undefined : [first.data, second.data],
    error: first.error ?? second.error,
    refetch() {
      first.refetch();
      second.refetch();
    },
  };
}
