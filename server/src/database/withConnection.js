import pg from 'pg';
import { SetupError } from '../commandLine.js';
import { DATABASE_TIMEOUT_MS } from './createPool.js';

async function openConnection(databaseUrl) {
  try {
    const client = new pg.Client({
      connectionString: databaseUrl,
      connectionTimeoutMillis: DATABASE_TIMEOUT_MS,
    });
    await client.connect();
    return client;
  } catch (error) {
    throw new SetupError(
      `Cannot connect to PostgreSQL (${error.message || error.code}). Start it, or set ` +
        'DATABASE_URL in the environment or in server/.env to an existing database.',
    );
  }
}

/** Calls `callback` with a dedicated connection, for commands that run outside a request. */
export async function withConnection(databaseUrl, callback) {
  const client = await openConnection(databaseUrl);
  try {
    return await callback(client);
  } finally {
    await client.end();
  }
}
