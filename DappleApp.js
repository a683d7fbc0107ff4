import { ExpoRoot } from 'expo-router';
import { ServicesProvider } from './contexts/ServicesContext';

const routes = require.context('./app');

/** The root that the production and the dev entry point share. */
export function DappleApp({ services }) {
  return (
    <ServicesProvider services={services}>
      <ExpoRoot context={routes} />
    </ServicesProvider>
  );
}
