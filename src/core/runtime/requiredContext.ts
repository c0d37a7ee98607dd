import {createContext, useContext} from 'react';

/** A context, and a hook that fails loudly outside it. */
export function requiredContext<Value>(name: string) {
  const Context = createContext<Value | null>(null);
  function useValue(): Value {
    const value = useContext(Context);
    if (value === null) {
      throw new Error(`${name} is not available here`);
    }
    return value;
  }
  return [Context, useValue] as const;
}
