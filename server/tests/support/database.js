import { afterAll, beforeAll, beforeEach } from 'vitest';
import { createTemporaryDatabase } from '../../dev/temporaryDatabase.js';
import { loadEnvironment, parseDatabaseConfig } from '../../src/config.js';
import { runMigrations } from '../../src/database/runMigrations.js';
import { withConnection } from '../../src/database/withConnection.js';

export const SERVER_URL = parseDatabaseConfig(loadEnvironment()).DATABASE_URL;

export async function queryRows(databaseUrl, text, values) {
  const { rows } = await withConnection(databaseUrl, (client) => client.query(text, values));
  return rows;
}

/** Gives the calling test file its own migrated database, emptied before each test. */
export function setUpDatabase() {
  const database = { query: (text, values) => queryRows(database.url, text, values) };
  beforeAll(async () => {
    Object.assign(database, await createTemporaryDatabase(SERVER_URL));
    await runMigrations(database.url);
  });
  beforeEach(async () => {
    await database.query(
      'DELETE FROM rate_limits; DELETE FROM daily_usage; DELETE FROM daily_reports',
    );
  });
  afterAll(() => database.drop());
  return database;
}
