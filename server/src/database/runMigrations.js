import { fileURLToPath } from 'node:url';
import { runner } from 'node-pg-migrate';
import { withConnection } from './withConnection.js';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

/** Applies the pending migrations and returns their names. */
export async function runMigrations(databaseUrl) {
  const migrations = await withConnection(databaseUrl, (dbClient) =>
    runner({
      dbClient,
      dir: MIGRATIONS_DIRECTORY,
      direction: 'up',
      migrationsTable: 'pgmigrations',
      advisoryLockMode: 'wait',
      log: () => {},
    }),
  );
  return migrations.map(({ name }) => name);
}
