import { createContext, useContext, type Context } from 'react';

/** Returns a context and a hook that throws when it is used outside the context's provider. */
export function createRequiredContext<Value>(
  contextName: string,
): [Context<Value | undefined>, () => Value] {
  const RequiredContext = createContext<Value | undefined>(undefined);
  function useRequiredContext(): Value {
    const value = useContext(RequiredContext);
    if (value === undefined) throw new Error(`${contextName} has no provider`);
    return value;
  }
  return [RequiredContext, useRequiredContext];
}
