import { onTestFinished } from 'vitest';
import { parseProductionConfig } from '../../src/config.js';
import { createApp } from '../../src/createApp.js';
import { createPool } from '../../src/database/createPool.js';
import { startHttpServer, stopHttpServer } from '../../src/httpServer.js';
import { createLogger } from '../../src/logger.js';
import { createModelClient } from '../../src/model/createModelClient.js';
import { createApiClient } from './apiClient.js';
import { startMockProvider } from './mockProvider.js';

export const BASE_SETTINGS = {
  HOST: '127.0.0.1',
  PORT: '0',
  USAGE_HASH_SECRET: 'test-usage-hash-secret',
  TRUST_PROXY: '0',
};

/** Serves the app for the current test, with the real model client and a mock provider. */
export async function startTestServer(
  database,
  { responders, settings, services, buildApp = createApp } = {},
) {
  const provider = await startMockProvider(responders);
  const config = parseProductionConfig({
    ...BASE_SETTINGS,
    ...provider.settings,
    DATABASE_URL: database.url,
    ...settings,
  });
  const logs = [];
  const logger = createLogger('info', { write: (line) => logs.push(JSON.parse(line)) });
  const pool = createPool(config.DATABASE_URL, logger);
  const app = buildApp({ config, logger, pool, callModel: createModelClient(config), ...services });
  const server = await startHttpServer(app, config);
  onTestFinished(async () => {
    server.closeAllConnections();
    await stopHttpServer(server, config);
    await pool.end();
  });
  return { ...createApiClient(server.address().port), provider, logs };
}
