import { type Context, createContext, useContext } from 'react';

/** Returns a context and a hook that throws when it is used outside `providerName`. */
export function createRequiredContext<Value>(
  providerName: string,
): [Context<Value | null>, () => Value] {
  const context = createContext<Value | null>(null);
  function useRequiredContext(): Value {
    const value = useContext(context);
    if (value === null) {
      throw new Error(`This hook must be used inside ${providerName}`);
    }
    return value;
  }
  return [context, useRequiredContext];
}
