import { Mutex } from 'async-mutex';
import { AppError } from '../../domain/AppError';
import { MIGRATIONS } from './migrations';

/**
 * Owns the single SQLite connection. Transactions on one connection cannot overlap, and a read
 * during one would see uncommitted rows, so every operation waits for the same mutex.
 *
 * @param {object} options
 * @param {() => Promise<import('expo-sqlite').SQLiteDatabase>} options.openConnection
 */
export function createDatabase({ openConnection, migrations = MIGRATIONS }) {
  const mutex = new Mutex();
  const listeners = new Set();
  let connection;

  async function open() {
    connection ??= await openConnection();
    // secure_delete overwrites deleted rows, so that their text does not stay in the file.
    await connection.execAsync('PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON;');
    await migrate(connection, migrations);
  }

  async function write(operation) {
    const result = await mutex.runExclusive(() => runTransaction(connection, operation));
    listeners.forEach((listener) => listener());
    return result;
  }

  return {
    open: () => mutex.runExclusive(open),
    /** Runs `operation(connection)` outside a transaction. */
    read: (operation) => mutex.runExclusive(() => operation(connection)),
    /** Runs `operation(connection)` in a transaction, and notifies listeners after the commit. */
    write,
    vacuum: () => mutex.runExclusive(() => connection.execAsync('VACUUM')),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

/**
 * SQLite rolls back by itself when the disk is full. `withTransactionAsync` then fails on its own
 * ROLLBACK and hides the cause, so the transaction is managed here.
 */
async function runTransaction(connection, operation) {
  await connection.execAsync('BEGIN');
  try {
    const result = await operation(connection);
    await connection.execAsync('COMMIT');
    return result;
  } catch (error) {
    if (await connection.isInTransactionAsync()) await connection.execAsync('ROLLBACK');
    throw error;
  }
}

/** Applies all outstanding migrations in one transaction: a failure leaves the file unchanged. */
async function migrate(connection, migrations) {
  const { user_version: version } = await connection.getFirstAsync('PRAGMA user_version');
  if (version > migrations.length) {
    throw new AppError(
      'database_newer',
      `Database version ${version} is newer than the supported version ${migrations.length}`,
    );
  }
  if (version === migrations.length) return;
  await runTransaction(connection, async () => {
    for (const migration of migrations.slice(version)) await connection.execAsync(migration);
    await connection.execAsync(`PRAGMA user_version = ${migrations.length}`);
  });
}
