import { parseServerConfig } from '../src/config.js';
import { createPool } from '../src/database/createPool.js';
import { runMigrations } from '../src/database/runMigrations.js';
import { startHttpServer, stopHttpServer } from '../src/httpServer.js';
import { createLogger } from '../src/logger.js';
import { createDevApp } from './createDevApp.js';

const DEV_DEFAULTS = {
  USAGE_HASH_SECRET: 'development-only-secret',
  TRUST_PROXY: '0',
  LOG_LEVEL: 'warn',
};

/** Applies migrations and serves until `shutdownSignal` resolves. */
export async function runDevServer({ environment, callModel, shutdownSignal }) {
  const config = parseServerConfig({ ...DEV_DEFAULTS, ...environment });
  await runMigrations(config.DATABASE_URL);

  const logger = createLogger(config.LOG_LEVEL);
  const pool = createPool(config.DATABASE_URL, logger);
  const server = await startHttpServer(createDevApp({ config, logger, pool, callModel }), config);
  const modelDescription = callModel ? `model ${environment.MODEL_NAME}` : 'sample results';
  console.log(
    `Dapple server: http://${config.HOST}:${server.address().port} (${modelDescription})`,
  );

  await shutdownSignal;
  server.closeAllConnections();
  await stopHttpServer(server, config);
  await pool.end();
}
