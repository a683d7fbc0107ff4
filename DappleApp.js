import { ExpoRoot } from 'expo-router';
import { ServicesProvider } from './contexts/ServicesContext';
import { ThemeProvider } from './contexts/ThemeContext';

const routes = require.context('./app');

/** The root that the production and the dev entry point share. */
export function DappleApp({ services }) {
  return (
    <ServicesProvider services={services}>
      <ThemeProvider>
        <ExpoRoot context={routes} />
      </ThemeProvider>
    </ServicesProvider>
  );
}
