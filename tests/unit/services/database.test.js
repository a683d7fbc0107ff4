import { readFileSync } from 'node:fs';
import { getErrorCode } from '../../../domain/AppError';
import { createDatabase } from '../../../services/database/database';
import { MIGRATIONS } from '../../../services/database/migrations';
import { openSqlJsConnection } from '../../support/sqlJsConnection';
import { FIRST_PAGE, getRemainingScanCount, launchApp, selectRows } from '../../support/testApp';

jest.useFakeTimers();

const VERSION_1_SQL = readFileSync(require.resolve('../../fixtures/databaseVersion1.sql'), 'utf8');

async function buildDatabaseFile(sql) {
  const connection = await openSqlJsConnection();
  await connection.execAsync(sql);
  return Buffer.from(await connection.serializeAsync());
}

/** Resolves with the error from opening `fileBytes`, and whether the file kept its bytes. */
async function attemptOpen(fileBytes, migrations) {
  const connection = await openSqlJsConnection(Uint8Array.from(fileBytes));
  const database = createDatabase({ openConnection: async () => connection, migrations });
  const error = await database.open().catch((openError) => openError);
  return { error, isUnchanged: fileBytes.equals(await connection.serializeAsync()) };
}

describe('a database of version 1', () => {
  let app;

  beforeEach(async () => {
    app = await launchApp({ databaseBytes: await buildDatabaseFile(VERSION_1_SQL) });
  });

  test('keeps its scans, messages and allowance', async () => {
    expect(await app.scanReader.listHistoryScans('moderate', FIRST_PAGE)).toMatchObject([
      {
        note: 'Itchy',
        warningSigns: [],
        bump: { label: 'Chin' },
        analysis: { bumpType: 'Papule' },
      },
    ]);
    expect(await app.chat.listMessages(FIRST_PAGE)).toMatchObject([{ scanId: 'scan' }]);
    expect(await getRemainingScanCount(app)).toBe(1);
  });

  test('gets the schema of a new installation', async () => {
    const readSchema = async (launchedApp) =>
      (await selectRows(launchedApp, 'SELECT sql FROM sqlite_schema ORDER BY name')).map(
        ({ sql }) => sql?.replace(/--.*|\s/g, ''),
      );

    expect(await readSchema(app)).toEqual(await readSchema(await launchApp()));
  });
});

describe('opening leaves the file unchanged', () => {
  test('when a migration fails after an earlier one succeeded', async () => {
    const migrations = [...MIGRATIONS, 'DELETE FROM scans; ALTER TABLE unknown ADD COLUMN x'];

    expect(await attemptOpen(await buildDatabaseFile(VERSION_1_SQL), migrations)).toMatchObject({
      error: { message: 'no such table: unknown' },
      isUnchanged: true,
    });
  });

  test('when a newer version of the app wrote it', async () => {
    const fileBytes = await buildDatabaseFile(`${VERSION_1_SQL} PRAGMA user_version = 99`);

    expect(await attemptOpen(fileBytes)).toMatchObject({
      error: { code: 'database_newer' },
      isUnchanged: true,
    });
  });
});

test('opening a file that is not a database fails', async () => {
  const databaseBytes = Buffer.alloc(4096, 'corrupt');

  await expect(launchApp({ databaseBytes })).rejects.toThrow('file is not a database');
});

describe('transactions', () => {
  let database;

  beforeEach(async () => {
    const migrations = ['CREATE TABLE items (value)'];
    database = createDatabase({ openConnection: openSqlJsConnection, migrations });
    await database.open();
  });

  const insertItem = (connection, value) =>
    connection.runAsync('INSERT INTO items VALUES (?)', [value]);
  const listItems = () => selectRows({ database }, 'SELECT value FROM items');

  async function insertAndFail(connection) {
    await insertItem(connection, 'rolled back');
    throw new Error('Operation failed');
  }

  test('a failed transaction does not affect a concurrent write or read', async () => {
    const results = await Promise.allSettled([
      database.write(insertAndFail),
      database.write((connection) => insertItem(connection, 'committed')),
      listItems(),
    ]);

    expect(results).toMatchObject([
      { status: 'rejected' },
      { status: 'fulfilled' },
      { value: [{ value: 'committed' }] },
    ]);
  });

  test('listeners are called after a commit only', async () => {
    const listener = jest.fn();
    database.subscribe(listener);
    await expect(database.write(insertAndFail)).rejects.toThrow('Operation failed');
    await database.write((connection) => insertItem(connection, 'committed'));

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test("SQLite's full-disk error is storage_full, and later writes succeed", async () => {
    await database.read((connection) => connection.execAsync('PRAGMA max_page_count = 2'));
    const largeWrite = database.write((connection) => insertItem(connection, 'x'.repeat(20_000)));

    expect(await largeWrite.catch(getErrorCode)).toBe('storage_full');
    await database.write((connection) => insertItem(connection, 'small'));
    expect(await listItems()).toEqual([{ value: 'small' }]);
  });
});
