import { act, renderRouter } from 'expo-router/testing-library';
import { ServicesProvider } from '../../contexts/ServicesContext';
import { createServices } from '../../services/createServices';
import { createTestPlatform } from './createTestPlatform';
import { seedScans, seedUsage } from './seedScans';

/** Exceeds the longest chain of a query, its render, and a query that this render starts. */
const RENDER_ROUND_COUNT = 12;

/**
 * Resolves when all work has ended that waits for neither a delay nor a held reply. Only fake
 * timers are involved, so the outcome does not depend on the speed of the machine.
 */
export async function waitUntilRendered() {
  for (let round = 0; round < RENDER_ROUND_COUNT; round += 1) {
    await act(() => jest.advanceTimersByTimeAsync(1));
  }
}

/**
 * Launches the app on a new device. Resolves with its services, which include the device's fakes.
 * Options that are not listed here go to `createTestPlatform`.
 *
 * @param {object} [options]
 * @param {string} [options.url] The link that launches the app.
 * @param {object[]} [options.scans] See `seedScans`.
 * @param {number} [options.usedScanCount] The scans charged to this week's allowance.
 * @param {object} [options.appState] Overrides stored flags. The disclaimer is accepted by default.
 * @param {(app: object) => any} [options.beforeLaunch] Changes the device or its stored data.
 */
export async function renderApp(options = {}) {
  const { url = '/', beforeLaunch } = options;
  const app = createServices(createTestPlatform(options));
  await storeInitialData(app, options);
  await beforeLaunch?.(app);

  renderRouter('./app', {
    initialUrl: url,
    wrapper: ({ children }) => <ServicesProvider services={app}>{children}</ServicesProvider>,
  });
  await waitUntilRendered();
  return app;
}

async function storeInitialData(app, options) {
  const { scans = [], usedScanCount = 0, isSubscriber = false, appState } = options;
  const now = app.clock.getNow().toISOString();
  await app.database.open();
  await app.appState.load();
  await app.appState.update({
    disclaimerAcceptedAt: now,
    isSubscriber,
    entitlementCheckedAt: now,
    ...appState,
  });
  await seedScans(app, scans);
  await seedUsage(app, usedScanCount);
}
