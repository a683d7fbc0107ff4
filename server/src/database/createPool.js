import pg from 'pg';

export const DATABASE_TIMEOUT_MS = 5000;

export function createPool(databaseUrl, logger) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: DATABASE_TIMEOUT_MS,
    query_timeout: DATABASE_TIMEOUT_MS,
  });
  // Without a listener, an idle connection that drops would terminate the process.
  pool.on('error', (error) => logger.warn({ error }, 'Idle database connection closed'));
  return pool;
}
