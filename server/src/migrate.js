import { runCommand } from './commandLine.js';
import { loadEnvironment, parseDatabaseConfig } from './config.js';
import { runMigrations } from './database/runMigrations.js';

await runCommand(async () => {
  const names = await runMigrations(parseDatabaseConfig(loadEnvironment()).DATABASE_URL);
  console.log(names.length > 0 ? `Applied ${names.join(', ')}` : 'No pending migrations');
});
