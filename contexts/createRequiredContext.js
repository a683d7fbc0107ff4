import { createContext, useContext } from 'react';

/** Returns `[Context, useValue]`, where `useValue` throws outside the provider. */
export function createRequiredContext(providerName) {
  const Context = createContext(null);

  function useValue() {
    const value = useContext(Context);
    if (value === null) throw new Error(`The component must be rendered inside ${providerName}`);
    return value;
  }

  return [Context, useValue];
}
