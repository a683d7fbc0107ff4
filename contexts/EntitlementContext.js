import { useStore } from 'zustand';
import { useServices } from './ServicesContext';
import { createRequiredContext } from './createRequiredContext';

const [EntitlementContext, useEntitlement] = createRequiredContext('EntitlementProvider');
export { useEntitlement };

/** Provides `{isSubscriber}`. */
export function EntitlementProvider({ children }) {
  const { entitlement } = useServices();
  const isSubscriber = useStore(entitlement.store, (state) => state.isSubscriber);
  return (
    <EntitlementContext value={isSubscriber ? SUBSCRIBER : FREE_USER}>
      {children}
    </EntitlementContext>
  );
}

const SUBSCRIBER = { isSubscriber: true };
const FREE_USER = { isSubscriber: false };
