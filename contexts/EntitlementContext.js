import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useServices } from './ServicesContext';
import { createRequiredContext } from './createRequiredContext';

const [EntitlementContext, useEntitlement] = createRequiredContext('EntitlementProvider');
export { useEntitlement };

/** Provides `{isSubscriber}`. */
export function EntitlementProvider({ children }) {
  const { entitlement } = useServices();
  const isSubscriber = useStore(entitlement.store, (state) => state.isSubscriber);
  const value = useMemo(() => ({ isSubscriber }), [isSubscriber]);
  return <EntitlementContext value={value}>{children}</EntitlementContext>;
}
