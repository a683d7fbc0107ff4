import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { createRequiredContext } from './createRequiredContext';

/** The first element of the key of every query that reads data on the device. */
export const LOCAL_QUERY_KEY = 'local';

const QUERY_DEFAULTS = {
  networkMode: 'always',
  retry: false,
  staleTime: Infinity,
  // A result is dropped with its last screen, so deleted or relocked content never reappears.
  gcTime: 0,
};

const [ServicesContext, useServices] = createRequiredContext('ServicesProvider');
export { useServices };

/** Provides the services, and refetches local queries after each write and each refresh. */
export function ServicesProvider({ services, children }) {
  const [queryClient] = useState(
    () => new QueryClient({ defaultOptions: { queries: QUERY_DEFAULTS } }),
  );

  useEffect(() => {
    const invalidate = () => queryClient.invalidateQueries({ queryKey: [LOCAL_QUERY_KEY] });
    const unsubscribeFromWrites = services.database.subscribe(invalidate);
    const unsubscribeFromRefreshes = services.launcher.store.subscribe(invalidate);
    return () => {
      unsubscribeFromWrites();
      unsubscribeFromRefreshes();
    };
  }, [services, queryClient]);

  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </ServicesContext>
  );
}
