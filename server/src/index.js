import { runCommand } from './commandLine.js';
import { loadEnvironment, parseProductionConfig } from './config.js';
import { createApp } from './createApp.js';
import { createPool } from './database/createPool.js';
import { withConnection } from './database/withConnection.js';
import { startHttpServer, stopHttpServer, waitForShutdownSignal } from './httpServer.js';
import { createLogger } from './logger.js';
import { createModelClient } from './model/createModelClient.js';

await runCommand(async () => {
  const config = parseProductionConfig(loadEnvironment());
  await withConnection(config.DATABASE_URL, (client) => client.query('SELECT 1'));

  const logger = createLogger(config.LOG_LEVEL);
  const pool = createPool(config.DATABASE_URL, logger);
  const app = createApp({ config, logger, pool, callModel: createModelClient(config) });
  const shutdownSignal = waitForShutdownSignal();
  const server = await startHttpServer(app, config);
  logger.info({ port: server.address().port }, 'Listening');

  logger.info({ signal: await shutdownSignal }, 'Shutting down');
  await stopHttpServer(server, config);
  await pool.end();
});
