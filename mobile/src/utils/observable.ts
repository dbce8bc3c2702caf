/** A value that `useSyncExternalStore` can follow. */
export type Observable<Value> = {
  getValue: () => Value;
  subscribe: (listener: () => void) => () => void;
};

export type MutableObservable<Value> = Observable<Value> & { setValue: (value: Value) => void };

export function createObservable<Value>(initialValue: Value): MutableObservable<Value> {
  const listeners = new Set<() => void>();
  let currentValue = initialValue;
  return {
    getValue: () => currentValue,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setValue(value) {
      if (value !== currentValue) {
        currentValue = value;
        listeners.forEach(listener => listener());
      }
    },
  };
}
