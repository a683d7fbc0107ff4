import { randomBytes } from 'node:crypto';
import { withConnection } from '../src/database/withConnection.js';

/** Settings that keep the daily limits on but out of reach. */
export const RAISED_LIMITS = {
  USER_DAILY_LIMIT: '1000000000',
  IP_DAILY_LIMIT: '1000000000',
  GLOBAL_DAILY_LIMIT: '1000000000',
};

/** Creates an empty database on the PostgreSQL server at `serverUrl`. */
export async function createTemporaryDatabase(serverUrl) {
  const name = `dapple_temporary_${randomBytes(8).toString('hex')}`;
  const runQuery = (text) => withConnection(serverUrl, (client) => client.query(text));
  const url = new URL(serverUrl);
  url.pathname = `/${name}`;

  await runQuery(`CREATE DATABASE ${name}`);
  return { name, url: url.href, drop: () => runQuery(`DROP DATABASE ${name} WITH (FORCE)`) };
}
