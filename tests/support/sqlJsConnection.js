import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';

const sqlJsPromise = initSqlJs();

/**
 * Opens an in-memory SQLite database behind the part of expo-sqlite's API that the app uses.
 *
 * @param {Uint8Array} [fileBytes] The contents of an existing database file.
 */
export async function openSqlJsConnection(fileBytes) {
  const { Database } = await sqlJsPromise;
  const database = new Database(fileBytes);

  function selectRows(sql, parameters) {
    const statement = database.prepare(sql, parameters);
    try {
      const rows = [];
      while (statement.step()) rows.push(statement.getAsObject());
      return rows;
    } finally {
      statement.free();
    }
  }

  return {
    execAsync: async (sql) => void database.exec(sql),
    getAllAsync: async (sql, parameters) => selectRows(sql, parameters),
    getFirstAsync: async (sql, parameters) => selectRows(sql, parameters)[0] ?? null,

    async runAsync(sql, parameters) {
      database.run(sql, parameters);
      return { changes: database.getRowsModified() };
    },

    /** sql.js does not expose the autocommit flag, but BEGIN fails inside a transaction. */
    async isInTransactionAsync() {
      try {
        database.exec('BEGIN; ROLLBACK');
        return false;
      } catch {
        return true;
      }
    },

    /** Returns the database file. It fails inside a write transaction. */
    serializeAsync: async () => database.export(),
  };
}
