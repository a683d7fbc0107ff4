// The dev server for end-to-end tests: a temporary database, raised limits, and always fixtures.
import { runCommand } from '../src/commandLine.js';
import { loadEnvironment, parseDatabaseConfig } from '../src/config.js';
import { waitForShutdownSignal } from '../src/httpServer.js';
import { runDevServer } from './runDevServer.js';
import { createTemporaryDatabase, RAISED_LIMITS } from './temporaryDatabase.js';

await runCommand(async () => {
  const environment = loadEnvironment();
  const shutdownSignal = waitForShutdownSignal();
  const database = await createTemporaryDatabase(parseDatabaseConfig(environment).DATABASE_URL);
  console.log(`Temporary database: ${database.name}`);
  try {
    await runDevServer({
      environment: { ...environment, ...RAISED_LIMITS, DATABASE_URL: database.url },
      shutdownSignal,
    });
  } finally {
    await database.drop();
  }
});
