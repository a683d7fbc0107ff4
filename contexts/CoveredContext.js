import { createContext, useContext } from 'react';

/** True inside the content that the app lock is covering. */
export const CoveredContext = createContext(false);

export function useIsCovered() {
  return useContext(CoveredContext);
}
